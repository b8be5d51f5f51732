import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|ttf)$/;

/**
 * Writes NAME.gz beside a site's scripts, styles and fonts, so that the server need not compress megabytes for each visitor.
 * @param {string} site A folder.
 * @returns {void}
 */
export function precompress(site) {
  for (const name of readdirSync(site, { recursive: true, encoding: 'utf8' })) {
    const file = join(site, name);
    if (COMPRESSIBLE.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}
