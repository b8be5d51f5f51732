import { GROUP_COLORS } from '@city-guide/core/library';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { API_URL } from '@/constants/config';
import { launchApp, moveTo, openTab, restartApp, setOnline, tap, typeInto, wait } from './app';
import { rowNames } from './browse';
import { device } from './device';
import { away } from './fixtures';
import {
  choose,
  expectText,
  givenFavorites,
  GROUP_ID,
  idsOf,
  LIBRARY_KEY,
  pickFavorites,
  ROUTE_ID,
  SPOTS,
  stored,
} from './library';
import { isInView, layOutMap, mapPins } from './map';
import { Refusal } from './standIn/calls';
import { server } from './standIn/server';

describe('groups', () => {
  test('acceptance 6: "Show on map" shows only the group’s pins and rows', async () => {
    givenFavorites();
    await launchApp('favorites?tab=groups');
    await tap(screen.getAllByRole('button', { name: 'New group' })[0]!);
    await typeInto('Name', 'Day 1');
    await tap('Green', 'radio');
    await pickFavorites('Castle', 'Pier');
    await tap('Show on map');
    const color = GROUP_COLORS.green;
    expect(await mapPins()).toMatchObject([
      { id: 'Castle', color },
      { id: 'Pier', color },
    ]);
    expect(rowNames()).toEqual(['Castle', 'Pier']);
    await tap('Leave group');
    expect(rowNames()).toHaveLength(4);
  });

  test('fault 12: "Show on map" stops following the user and frames the group, each time', async () => {
    givenFavorites({ group: ['Castle', 'Garden'] });
    await launchApp('map');
    await layOutMap();
    for (const northM of [10, 20]) {
      await tap('Current location');
      expect(await isInView(SPOTS[0]!)).toBe(false);
      await openTab('Favorites');
      await tap('Groups', 'tab');
      await tap('Show Day 1 on map');
      await moveTo(away(northM));
      expect([await isInView(SPOTS[0]!), await isInView(SPOTS[1]!)]).toEqual([true, true]);
    }
  });

  test('from a spot’s row, three taps put it in a group, whether or not it is a favorite', async () => {
    givenFavorites({ group: [] });
    await launchApp('map');
    await tap('Add Shrine to favorites');
    await tap('Add to group');
    await tap(/^Day 1/, 'checkbox');
    await tap(screen.getByText('Pier'));
    await tap('Day 1', 'checkbox');
    expect(stored('groups')[0]!.favoriteIds).toEqual(idsOf('Shrine', 'Pier'));
    await tap('Day 1', 'checkbox');
    expect(stored('groups')[0]!.favoriteIds).toEqual(idsOf('Shrine'));
  });

  test('a group is made from selected favorites, then reordered, duplicated, deleted and restored', async () => {
    givenFavorites();
    await launchApp('favorites');
    await tap('Select favorites');
    await tap('Garden', 'checkbox');
    await tap('Castle', 'checkbox');
    await tap('Group 2 selected');
    await tap('New group');
    await tap('Save');
    expectText('Enter a name.');
    await typeInto('Name', 'Sunday');
    await choose('Castle', 'Move up');
    await tap('Save');
    await tap('Groups', 'tab');
    await choose('Sunday', 'Duplicate');
    await choose('Sunday', 'Delete');
    expect(stored('groups')).toMatchObject([{ name: 'Sunday (2)', favoriteIds: idsOf('Castle', 'Garden') }]);
    expect(stored('favorites')).toHaveLength(3);
    await tap('Undo');
    expect(stored('groups')).toHaveLength(2);
  });

  test('leaving a changed form asks first, also after an earlier save', async () => {
    givenFavorites({ group: ['Castle'] });
    await launchApp(`group?id=${GROUP_ID}`);
    await typeInto('Name', 'Saved');
    await tap('Share');
    await tap('Close');
    await typeInto('Name', 'Unsaved');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Name').props.value).toBe('Unsaved');
    await tap('Back');
    await tap('Discard');
    expect(stored('groups')).toMatchObject([{ name: 'Saved' }]);
  });
});

