import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'], isolate: false, ...slow } },
      {
        test: {
          name: 'server',
          include: ['backend/test/**/*.test.ts'],
          exclude: ['**/*.postgres.test.ts', '**/*.samples.test.ts'],
          globalSetup: 'backend/test/support/embeddedSetup.ts',
          isolate: false,
          ...slow,
        },
      },
      {
        test: {
          name: 'postgres',
          include: ['backend/test/**/*.test.ts'],
          exclude: ['**/*.embedded.test.ts', '**/*.samples.test.ts'],
          globalSetup: 'backend/test/support/postgresSetup.ts',
          isolate: false,
          ...slow,
        },
      },
      {
        test: {
          name: 'samples',
          include: ['backend/test/**/*.samples.test.ts'],
          globalSetup: 'backend/test/support/embeddedSetup.ts',
          ...slow,
          testTimeout: 600_000,
        },
      },
      { test: { name: 'browser', include: ['e2e/**/*.test.ts'], ...slow } },
    ],
  },
});
