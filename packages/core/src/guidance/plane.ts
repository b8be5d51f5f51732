import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo';

/** Metres, or metres a second, east and north. */
export interface Vector {
  x: number;
  y: number;
}

export const ZERO: Vector = { x: 0, y: 0 };

export const plus = (a: Vector, b: Vector): Vector => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y });
export const times = (a: Vector, factor: number): Vector => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y;
export const cross = (a: Vector, b: Vector): number => a.x * b.y - a.y * b.x;
export const length = (a: Vector): number => Math.sqrt(dot(a, a));
export const between = (a: Vector, b: Vector): number => length(minus(a, b));
export const unit = (a: Vector): Vector => times(a, 1 / (length(a) || 1));

/** The point that lies a share of the way from `a` to `b`. */
export const mix = (a: Vector, b: Vector, share: number): Vector => plus(a, times(minus(b, a), share));

export const headingOf = ({ x, y }: Vector): number => (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;

export function toward(headingDeg: number, size: number): Vector {
  const angle = headingDeg * RADIANS_PER_DEGREE;
  return { x: size * Math.sin(angle), y: size * Math.cos(angle) };
}

/** From -180 to 180, and positive to the right. */
export const turnDeg = (from: Vector, to: Vector): number =>
  Math.atan2(-cross(from, to), dot(from, to)) / RADIANS_PER_DEGREE;

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** What share of `whole`, from 0 to 1, comes closest to `target`. */
export const shareAlong = (whole: Vector, target: Vector): number =>
  clamp(dot(whole, target) / (dot(whole, whole) || 1), 0, 1);

/** The inverse of `offsetBy`. */
export function offsetFrom(origin: LatLng, { lat, lng }: LatLng): Vector {
  return {
    x: (lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  };
}