describe('sharing', () => {
  test('a link opens from a cold start on another phone, and changes nothing until it is saved', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    givenFavorites({ group: ['Pier', 'Castle'] });
    await launchApp('my-spot?lat=35&lng=135');
    await typeInto('Name', 'Bench & <b>');
    await typeInto('Memo', 'Secret');
    await tap('Save');
    await choose('Bench & <b>', 'Groups');
    await tap(/^Day 1/, 'checkbox');
    await tap('Groups', 'tab');
    await choose('Day 1', 'Share');
    expectText('The link gives the name and position of one of your own spots, but not its memo.');
    await tap('Send link');
    const path = share.mock.calls[0]![0].message!.replace(`${API_URL}/`, '');

    device.storage.clear();
    server.withdraw('spots', 'Castle');
    await restartApp(path.slice(0, -20));
    expectText('This link is damaged');
    await restartApp(path);
    expectText('1 place is no longer available, and will not be saved.');
    expect(device.storage.has(LIBRARY_KEY)).toBe(false);
    await tap('Save a copy');
    expectText('2 places · Pier · Bench & <b>');
    expect(stored('mySpots')).toMatchObject([{ name: 'Bench & <b>', memo: '' }]);
  });

  test('a group is exported as a GPX file', async () => {
    givenFavorites({ group: ['Pier', 'Castle'] });
    await launchApp('favorites?tab=groups');
    await choose('Day 1', 'Export as GPX');
    const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
    expect(device.files.get(uri)!.match(/(?<=<name>)[^<]+/g)).toEqual(['Day 1', 'Pier', 'Castle']);
  });
});

describe('my routes', () => {
  test('acceptance 7: a route that loses one of two stops is incomplete and cannot start', async () => {
    givenFavorites({ route: ['Castle', 'Pier'] });
    await launchApp('favorites');
    await choose('Pier', 'Delete');
    await tap('My routes', 'tab');
    expectText('Incomplete');
    expect(screen.getByRole('button', { name: 'Start Stroll' })).toBeDisabled();
    await choose('Stroll', 'Edit');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('a failed leg is shown, and there is no total until it is retried', async () => {
    givenFavorites({ route: ['Castle', 'Pier', 'Garden'] });
    let failing = true;
    server.on('GET /route', (call, usual) => {
      if (failing && call.params.mode === 'walk' && call.params.to.startsWith('35.033'))
        throw new Refusal(500, 'failed');
      return usual(call);
    });
    await launchApp(`my-route?id=${ROUTE_ID}`);
    expectText('Walk: Unavailable · Car: 1 min');
    expect(screen.getByTestId('total-walk')).toHaveTextContent(/1 leg missing/);
    expect(screen.getByTestId('total-car')).toHaveTextContent(/2 min/);
    failing = false;
    await tap('Try again');
    expect(screen.getByTestId('total-walk')).toHaveTextContent(/10 min\s+750 m/);
  });

  test('"Add to my route" hearts the spot and makes it the last stop', async () => {
    givenFavorites({ route: ['Castle', 'Pier'] });
    await launchApp('spots/Shrine');
    await tap('Add to my route');
    await tap(/^Stroll/);
    expect(stored('routes')[0]!.stopIds).toEqual(idsOf('Castle', 'Pier', 'Shrine'));
    expect(screen.getByRole('button', { name: 'Remove Shrine from favorites' })).toBeOnTheScreen();
  });

  test('a plan takes the quickest order and shows the saving, and offline keeps the group’s order', async () => {
    givenFavorites({ group: ['Castle', 'Garden', 'Pier'] });
    server.on('GET /route/order', () => ({ order: [0, 2, 1], durationSec: 600, givenDurationSec: 960 }));
    await launchApp(`plan-route?groupId=${GROUP_ID}`);
    await setOnline(false);
    fireEvent(screen.getByLabelText('Quickest order'), 'valueChange', true);
    await wait();
    expectText('Needs connection. The group’s own order will be used.');
    await setOnline(true);
    expectText('Saves 6 min: 10 min in all');
    await tap('Create route');
    expect(stored('routes')).toMatchObject([{ name: 'Day 1', stopIds: idsOf('Castle', 'Pier', 'Garden') }]);
    expectText('Castle → Pier');
  });
});
