import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: ['src/cli.ts'],
  outDir: '../../dist/server',
  platform: 'node',
  target: 'node20',
  logLevel: 'warn',
  deps: { alwaysBundle: [/^@city-guide\//], onlyBundle: false },
});
