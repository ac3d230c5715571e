import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'acceptance',
    globalSetup: './support/globalSetup.js',
    maxWorkers: 2,
    sequence: { groupOrder: 1 },
    testTimeout: 180000,
    expect: { poll: { timeout: 30000 } },
  },
});
