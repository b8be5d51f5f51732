import { writeFile } from 'node:fs/promises';
import { CITY_FILE } from './cityFile';
import { contentFile } from './content/contentFile';
import { encodeOsm } from './map/pbf';
import { buildTown } from './map/town';

const inFolder = (name: string) => new URL(`../../cities/sample/${name}`, import.meta.url);

const town = buildTown();
await writeFile(inFolder('city.json'), `${JSON.stringify(CITY_FILE, null, 2)}\n`);
await writeFile(inFolder(CITY_FILE.osm), encodeOsm(town));
await writeFile(inFolder(CITY_FILE.content), contentFile(town));
