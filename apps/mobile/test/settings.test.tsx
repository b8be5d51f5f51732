import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { launchApp, restartApp, setOnline, tap } from './app';
import { device } from './device';
import { aSpot } from './fixtures';
import { server } from './standIn/server';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

const storedFiles = () => [...device.files.values()].join();

test('the language and theme change at once and outlast a restart', async () => {
  await launchApp('settings');
  expect(screen.getByText('© Test data')).toBeOnTheScreen();
  const titleStyle = () => screen.getByRole('heading', { name: 'Settings' }).props.style;
  const light = titleStyle();
  await tap(/Theme/);
  await tap('Dark', 'radio');
  expect(titleStyle()).not.toEqual(light);
  await tap(/Language/);
  await tap('日本語', 'radio');
  expect(screen.getByRole('tab', { name: 'ホーム' })).toBeOnTheScreen();
  await restartApp('settings');
  expect(screen.getByRole('button', { name: /ダーク/ })).toBeOnTheScreen();
  await tap(/言語/);
  await tap('端末に合わせる', 'radio');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test("Clear cache asks first, keeps the shelters and the user's data, and fetches everything again", async () => {
  server.publish({ spots: [aSpot('Castle'), aSpot('School', { category: 'shelter' })] });
  await launchApp('spots/Castle');
  await tap('Add Castle to favorites');
  const library = device.storage.get('user:library');
  expect(library).toContain('Castle');
  await restartApp('settings');
  await setOnline(false);
  await tap(/Clear cache/);
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(storedFiles()).toContain('Castle');

  await tap(/Clear cache/);
  await tap('Clear');
  expect(storedFiles()).not.toContain('Castle');
  expect(storedFiles()).toContain('School');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(device.storage.get('user:library')).toBe(library);

  await setOnline(true);
  await tap(/Clear cache/);
  await tap('Clear');
  expect(storedFiles()).toContain('Castle');
});
