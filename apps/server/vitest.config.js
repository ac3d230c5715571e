import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['tests/**/*.test.js'],
    globalSetup: ['tests/support/globalSetup.js'],
    testTimeout: 60000,
    hookTimeout: 60000,
  },
});
