import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: {
    cli: 'src/cli.ts',
    importProcess: 'src/import/importProcess.ts',
    prepareProcess: 'src/city/prepareProcess.ts',
  },
  outDir: '../../dist/server',
  platform: 'node',
  target: 'node20',
  logLevel: 'warn',
  deps: { alwaysBundle: [/^@city-guide\//], onlyBundle: false },
});
