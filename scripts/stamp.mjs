import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_INPUT = /^(\.(?!env$)|(node_modules|dist|android|ios|test|test-.*)$)|\.test\.tsx?$|\.tsbuildinfo$/;

/**
 * @param {string} path A file or folder, relative to the project.
 * @returns {string[]}
 */
function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_INPUT.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/**
 * Does the work unless the stamp shows that it was finished for these very inputs.
 * @param {string} stamp A file, relative to the project, in a folder that the work makes.
 * @param {string[]} inputs
 * @param {() => void} work
 * @returns {void}
 */
export function whenChanged(stamp, inputs, work) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const file = join(ROOT, stamp);
  if (existsSync(file) && readFileSync(file, 'utf8') === digest) return;
  rmSync(file, { force: true });
  work();
  writeFileSync(file, digest);
}
