import { screen } from '@testing-library/react-native';
import { launchApp, openTab, restartApp, setOnline } from './app';
import { device } from './device';

test('the five tabs follow the language of the device', async () => {
  await launchApp();
  for (const name of ['Home', 'Map', 'Favorites', 'Notices', 'Settings']) {
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
  device.language = 'ja';
  await restartApp();
  expect(screen.getByRole('tab', { name: 'ホーム' })).toBeSelected();
});

test('the offline bar gives the time of the last sync, and leaves on reconnecting', async () => {
  await launchApp('settings');
  device.online = false;
  await restartApp('settings');
  expect(screen.getByText('Offline – showing data from May 15, 2030, 12:00')).toBeOnTheScreen();
  await setOnline(true);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
