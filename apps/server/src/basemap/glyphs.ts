import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const GLYPH_PACKAGE = dirname(createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json'));

/** Noto Sans, under the SIL Open Font License. It has no CJK, which both renderers draw from the device's fonts. */
export const GLYPHS_DIR = join(GLYPH_PACKAGE, 'fonts', 'Noto Sans Regular');

/** `0-255.pbf` to `65280-65535.pbf`. */
export const GLYPH_FILES = Array.from({ length: 256 }, (_, at) => `${at * 256}-${at * 256 + 255}.pbf`);
