import { MAX_RECEIPT_LENGTH } from '@tinless/core';
import request from 'supertest';
import {
  describe, expect, it, onTestFinished, vi,
} from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../middleware/rateLimit.middleware.js';
import { createStubVerifier, createTestApp, registerUser } from '../support/testApp.js';

describe('the body limit', () => {
  it('accepts the longest receipt', async () => {
    const app = createTestApp({ purchaseVerifiers: { apple: createStubVerifier() } });
    const user = await registerUser(app);

    const { status } = await user.submitPurchase({ store: 'apple', receipt: 'a'.repeat(MAX_RECEIPT_LENGTH) });

    expect(status).toBe(200);
  });

  it.each(['/anon', '/entitlement'])('responds 413 to a larger body at %s', async (path) => {
    const response = await request(createTestApp()).post(path).type('text').send('a'.repeat(16385));

    expect(response).toMatchObject({ status: 413, body: { message: 'The body must be at most 16384 bytes' } });
  });
});

describe('the rate limit', () => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, issueCredentials: 1 };
  const registerFrom = (app, forwardedFor) => request(app).post('/anon').set('X-Forwarded-For', forwardedFor);

  it.each([
    ['post', '/anon', 20, 201], ['post', '/entitlement', 20, 401], ['get', '/entitlement', 120, 401],
  ])('responds 429 to %s %s after %i requests', async (method, path, limit, acceptedStatus) => {
    const app = createTestApp();
    for (let index = 0; index < limit; index += 1) {
      await request(app)[method](path).expect(acceptedStatus);
    }

    expect(await request(app)[method](path)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'rateLimited' },
    });
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const app = createTestApp({ rateLimits, trustedProxyCount: 1 });
    await registerFrom(app, '192.0.2.1');

    expect((await registerFrom(app, '192.0.2.2')).status).toBe(201);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const app = createTestApp({ rateLimits, trustedProxyCount: 1 });
    await registerFrom(app, '192.0.2.1');

    expect((await registerFrom(app, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleSpy.mockRestore());
    const app = createTestApp({ rateLimits });
    await registerFrom(app, '192.0.2.1');

    expect((await registerFrom(app, '192.0.2.2')).status).toBe(429);
  });
});

it.each(['/sessions', '/entitlement/%'])('responds 404 in JSON to the unknown path %s', async (path) => {
  expect(await request(createTestApp()).get(path)).toMatchObject({ status: 404, body: { code: 'notFound' } });
});
