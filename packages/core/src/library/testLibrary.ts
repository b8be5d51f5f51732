// Builds libraries for tests and benchmarks.
import { LIBRARY_LIMITS, ROUTE_STOPS, type Spot } from '../wire';
import { addFavorites, liveFavorites, type MySpotDraft, saveMySpot, spotAsFavorite } from './favorites';
import { GROUP_COLORS, saveGroup } from './groups';
import { type Catalogue, placeOf, type SavedPlace } from './places';
import { saveRoute } from './routes';
import { EMPTY_LIBRARY, type Library } from './state';

export const START = Date.parse('2030-05-15T03:00:00Z');

export const uuid = (number: number): string => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const spotNumbered = (number: number): Spot => ({
  id: `osm-node-${4_000_000_000 + number}`,
  category: 'shop',
  name: `みなと商店街の店 ${number}`,
  nameEn: `Harbour arcade shop ${number}`,
  description: '',
  lat: 35 + number / 10_000,
  lng: 135,
  address: `本町${number}丁目`,
  photos: [],
  issuesFreeParking: false,
  updatedAt: '2030-01-01T00:00:00Z',
  published: true,
});

/** Every text is as long as it may be. */
export const mySpotNumbered = (number: number): MySpotDraft => ({
  id: uuid(number),
  name: String(number).padEnd(40, '川'),
  memo: '秘'.repeat(200),
  addressLabel: `本町${number}丁目付近`,
  category: 'townwalk',
  lat: 35.123456 + number / 1000,
  lng: 135.123456,
});

export function catalogueOf(spots: readonly Spot[]): Catalogue {
  const byId = new Map(spots.map((spot) => [spot.id, spot]));
  return { find: (id) => byId.get(id), complete: true, language: 'en' };
}

export const allPlaces = (library: Library, catalogue: Catalogue): SavedPlace[] =>
  liveFavorites(library).map((favorite) => placeOf(library, favorite, catalogue));

export const FIRST_GROUP = 1000;
export const FIRST_ROUTE = 2000;

/** A library at every limit, less `room` of each kind. Every group holds every favorite. */
export function fullLibrary(mySpots: number, room = 0): Library {
  const count = (length: number): number[] => Array.from({ length }, (_, number) => number);
  const spots = count(LIBRARY_LIMITS.favorites - mySpots - room).map(spotNumbered);
  let library = addFavorites(EMPTY_LIBRARY, spots.map(spotAsFavorite), START);
  for (const number of count(mySpots)) library = saveMySpot(library, mySpotNumbered(number), START);
  const favoriteIds = liveFavorites(library).map(({ id }) => id);
  for (const number of count(LIBRARY_LIMITS.groups - room)) {
    const group = {
      id: uuid(FIRST_GROUP + number),
      name: `${number}日目`,
      color: GROUP_COLORS.blue,
      favoriteIds,
    };
    library = saveGroup(library, group, START);
  }
  const stopIds = favoriteIds.slice(0, ROUTE_STOPS.max);
  for (const number of count(LIBRARY_LIMITS.routes - room))
    library = saveRoute(
      library,
      { id: uuid(FIRST_ROUTE + number), name: `散歩${number}`, mode: 'walk', stopIds },
      START,
    );
  return library;
}
