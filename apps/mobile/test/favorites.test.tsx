import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { comeBack, launchApp, openTab, restartApp, setOnline, tap, typeInto, wait } from './app';
import { device } from './device';
import { away } from './fixtures';
import { choose, expectText, givenFavorites, idsOf, SPOTS, stored } from './library';
import { dragPinTo, longPressMap, mapPins } from './map';
import { server } from './standIn/server';

describe('favorites', () => {
  test('acceptance 4: with no favorites, the empty state gives its hint', async () => {
    await launchApp();
    await openTab('Favorites');
    expectText('No favorites yet');
    expectText('Tap the heart on a spot to keep it here.');
  });

  test('each row says how far away its place is', async () => {
    givenFavorites();
    await launchApp('map');
    await openTab('Favorites');
    expect(within(screen.getByRole('button', { name: /^Castle/ })).getByText('3.0 km')).toBeOnTheScreen();
  });

  test('a hasty double tap makes one favorite, and a double tap to remove it can still be undone', async () => {
    server.publish({ spots: SPOTS });
    await launchApp('spots/Castle');
    const tapTwice = async (name: string) => {
      const heart = screen.getByRole('button', { name });
      await act(async () => [heart, heart].forEach((each) => fireEvent.press(each)));
      await wait();
    };
    await tapTwice('Add Castle to favorites');
    expect(stored('favorites')).toHaveLength(1);
    await tapTwice('Remove Castle from favorites');
    expect(stored('favorites')).toHaveLength(0);
    await tap('Undo');
    expect(stored('favorites')).toHaveLength(1);
  });

  test('undo returns a favorite to its place in groups and routes', async () => {
    const order = ['Pier', 'Castle', 'Garden'];
    givenFavorites({ group: order, route: order });
    await launchApp('favorites');
    await choose('Castle', 'Delete');
    expect(stored('groups')[0]!.favoriteIds).toEqual(idsOf('Pier', 'Garden'));
    await tap('Undo');
    expect(stored('groups')[0]!.favoriteIds).toEqual(idsOf(...order));
    expect(stored('routes')[0]!.stopIds).toEqual(idsOf(...order));
  });

  test('search narrows the list, and says when nothing matches', async () => {
    givenFavorites();
    await launchApp('favorites');
    await typeInto('Search favorites', 'ｐｉｅｒ');
    expect(screen.getAllByRole('button', { name: /^Actions for/ })).toHaveLength(1);
    await typeInto('Search favorites', 'zzz');
    expectText('Nothing matches your search');
  });

  test('an unpublished spot offers only delete, and returns to its route when republished', async () => {
    givenFavorites({ route: ['Castle', 'Pier'] });
    server.withdraw('spots', 'Castle');
    await launchApp('favorites');
    expectText('No longer available');
    await tap('Actions for Castle');
    expect(within(screen.getByTestId('picker')).getAllByRole('button')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    await tap('Close');
    await tap('My routes', 'tab');
    expect(screen.getByRole('button', { name: 'Start Stroll' })).toBeDisabled();
    server.publish({ spots: SPOTS });
    await comeBack();
    expect(screen.getByRole('button', { name: 'Start Stroll' })).toBeEnabled();
  });

  test('a spot that is only not downloaded is not called unavailable', async () => {
    givenFavorites();
    server.fail('GET /content', 'unreachable');
    await launchApp('favorites');
    expectText('Shown once you are online');
    expect(screen.queryByText('No longer available')).toBeNull();
  });
});

describe('my spots', () => {
  const address = () => screen.getByLabelText('Address').props.value;

  test('acceptance 5: a long press makes a my spot, with a row in Favorites and a pin', async () => {
    await launchApp('map');
    await longPressMap(away(100));
    await wait();
    await typeInto('Name', 'Riverside bench');
    await tap('Save');
    expect(screen.getByRole('tab', { name: 'Spots' })).toBeSelected();
    expectText('Riverside bench');
    expect(stored('mySpots')).toMatchObject([{ addressLabel: 'Near Test Station' }]);
    await restartApp('map');
    expect(await mapPins()).toMatchObject([
      { label: 'Riverside bench', lat: expect.closeTo(away(100).lat, 5) },
    ]);
  });

  test('a late address never replaces a typed one, and is offered after the pin moves', async () => {
    server.delay('GET /geocode/reverse', 3000);
    await launchApp('my-spot?lat=35&lng=135');
    await typeInto('Address', 'By the third willow');
    await dragPinTo(away(50));
    await wait(4000);
    expect(address()).toBe('By the third willow');
    await tap('Use “Near Test Station”');
    expect(address()).toBe('Near Test Station');
  });

  test('it saves offline, at the dragged position, and gets its address later', async () => {
    await launchApp('favorites');
    await setOnline(false);
    await tap('Add my spot');
    expectText('Needs connection. You can save without an address.');
    await dragPinTo(away(50));
    await typeInto('Name', 'Bench');
    await tap('Save');
    expect(stored('mySpots')).toMatchObject([{ name: 'Bench', ...away(50) }]);
    await setOnline(true);
    await choose('Bench', 'Edit');
    await tap('Save');
    expect(stored('mySpots')).toMatchObject([{ addressLabel: 'Near Test Station' }]);
  });

  test('for someone planning from far away, a new one begins in town', async () => {
    device.position = { lat: 51.5, lng: -0.1 };
    await launchApp('map');
    await openTab('Favorites');
    await tap('Add my spot');
    await typeInto('Name', 'Hotel');
    await tap('Save');
    expect(stored('mySpots')[0]!.lat).toBeCloseTo(35, 0);
  });

  test('deleting asks first, and takes the favorite with it', async () => {
    await launchApp('my-spot?lat=35&lng=135');
    await typeInto('Name', 'Bench');
    await tap('Save');
    await choose('Bench', 'Delete');
    await tap('Cancel');
    expect(stored('mySpots')).toHaveLength(1);
    await choose('Bench', 'Edit');
    await typeInto('Memo', 'Unsaved');
    await tap('Delete');
    await tap(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Delete' }));
    expect([stored('mySpots'), stored('favorites')]).toEqual([[], []]);
    expectText('No favorites yet');
  });

  test('fault 19: text past the limit is never rewritten, and is checked on save', async () => {
    await launchApp('my-spot?lat=35&lng=135');
    const unconverted = `${'川'.repeat(38)}かわぞい`;
    await typeInto('Name', unconverted);
    expect(screen.getByLabelText('Name').props).toMatchObject({ value: unconverted });
    expect(screen.getByLabelText('Name').props.maxLength).toBeUndefined();
    expect(screen.queryByText(/^Shorten/)).toBeNull();
    await typeInto('Memo', 'あ'.repeat(201));
    await tap('Save');
    expectText('Shorten this to 40 characters. It has 42.');
    expectText('Shorten this to 200 characters. It has 201.');
    await typeInto('Name', `${'川'.repeat(38)}沿👨‍👩‍👧‍👦`);
    await typeInto('Memo', '');
    await tap('Save');
    expect(stored('mySpots')).toHaveLength(1);
  });
});
