import { expect, it } from 'vitest';
import { parseConfiguration } from '../../lib/configuration.js';

const DATABASE_URL = 'postgresql://localhost/tinless';

it('needs only DATABASE_URL', () => {
  expect(parseConfiguration({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL, port: 3000, trustedProxyCount: 0, apple: null, google: null,
  });
});

it('treats an empty variable as unset', () => {
  expect(parseConfiguration({ DATABASE_URL, PORT: '', APPLE_KEY_ID: '' }))
    .toMatchObject({ port: 3000, apple: null });
});

it.each([
  [{}, 'DATABASE_URL must be set'],
  [{ DATABASE_URL: 'user:secret@localhost' }, /^DATABASE_URL must be a postgresql:\/\/ URL$/],
  [{ DATABASE_URL, PORT: '70000' }, 'PORT must be an integer from 0 to 65535, received 70000'],
  [{ DATABASE_URL, TRUSTED_PROXY_COUNT: 'true' }, 'TRUSTED_PROXY_COUNT must be an integer from 0 to 10, received "true"'],
  [{ DATABASE_URL, APPLE_APP_ID: '1' }, 'APPLE_ISSUER_ID, APPLE_KEY_ID, APPLE_KEY_FILE, APPLE_ROOT_CERTIFICATE_FILES must be set'],
])('rejects %o', (environment, expectedMessage) => {
  expect(() => parseConfiguration(environment)).toThrow(expectedMessage);
});
