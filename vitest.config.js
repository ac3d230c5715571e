import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/*,dev,tools}/__tests__/**/*.test.js', 'test/{contracts,integration}/**/*.test.js'],
          env: { TZ: 'UTC' },
          testTimeout: 120000,
        },
      },
      '{apps/server,test/acceptance}/vitest.config.js',
    ],
  },
});
