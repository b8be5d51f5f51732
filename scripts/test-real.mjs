import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { npm } from './run.mjs';

const [folder, ...filters] = process.argv.slice(2);
const root = resolve(process.env.INIT_CWD ?? '.', folder ?? '');
if (!folder || !existsSync(join(root, 'cases')) || !existsSync(join(root, 'data'))) {
  console.error('Usage: npm run test:real -- DIR, where DIR holds the cases/ and data/ folders.');
  process.exit(2);
}
process.env.REAL_DATA = root;
npm('Checking real data', ['exec', '--', 'vitest', 'run', '--project', 'real', ...filters]);
