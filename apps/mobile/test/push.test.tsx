import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openURL, openSettings } from 'expo-linking';
import { gateway } from '@/stores/localGateway';
import { receiveRedemptions } from '@/stores/redemptionStore';
import { comeBack, launchApp, openLink, openTab, restartApp, setOnline, tap, wait } from './app';
import { device, listeners } from './device';
import { aNotice, inHours } from './fixtures';
import { definedTasks, type Delivered, responders, tray } from './setup/fakeNotifications';
import { resetStores } from './setup/stores';
import { type ScriptedPush, scriptedGateway } from './standIn/scriptedPush';
import { server } from './standIn/server';

const REMIND = 'Remind me before it ends';
const LOCAL_GATEWAY = { ...gateway };
const COUPON = aNotice('Tea', {
  type: 'coupon',
  couponCode: 'TEA',
  oneTimeUse: true,
  couponValidTo: inHours(54),
});

const bodies = () => tray.shown.map(({ request }) => request.content.body);
const heading = (name: string) => screen.queryByRole('heading', { name });
const dotOf = (name: RegExp) => within(screen.getByRole('button', { name })).queryByLabelText('Unread');
const noticesTab = (name: string) => screen.getByRole('tab', { name });

async function turn(name: string, on: boolean) {
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', on));
  await wait();
}

async function launchOptedIn() {
  await launchApp('settings');
  await turn('Notifications', true);
}

async function publish(...notices: ReturnType<typeof aNotice>[]) {
  server.publish({ notices });
  await comeBack();
}

async function tapNotification(notification: Delivered) {
  await act(async () => responders.forEach((respond) => respond({ notification })));
  await wait();
}

async function playScript(script: ScriptedPush[]) {
  Object.assign(gateway, scriptedGateway(script));
  await launchOptedIn();
}

/** In a new process, which has no screens. */
async function runBackgroundTask() {
  screen.unmount();
  resetStores();
  const [name] = tray.registeredTasks;
  await definedTasks.get(name)!();
}

beforeEach(() => {
  Object.assign(gateway, LOCAL_GATEWAY);
  server.publish({ notices: [aNotice('Old')] });
  // The system hands a link of the app's own scheme back to the app, a moment later.
  jest.mocked(openURL).mockImplementation(async (url) => {
    setTimeout(() => listeners.url.forEach((listener) => listener({ url })), 10);
    return true;
  });
});

test('acceptance 11: tapping a notification opens its notice and clears its dot', async () => {
  await launchOptedIn();
  await publish(aNotice('Fireworks', { id: '花火/1' }));
  expect(noticesTab('Notices, 2 unread')).toBeOnTheScreen();
  await tapNotification(tray.shown[0]);
  expect(heading('Fireworks')).toBeOnTheScreen();
  await tap('Back');
  await openTab('Notices');
  expect(noticesTab('Notices, 1 unread')).toBeOnTheScreen();
  expect(dotOf(/Fireworks/)).toBeNull();
  expect(dotOf(/Old/)).toBeOnTheScreen();
});

test('fault 16: a tap while the app is closed opens the notice, once', async () => {
  await launchOptedIn();
  await publish(aNotice('Fireworks'));
  const [notification] = tray.shown;
  tray.lastResponse = { notification };
  await restartApp();
  await wait();
  expect(heading('Fireworks')).toBeOnTheScreen();
  await tap('Back');
  await tapNotification(notification);
  expect(heading('Fireworks')).toBeNull();
  tray.lastResponse = { notification };
  await restartApp();
  await wait();
  expect(heading('Fireworks')).toBeNull();
  expect(openURL).toHaveBeenCalledTimes(1);
});

test('a scripted push fetches its notice, and an opened one syncs first or says that it has ended', async () => {
  await playScript([
    { afterMs: 1000, event: 'receive', noticeId: 'Market' },
    { afterMs: 2000, event: 'open', noticeId: 'Parade' },
  ]);
  server.publish({ notices: [aNotice('Market')] });
  await wait(1000);
  expect(noticesTab('Notices, 2 unread')).toBeOnTheScreen();
  server.publish({ notices: [aNotice('Parade', { expireAt: inHours(-1) })] });
  await wait(1000);
  await wait();
  await wait();
  expect(heading('Parade')).toBeOnTheScreen();
  expect(screen.getByText('This notice has ended')).toBeOnTheScreen();
});

