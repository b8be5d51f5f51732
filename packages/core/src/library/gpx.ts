import type { LatLng } from '../geo';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML has no way to write these, not even as entities. */
const NOT_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const nameElement = (name: string): string =>
  `<name>${name.replace(NOT_IN_XML, '').replace(/[&<>]/g, (character) => ENTITIES[character]!)}</name>`;

/** GPX 1.1, with a waypoint for each place in order. */
export function toGpx(name: string, places: readonly (LatLng & { name: string })[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="City Guide" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${nameElement(name)}</metadata>`,
    ...places.map(
      (place) =>
        `  <wpt lat="${place.lat.toFixed(6)}" lon="${place.lng.toFixed(6)}">${nameElement(place.name)}</wpt>`,
    ),
    '</gpx>\n',
  ].join('\n');
}

/** File systems allow 255 bytes. */
const LONGEST_FILE_STEM = 60;

/** A name that is one plain file on any system, and needs no escaping in a file URL. */
export function gpxFileName(name: string): string {
  const plain = name.replace(NOT_IN_XML, '').replace(/[^\w\u0080-\uffff-]+/g, ' ');
  return `${[...plain].slice(0, LONGEST_FILE_STEM).join('').trim().replace(/\s+/g, '-') || 'group'}.gpx`;
}
