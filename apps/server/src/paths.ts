import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(dir: string): string {
  return existsSync(join(dir, 'cities')) || dir === dirname(dir) ? dir : findRoot(dirname(dir));
}

/** The package's folder, whether this runs from source, from dist/ or installed. */
export const PACKAGE_ROOT = findRoot(dirname(fileURLToPath(import.meta.url)));
export const SAMPLE_CITY_DIR = join(PACKAGE_ROOT, 'cities', 'sample');
