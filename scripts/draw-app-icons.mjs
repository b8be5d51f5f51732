// Draws the app's icon, splash and favicon into apps/mobile/assets/images. Run it after changing the mark.
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './run.mjs';

const ORANGE = '#E8590C';
const WHITE = '#FFFFFF';

/**
 * A street that winds from the walker's dot to a pin, centred in a square of 100.
 * @type {(color: string, scale: number) => string}
 */
const mark = (color, scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}">
    <path fill-rule="evenodd" d="M64 50C58 43 50 36.5 50 28a14 14 0 0 1 28 0c0 8.5-8 15-14 22z
      M58.5 28a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0z"/>
    <path d="M64 57.5H41a5.75 5.75 0 0 0 0 11.5h24a5.75 5.75 0 0 1 0 11.5H38" fill="none"
      stroke="${color}" stroke-width="5" stroke-linecap="round"/>
    <circle cx="26.5" cy="80.5" r="5.5"/>
  </g>`;
/** @param {number} radius */
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${ORANGE}"/>`;

/** @type {Record<string, { size: number, svg: string, opaque?: boolean }>} */
const IMAGES = {
  // The App Store refuses an icon that has an alpha channel.
  'icon.png': { size: 1024, svg: ground(0) + mark(WHITE, 0.9), opaque: true },
  // Android masks all but the middle circle, 66 wide in 108.
  'adaptive-icon.png': { size: 1024, svg: mark(WHITE, 0.64) },
  'notification-icon.png': { size: 96, svg: mark(WHITE, 1.25) },
  'splash.png': { size: 512, svg: mark(ORANGE, 1) },
  'favicon.png': { size: 96, svg: ground(22) + mark(WHITE, 1.05) },
};

for (const [name, { size, svg, opaque }] of Object.entries(IMAGES)) {
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${svg}</svg>`,
    ),
  );
  await (opaque ? image.removeAlpha() : image).toFile(join(ROOT, 'apps/mobile/assets/images', name));
}
