import { screen } from '@testing-library/react-native';
import { launchApp, setOnline } from './app';
import { rowNames } from './browse';
import { device } from './device';
import { aSpot } from './fixtures';
import { mapPinIds, mapStyle } from './map';
import { server } from './standIn/server';

jest.mock('expo-constants', () => {
  const { aSpot, CITY } = jest.requireActual('./fixtures');
  const bundledContent = {
    city: CITY,
    spots: [aSpot('Old school', { category: 'shelter' })],
    syncedAt: Date.parse('2030-04-01T09:00:00+09:00'),
  };
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { scheme: 'samplecity', extra: { bundledContent } } },
  };
});

test("fault 11: a first launch in airplane mode shows the build's map and shelters, until a sync replaces them", async () => {
  device.online = false;
  await launchApp('map?category=shelter');
  expect(rowNames()).toEqual(['Old school']);
  expect(await mapPinIds()).toEqual(['Old school']);
  expect(await mapStyle()).toContain('asset://basemap/');
  expect(screen.getByText(/^Offline – showing data from Apr 1, 2030/)).toBeOnTheScreen();

  server.publish({ spots: [aSpot('New school', { category: 'shelter' })] });
  await setOnline(true);
  expect(await mapPinIds()).toEqual(['New school']);
  expect(await mapStyle()).toMatch(/^mapbox:/);
});
