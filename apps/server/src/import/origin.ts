import { basename } from 'node:path';
import type { Category, Spot } from '@city-guide/core/wire';
import type { StoredContent } from '../content/read';

/** What a spot remembers of the row that it came from, whatever editors have changed since. */
export interface Origin {
  key: string;
  print: string;
  /** The fields that the row filled. Only these are cleared when a later row leaves them empty. */
  filled: string[];
  /** The spot's `updatedAt` when an import unpublished it. While they agree, coming back republishes it. */
  leftAt?: string;
}

export interface KnownSpot extends Pick<StoredContent<Spot>, 'item' | 'revision' | 'source'> {
  origin?: Origin;
}

export function toKnownSpot({ item, revision, source, sourceKey }: StoredContent<Spot>): KnownSpot {
  return { item, revision, source, origin: sourceKey ? (JSON.parse(sourceKey) as Origin) : undefined };
}

export const sourceOf = (category: Category, fileName: string): string =>
  `${category}/${basename(fileName).normalize()}`;

export const isInCategory = ({ item, source }: KnownSpot, category: Category): boolean =>
  item.category === category || (source?.startsWith(`${category}/`) ?? false);
