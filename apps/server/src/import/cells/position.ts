import { type Bounds, isWithin, type LatLng } from '@city-guide/core/geo';
import { rowMessages, RowProblem } from '../messages';

const EARTH: Bounds = [-180, -90, 180, 90];
const LONGEST_COORDINATE = 50;
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const SEXAGESIMAL = /^(\d+)[°度:]([0-5]?\d(?:\.\d+)?)['′’分:](?:([0-5]?\d(?:\.\d+)?)(?:["”秒]|′′|'')?)?$/;

/** Degrees from "35.68", "３５．６８", "35,68", "N35.68" or "35°40′52″". NaN for anything else. */
function readDegrees(cell: string): number {
  if (DECIMAL.test(cell)) return Number(cell);
  if (cell.length > LONGEST_COORDINATE) return NaN;
  const folded = cell.normalize('NFKC').replace(/\s|^'/g, '').replace('−', '-');
  const sign = /^(S|W|南緯|西経)|[SW]$/.test(folded) ? -1 : 1;
  const bare = folded.replace(/^([NSEW]|[北南]緯|[東西]経)|[NSEW]$/, '').replace(/^,|,$/g, '');
  const decimal = bare.replace(/[°度]$/, '').replace(',', '.');
  if (DECIMAL.test(decimal)) return sign * Number(decimal);
  const [, degrees, minutes, seconds = 0] = SEXAGESIMAL.exec(bare) ?? [];
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Both halves of a cell such as "35.68, 139.76". */
export function splitPosition(cell: string): [lat: string, lng: string] {
  const [lat = '', ...rest] = cell
    .normalize('NFKC')
    .split(/[,、;/\s()]+/)
    .filter(Boolean);
  return [lat, rest.join(',')];
}

export function readPosition(latCell: string, lngCell: string, bounds = EARTH): LatLng | RowProblem {
  if (!latCell || !lngCell) return new RowProblem(rowMessages.noPosition);
  const [lat, lng] = [readDegrees(latCell), readDegrees(lngCell)];
  // Zeros are what an export writes where it has no position.
  if (lat === 0 && lng === 0) return new RowProblem(rowMessages.noPosition);
  if (isWithin({ lat, lng }, bounds)) return { lat, lng };
  if (isWithin({ lat: lng, lng: lat }, bounds)) return new RowProblem(rowMessages.swapped(lat, lng));
  if (isWithin({ lat, lng }, EARTH)) return new RowProblem(rowMessages.outside(lat, lng));
  return new RowProblem(rowMessages.badPosition(latCell, lngCell));
}