test('only notices that arrive while opted in are announced, and none twice', async () => {
  await launchApp('settings');
  server.publish({ notices: [aNotice('Before')] });
  await turn('Notifications', true);
  await publish(aNotice('First'), aNotice('Second'));
  await publish(aNotice('First', { body: '改訂' }));
  await tap(/Clear cache/);
  await tap('Clear');
  await restartApp('settings');
  await turn('Notifications', false);
  expect(tray.registeredTasks.size).toBe(0);
  await publish(aNotice('While off'));
  await turn('Notifications', true);
  await publish(aNotice('Third'));
  expect(bodies()).toEqual(['First', 'Second', 'Third']);
});

test('opting in before the first sync brings no flood', async () => {
  device.online = false;
  await launchOptedIn();
  await setOnline(true);
  await publish(aNotice('New'));
  expect(bodies()).toEqual(['New']);
});

test('the background task announces in a process with no screens, in the language of the app', async () => {
  device.language = 'ja';
  await launchApp('settings');
  await turn('お知らせの通知', true);
  server.publish({ notices: [aNotice('Market')] });
  await runBackgroundTask();
  expect(bodies()).toEqual(['Market（日本語）']);
  await launchApp();
  expect(bodies()).toHaveLength(1);
});

test('a refused permission leads to the settings of the device, and allowing it there is enough', async () => {
  tray.answer = false;
  await launchOptedIn();
  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  tray.allowed = true;
  await comeBack();
  expect(screen.queryByText(/turned off/)).toBeNull();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  await publish(aNotice('New'));
  expect(bodies()).toEqual(['New']);
});

test('a reminder outlasts a restart, follows its coupon, and leaves with it', async () => {
  server.publish({ notices: [COUPON] });
  await launchApp('notices/Tea');
  await turn(REMIND, true);
  await restartApp('notices/Tea');
  expect(screen.getByRole('switch', { name: REMIND })).toBeChecked();
  expect(screen.getByText('On May 17, 10:00')).toBeOnTheScreen();
  expect(tray.scheduled.size).toBe(1);
  const [first] = tray.scheduled.values();
  await publish({ ...COUPON, couponValidTo: inHours(78) });
  const [moved] = tray.scheduled.values();
  expect((first.trigger.date! - Date.parse(inHours(46))) / 1000).toBeCloseTo(0, -1);
  expect((moved.trigger.date! - Date.parse(inHours(70))) / 1000).toBeCloseTo(0, -1);
  await turn(REMIND, false);
  expect(tray.scheduled.size).toBe(0);
  await turn(REMIND, true);
  server.withdraw('notices', 'Tea');
  await comeBack();
  expect(tray.scheduled.size).toBe(0);
});

test("the background task keeps an account's reminder for a coupon that another account used elsewhere", async () => {
  server.publish({ notices: [COUPON] });
  device.secrets.set('session', JSON.stringify({ ownerId: 'ben', token: null, email: null }));
  await launchOptedIn();
  const elsewhere = { id: '3f0e1c52-7a4b-4c1d-9e2f-5b6a7c8d9e0f', noticeId: 'Tea', deviceId: 'tablet' };
  await act(() => receiveRedemptions('ann', [{ ...elsewhere, redeemedAt: inHours(-1), status: 'accepted' }]));
  await openLink('notices/Tea');
  await turn(REMIND, true);
  await runBackgroundTask();
  expect(tray.scheduled.size).toBe(1);
});

test('using a one-time coupon cancels its reminder', async () => {
  server.publish({ notices: [COUPON] });
  await launchApp('notices/Tea');
  await turn(REMIND, true);
  expect(tray.scheduled.size).toBe(1);
  await tap('Use coupon');
  await tap('Use now');
  expect(tray.scheduled.size).toBe(0);
});
