import type { Line, Point } from '../plane';

export type Tags = Record<string, string>;
export interface Shape {
  line: Line;
  tags: Tags;
}
export interface Marker {
  at: Point;
  tags: Tags;
}
export interface Road extends Shape {
  /** The name of its bridge. A road without one stops at the river. */
  bridge?: Tags;
  /** It leads somewhere, so its loose end is not trimmed. */
  deadEnd?: boolean;
}

export const named = (ja: string, en: string): Tags => ({ name: ja, 'name:ja': ja, 'name:en': en });
