import { isWithin, type LatLng } from '@city-guide/core/geo';
import { type City, latLngSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { ApiError } from '../errors';

/** Stricter than Number(), which reads "" as 0 and accepts "0x10". */
const DECIMAL = String.raw`\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?\s*`;

export const decimalParam = z
  .string()
  .regex(new RegExp(`^${DECIMAL}$`), 'Expected a number')
  .transform(Number);

export const positionParam = z
  .string()
  .regex(new RegExp(`^${DECIMAL},${DECIMAL}$`), 'Expected LAT,LNG')
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(latLngSchema);

export const positionsParam = (min: number, max: number): z.ZodType<LatLng[], string> =>
  z
    .string()
    .describe(`LAT,LNG;LAT,LNG… with ${min} to ${max} positions`)
    .transform((text) => text.split(';'))
    .pipe(z.array(z.string()).min(min).max(max))
    .pipe(z.array(positionParam));

export function requireInCity(city: City, ...points: LatLng[]): void {
  if (!points.every((point) => isWithin(point, city.bounds)))
    throw new ApiError(422, 'outside_area', 'That position is outside the area that this guide covers.');
}
