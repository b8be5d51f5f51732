import type { TransportGuide, TrialProgram } from '@city-guide/core/wire';
import { screen } from '@testing-library/react-native';
import { comeBack, expectTexts, launchApp, tap, wait } from './app';
import { aSpot, away, inHours } from './fixtures';
import { isInView, mapPinIds, mapPins, pressPin } from './map';
import { server } from './standIn/server';

describe('transport', () => {
  const bikes: TransportGuide = {
    id: 'bike',
    mode: 'bike_rental',
    title: 'まちの自転車',
    titleEn: 'Town Bikes',
    howTo: 'カードをかざします',
    howToEn: '1. Touch your card to the panel',
    fares: '30分 150円',
    serviceNotice: '休止中',
    serviceNoticeEn: 'The pier port is closed today.',
    stops: [
      { name: '北ポート', nameEn: 'North Port', ...away(2000) },
      { name: '南ポート', ...away(-300) },
    ],
    updatedAt: inHours(-1),
  };

  test('acceptance 12: the bicycle rental card opens its usage guide and port pins', async () => {
    server.publish({ transportGuides: [bikes] });
    await launchApp('transport');
    expectTexts('The pier port is closed today.');
    await tap(/Bicycle rental/);
    expectTexts('Touch your card to the panel', '30分 150円', 'The pier port is closed today.');
    expect(await mapPins()).toMatchObject([
      { image: 'pin_bike_rental', label: 'North Port' },
      { image: 'pin_bike_rental', label: '南ポート' },
    ]);
    for (const stop of bikes.stops) expect(await isInView(stop)).toBe(true);
  });

  test('a port’s pin offers the route to it', async () => {
    server.publish({ transportGuides: [bikes] });
    await launchApp('transport/bike');
    await pressPin('stop-1');
    const offers = screen.getAllByRole('button', { name: 'Route to 南ポート' });
    expect(offers).toHaveLength(2);
    await tap(offers[0]!);
    expect(screen.getByRole('tab', { name: /^Walk/ })).toBeOnTheScreen();
    expectTexts('南ポート');
  });

  test('a long line has a pin for every stop, and rows only for those near the screen', async () => {
    const stops = Array.from({ length: 500 }, (_, n) => ({ name: `Port ${n}`, ...away(n * 10) }));
    server.publish({ transportGuides: [{ ...bikes, stops }] });
    await launchApp('transport/bike');
    expect(await mapPins()).toHaveLength(500);
    expect(screen.getAllByText(/^Port \d+$/).length).toBeLessThan(50);
  });

  test('a guide that is not published leads to the list, which says when it is empty', async () => {
    await launchApp('transport/bike');
    expectTexts('This guide is not available');
    await tap('See all transport guides');
    expectTexts('No transport guides yet');
  });
});

describe('embankment trial', () => {
  const aProgram = (title: string, startDate: string, endDate: string): TrialProgram => ({
    id: title,
    title,
    body: `- Rules of ${title}`,
    zoneSpotIds: ['Lawn', 'Withdrawn'],
    startDate,
    endDate,
  });
  beforeEach(() =>
    server.publish({
      spots: [
        aSpot('Lawn', { category: 'trial_zone', description: 'Bring a rug.' }),
        aSpot('Stage', { ...away(900), category: 'trial_zone' }),
        aSpot('Castle'),
      ],
    }),
  );

  test('shows the running programme with its rules, and its zones open Spot Detail', async () => {
    server.publish({
      trialPrograms: [
        aProgram('Winter', '2030-01-01', '2030-05-14'),
        aProgram('Spring', '2030-05-15', '2030-06-30'),
      ],
    });
    await launchApp('trial');
    expectTexts('Running now', 'Rules of Spring', 'May 15, 2030 – Jun 30, 2030');
    expect(screen.queryByText('Winter')).toBeNull();
    expect(await mapPinIds()).toEqual(['Lawn']);
    await pressPin('Lawn');
    expectTexts('Bring a rug.');
  });

  test('a programme lasts until the city’s midnight, and then the next is announced', async () => {
    server.publish({
      trialPrograms: [
        aProgram('Autumn', '2030-10-01', '2030-10-31'),
        aProgram('Summer', '2030-07-01', '2030-08-31'),
        aProgram('Spring', '2030-04-01', '2030-05-15'),
      ],
    });
    jest.setSystemTime(Date.parse('2030-05-15T23:59:00+09:00'));
    await launchApp('trial');
    expectTexts('Running now', 'Spring');
    await wait(61_000);
    expectTexts('No trial is running now', 'Coming up', 'Summer');
    expect(screen.queryByText(/Spring|Autumn/)).toBeNull();
  });

  test('says when there is no programme, until one is published', async () => {
    await launchApp('trial');
    expectTexts('No trial is running now');
    expect(await mapPinIds()).toEqual(['Lawn', 'Stage']);
    server.publish({ trialPrograms: [aProgram('Spring', '2030-05-15', '2030-05-15')] });
    await comeBack();
    expectTexts('Running now');
  });
});
