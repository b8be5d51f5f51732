// Checks what can be checked of the phone builds with no platform SDK: the native projects and the bytecode.
// Usage: node scripts/check-native.mjs [projects] [bytecode]   (both by default)
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBytecode } from './native/bytecode.mjs';
import { checkProjects } from './native/projects.mjs';
import { npm } from './run.mjs';

/** @type {Record<string, typeof checkProjects>} */
const CHECKS = { projects: checkProjects, bytecode: checkBytecode };
const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!wanted.every((name) => Object.hasOwn(CHECKS, name))) {
  console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}

const scratch = mkdtempSync(join(tmpdir(), 'city-guide-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

Object.assign(process.env, { APP_BUILD: '42', APP_SCHEME: 'samplecity' });
process.env.CITY_BUNDLE = join(scratch, 'city');
const bundle = ['bundle', '--data', join(scratch, 'data'), '--out', process.env.CITY_BUNDLE];
npm('Bundling the sample city', ['run', '--silent', 'cli', '--', ...bundle]);

for (const name of wanted)
  for (const [claim, holds] of CHECKS[name]?.(scratch) ?? []) {
    console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}`);
    if (!holds) process.exitCode = 1;
  }
