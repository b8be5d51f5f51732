// Sets up and reads the library on the test device.
import {
  addFavorites,
  EMPTY_LIBRARY,
  favoriteId,
  GROUP_COLORS,
  type Library,
  liveRecords,
  saveGroup,
  saveRoute,
  spotAsFavorite,
} from '@city-guide/core/library';
import { screen } from '@testing-library/react-native';
import { tap } from './app';
import { device } from './device';
import { aSpot, away, NOW } from './fixtures';
import { server } from './standIn/server';

export const LIBRARY_KEY = 'user:library';
export const GROUP_ID = '00000000-0000-4000-8000-00000000aaaa';
export const ROUTE_ID = '00000000-0000-4000-8000-00000000bbbb';

export const SPOTS = [
  aSpot('Castle', away(3000)),
  aSpot('Garden', away(3750)),
  aSpot('Pier', away(3300)),
  aSpot('Shrine', away(200)),
];

export const idsOf = (...names: string[]) => names.map((name) => favoriteId('spot', name));

export const storeLibrary = (guest: Library) =>
  device.storage.set(LIBRARY_KEY, JSON.stringify({ format: 1, value: { guest } }));

const storedLibrary = (): Library =>
  JSON.parse(device.storage.get(LIBRARY_KEY) ?? '{}').value?.guest ?? EMPTY_LIBRARY;

export const stored = <Kind extends 'favorites' | 'mySpots' | 'groups' | 'routes'>(kind: Kind) =>
  liveRecords(storedLibrary(), kind);

/** Publishes the spots, with all but the shrine as favorites, and perhaps the group "Day 1" and the route "Stroll". */
export function givenFavorites({ group, route }: { group?: string[]; route?: string[] } = {}) {
  server.publish({ spots: SPOTS });
  let library = addFavorites(EMPTY_LIBRARY, SPOTS.slice(0, 3).map(spotAsFavorite), NOW - 1000);
  if (group)
    library = saveGroup(
      library,
      { id: GROUP_ID, name: 'Day 1', color: GROUP_COLORS.blue, favoriteIds: idsOf(...group) },
      NOW,
    );
  if (route)
    library = saveRoute(
      library,
      { id: ROUTE_ID, name: 'Stroll', mode: 'walk', stopIds: idsOf(...route) },
      NOW,
    );
  storeLibrary(library);
}

/** Chooses from a row's "more" menu. */
export async function choose(name: string, action: string) {
  await tap(`Actions for ${name}`);
  await tap(action);
}

export async function pickFavorites(...names: string[]) {
  await tap('Choose favorites');
  for (const name of names) await tap(name, 'checkbox');
  await tap('Done');
}

export const expectText = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
