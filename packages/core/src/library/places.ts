import type { LatLng } from '../geo';
import { inLanguage, type Language } from '../text';
import type { Category, Favorite, MySpot, Spot } from '../wire';
import { liveRecord, type Tables } from './state';

/** What the city's content says about the spots that favorites name. */
export interface Catalogue {
  /** The spot, if it is shown today. */
  find: (spotId: string) => Spot | undefined;
  /** Until the content is complete, a missing spot may just not have arrived. */
  complete: boolean;
  language: Language;
}

interface Saved {
  /** The favorite's id. */
  id: string;
  name: string;
  favorite: Favorite;
}

export interface AvailablePlace extends Saved, LatLng {
  status: 'available';
  category: Category;
  spot?: Spot;
  mySpot?: MySpot;
}

/** A favorite as it is shown. `gone` is "No longer available"; `waiting` is not downloaded yet. */
export type SavedPlace = AvailablePlace | (Saved & { status: 'gone' | 'waiting' });

export const isAvailable = (place: SavedPlace): place is AvailablePlace => place.status === 'available';

export function placeOf(library: Tables, favorite: Favorite, catalogue: Catalogue): SavedPlace {
  const { id, kind, refId } = favorite;
  const mySpot = kind === 'myspot' ? liveRecord(library, 'mySpots', refId) : undefined;
  const spot = kind === 'spot' ? catalogue.find(refId) : undefined;
  const name =
    mySpot?.name ?? inLanguage(catalogue.language, (spot ?? favorite).name ?? '', (spot ?? favorite).nameEn);
  const found = mySpot ?? spot;
  if (!found) return { id, name, favorite, status: catalogue.complete ? 'gone' : 'waiting' };
  const { lat, lng, category } = found;
  return { id, name, favorite, status: 'available', lat, lng, category, spot, mySpot };
}

/** Where a route goes for a place: its entrance, if it has one. */
export interface Stop extends LatLng {
  name: string;
  spotId?: string;
  mySpotId?: string;
}

export function toStop({ name, lat, lng, spot, mySpot }: AvailablePlace): Stop {
  return { name, lat, lng, ...spot?.entrance, spotId: spot?.id, mySpotId: mySpot?.id };
}
