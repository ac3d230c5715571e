import { describe, expect, it } from 'vitest';
import { findDevelopmentSources } from '../../bundle/findDevelopmentSources.js';

describe('findDevelopmentSources', () => {
  it.each([
    'dev/billing.fake.js',
    'test/health.fake.js',
    'apps/phone/__tests__/support/renderApp.js',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', (relativePath) => {
    expect(findDevelopmentSources([`/repo/${relativePath}`], '/repo')).toEqual([relativePath]);
  });

  it('accepts app code in a checkout below a directory named dev', () => {
    expect(findDevelopmentSources(['/dev/repo/apps/phone/App.js'], '/dev/repo')).toEqual([]);
  });
});
