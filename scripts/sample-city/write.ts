import { mkdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ILLUSTRATIONS } from './art/illustrations';
import { CITY_FILE } from './cityFile';
import { contentFile } from './content/contentFile';
import { photoPath } from './content/place';
import { encodeOsm } from './map/pbf';
import { buildTown } from './map/town';

const inFolder = (name: string) => new URL(`../../cities/sample/${name}`, import.meta.url);

const town = buildTown();
const content = contentFile(town);
await writeFile(inFolder('city.json'), `${JSON.stringify(CITY_FILE, null, 2)}\n`);
await writeFile(inFolder(CITY_FILE.osm), encodeOsm(town));
await writeFile(inFolder(CITY_FILE.content), content);

await rm(inFolder('photos'), { recursive: true, force: true });
await mkdir(inFolder('photos'));
for (const [name, svg] of ILLUSTRATIONS) {
  if (!content.includes(photoPath(name))) continue;
  await writeFile(inFolder(photoPath(name)), await sharp(Buffer.from(svg)).webp({ quality: 85 }).toBuffer());
}
