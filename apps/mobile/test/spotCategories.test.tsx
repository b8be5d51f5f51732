import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { comeBack, expectTexts, launchApp, openLink, restartApp, setOnline, tap } from './app';
import { openRow, pickChip, rowNames } from './browse';
import { device } from './device';
import { aNotice, aSpot, away, CITY, inHours } from './fixtures';
import { longPressMap, mapPins, selectedPinId } from './map';
import { server } from './standIn/server';

describe('parking', () => {
  beforeEach(() =>
    server.publish({
      parkingProgram: { freeMinutes: 30, rule: '規則', ruleEn: 'Show your stub when you pay.' },
      spots: [
        aSpot('North lot', { ...away(900), category: 'parking', parkingCapacity: 42 }),
        aSpot('South lot', { ...away(-100), category: 'parking' }),
        aSpot('Tea house', { ...away(800), category: 'shop', issuesFreeParking: true }),
        aSpot('Plain shop', { category: 'shop' }),
      ],
    }),
  );

  test('acceptance 10: car parks and issuing shops have distinct pins, and a car park states the rule', async () => {
    await launchApp('map');
    await pickChip('Parking');
    expect(Object.fromEntries((await mapPins()).map(({ id, image }) => [id, image]))).toEqual({
      'North lot': 'pin_parking',
      'South lot': 'pin_parking',
      'Tea house': 'pin_issuing_shop',
    });
    expectTexts('Car parks 2', 'Ticket shops 1');
    await openRow('North lot');
    expectTexts('30-minute free parking ticket', 'Show your stub when you pay.', 'Capacity 42 cars');
    expect(rowNames()).toEqual(['Tea house']);
  });

  test('a shop shows its badge and its nearest car parks, and the minutes are the editors’', async () => {
    server.publish({ parkingProgram: { freeMinutes: 45, rule: '規則' } });
    await launchApp('spots/Tea%20house');
    expectTexts('Participates in free parking', '45-minute free parking ticket', '100 m', '900 m');
    expect(rowNames()).toEqual(['North lot', 'South lot']);
    await openRow('North lot');
    await tap('Back');
    expect(screen.getByRole('heading', { name: 'Tea house' })).toBeOnTheScreen();
  });
});

test('events give their dates, narrow to today or the weekend, and go at the city’s midnight even offline', async () => {
  const event = (name: string, northM: number, from: number, to: number) =>
    aSpot(name, { ...away(northM), category: 'event', eventStart: inHours(from), eventEnd: inHours(to) });
  server.publish({
    spots: [event('Market', 1, -3, -1), event('Regatta', 2, 72, 100), event('Past', 3, -30, -13)],
  });
  await launchApp('map?category=event');
  expect(rowNames()).toEqual(['Market', 'Regatta']);
  expectTexts('Wed, May 15 09:00 – 11:00', 'Sat, May 18 – Sun, May 19');
  await tap('Today', 'radio');
  expect(rowNames()).toEqual(['Market']);
  await tap('This weekend', 'radio');
  expect(rowNames()).toEqual(['Regatta']);
  await tap('Any day', 'radio');

  await setOnline(false);
  jest.setSystemTime(Date.parse(inHours(12)));
  await comeBack();
  expect(rowNames()).toEqual(['Regatta']);
  await openLink('spots/Market');
  expectTexts('This event has ended');
});

test('shelters list their hazards with conditions, and unknown is never offered as safe', async () => {
  server.publish({
    spots: [
      aSpot('School', {
        category: 'shelter',
        hazards: [{ kind: 'earthquake' }, { kind: 'tsunami', note: '3階以上' }],
      }),
      aSpot('Hall', { ...away(100), category: 'shelter' }),
      aSpot('Field', { ...away(200), category: 'shelter', hazards: [{ kind: 'fire' }] }),
    ],
  });
  await launchApp('map?category=shelter');
  expectTexts('Earthquake, Tsunami (3rd floor and up)', 'Hazards unknown');
  await tap('Tsunami', 'radio');
  expect(rowNames()).toEqual(['School']);
  expectTexts('1 shelter whose hazards are unknown is not shown.');
  await openRow('School');
  expectTexts('Tsunami (3rd floor and up)', /^Not designated for: Flood, Landslide/);
  await openLink('spots/Hall');
  expectTexts(/Do not assume it is safe/);
});

test('a city that lists no shelters says so, and blames no filter', async () => {
  server.publish({ spots: [aSpot('Castle')] });
  await launchApp('map?category=shelter');
  expectTexts('Nothing is listed under Shelters', /^To find a shelter/);
  expect(screen.queryByText(/A filter is hiding|Any hazard/)).toBeNull();
  await tap('Show all categories');
  expect(rowNames()).toEqual(['Castle']);
});

test('a sample city and its shelters are marked as invented', async () => {
  server.publish({ city: { ...CITY, sample: true }, spots: [aSpot('School', { category: 'shelter' })] });
  await launchApp();
  expectTexts('A sample city. Its places and shelters are invented.');
  await tap('Shelters, 1 place');
  expectTexts('Invented shelter');
  await openRow('School');
  expectTexts(/Do not use it in an emergency/);
});

test('spots with a coupon are marked, and have a chip of their own', async () => {
  const coupon = aNotice('Half price', { type: 'coupon', couponCode: 'HALF', spotIds: ['Cafe'] });
  server.publish({ spots: [aSpot('Cafe'), aSpot('Castle')], notices: [coupon] });
  await launchApp('map');
  expect(screen.getAllByText('Coupon')).toHaveLength(1);
  await pickChip('Coupons');
  expect(rowNames()).toEqual(['Cafe']);
});

test('a long press, or the button, begins a my spot there', async () => {
  await launchApp('map');
  await longPressMap(away(300));
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  await restartApp('map');
  await tap('Add my spot here');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

describe('Spot Detail', () => {
  const CASTLE = aSpot('Castle', {
    name: '夢凪城',
    description: '天守',
    descriptionEn: 'A white keep.',
    address: '城山町4-12',
    hours: '9:00–17:00',
    phone: '000-000-0101',
    photos: ['/photos/a.webp', '/photos/b.webp'],
  });
  beforeEach(() => server.publish({ spots: [CASTLE] }));

  test('a link opens every field from a cold start, with call, share and the map', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchApp('spots/Castle');
    expectTexts(
      'Castle',
      '夢凪城',
      'Sight',
      'A white keep.',
      '城山町4-12',
      '9:00–17:00',
      '500 m away',
      '1 / 2',
    );
    await tap(/000-000-0101/);
    expect(openURL).toHaveBeenCalledWith('tel:0000000101');
    await tap('Share');
    expect(share).toHaveBeenCalledWith({
      title: 'Castle',
      message: 'Castle\n夢凪城\n城山町4-12\ncityguide://spots/Castle',
    });
    await tap(/城山町4-12/);
    expect(await selectedPinId()).toBe('Castle');
  });

  test('a link newer than the copy on the device is fetched, and offline is not called gone', async () => {
    await launchApp();
    server.publish({ spots: [aSpot('New')] });
    await openLink('spots/New');
    expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
    device.online = false;
    await restartApp('spots/Newer');
    expectTexts(/not in the saved guide/);
  });

  test('a spot that is withdrawn while open says so, and offers no route', async () => {
    await launchApp('spots/Castle');
    server.withdraw('spots', 'Castle');
    await comeBack();
    expectTexts('No longer available');
    expect(screen.queryByRole('button', { name: 'Route' })).toBeNull();
  });
});
