import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['packages/core/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'server', include: ['apps/server/{src,test}/**/*.test.ts'], ...slow } },
      { test: { name: 'backoffice', include: ['apps/backoffice/src/**/*.test.ts'] } },
      { test: { name: 'postgres', include: ['apps/server/test-postgres/**/*.test.ts'], ...slow } },
      { test: { name: 'real', include: ['apps/server/test-real/**/*.test.ts'], ...slow } },
    ],
  },
});
