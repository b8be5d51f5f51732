import type { Category, Spot } from '@city-guide/core/wire';
import { addressAt } from '../map/districts';
import { onEarth, type Point } from '../plane';

/** A spot as the content file has it: times may be relative, and defaults are left out. */
export type SpotEntry = Partial<Spot> & Pick<Spot, 'id' | 'category' | 'name' | 'lat' | 'lng'>;
export type Names = [ja: string, kana: string, en: string];
export type Bilingual = [ja: string, en: string];

export interface Place extends Omit<Partial<Spot>, 'name' | 'description'> {
  id: string;
  at: Point;
  names: Names;
  about: Bilingual;
}

export const photoPath = (name: string): string => `photos/${name}.webp`;

/** No Japanese number begins with 000. */
export const phone = (line: number): string => `000-000-${String(line).padStart(4, '0')}`;

export function spot(category: Category, { id, at, names, about, photos, ...more }: Place): SpotEntry {
  const { neighbourhood, block, house } = addressAt(at);
  return {
    id,
    category,
    name: names[0],
    nameKana: names[1],
    nameEn: names[2],
    description: about[0],
    descriptionEn: about[1],
    ...onEarth(at),
    address: `夢凪市${neighbourhood}${block}-${house}`,
    photos: photos?.map(photoPath),
    ...more,
  };
}
