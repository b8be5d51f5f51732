// Draws the map's pins into apps/mobile/assets/pins, with icons from Ionicons (MIT licence).
// Run it after changing a category's look: npx tsx --tsconfig apps/mobile/tsconfig.json scripts/draw-pins.mjs
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { HEADING_IMAGE, MAP_PALETTES, PIN_BORDER, PIN_IMAGE_SCALE, PIN_RADIUS } from '@city-guide/core/map';
import sharp from 'sharp';
import { ROOT } from './run.mjs';

/** @typedef {{ icon: string, color: string, square?: boolean }} Look */
/** @type {{ PIN_LOOKS: Record<string, Look> }} */
const { PIN_LOOKS } = await import(pathToFileURL(join(ROOT, 'apps/mobile/components/map/pinLooks.ts')).href);

const OUT = join(ROOT, 'apps/mobile/assets/pins');
const IONICONS = join(ROOT, 'node_modules/ionicons');
const { pinEdge, user } = MAP_PALETTES.light;
const PIN_SIZE = 2 * (PIN_RADIUS + PIN_BORDER + 1);
const ICON_SIZE = 14;

/** @param {string} icon */
function glyph(icon) {
  const box = `x="${-ICON_SIZE / 2}" y="${-ICON_SIZE / 2}" width="${ICON_SIZE}" height="${ICON_SIZE}"`;
  return readFileSync(join(IONICONS, `dist/svg/${icon}.svg`), 'utf8').replace(
    '<svg',
    `<svg ${box} fill="${pinEdge}"`,
  );
}

/** @param {Look} look */
function pin({ icon, color, square }) {
  /** @type {(grow: number, fill: string) => string} */
  const shape = (grow, fill) => {
    const half = PIN_RADIUS + grow;
    return `<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" rx="${square ? 3 + grow : half}" ${fill}/>`;
  };
  const shadow = shape(PIN_BORDER + 0.7, 'opacity="0.16"');
  return shadow + shape(PIN_BORDER, `fill="${pinEdge}"`) + shape(0, `fill="${color}"`) + glyph(icon);
}

const arrow = `<path d="M0-21 8-10Q0-14-8-10z" fill="${user}" stroke="${pinEdge}" stroke-width="3"
  stroke-linejoin="round" paint-order="stroke"/>`;

const images = [
  { name: HEADING_IMAGE, size: 48, svg: arrow },
  ...Object.entries(PIN_LOOKS).flatMap(([name, look]) => [
    { name: `pin_${name}`, size: PIN_SIZE, svg: pin(look) },
    { name: `glyph_${name}`, size: PIN_SIZE, svg: glyph(look.icon) },
  ]),
];

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT);
for (const { name, size, svg } of images) {
  const pixels = size * PIN_IMAGE_SCALE;
  const frame = `width="${pixels}" height="${pixels}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}"`;
  await sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${svg}</svg>`)).toFile(
    join(OUT, `${name}.png`),
  );
}
copyFileSync(join(IONICONS, 'LICENSE'), join(OUT, 'IONICONS-LICENSE'));
writeFileSync(
  join(OUT, 'index.ts'),
  `// Written by scripts/draw-pins.mjs.
import type { ImageSourcePropType } from 'react-native';

export const PIN_IMAGES: Record<string, ImageSourcePropType> = {
${images.map(({ name }) => `  ${name}: require('./${name}.png'),`).join('\n')}
};
`,
);
