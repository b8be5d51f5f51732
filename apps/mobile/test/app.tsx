// Drives the whole app as a person would. Time is fake, and moves only through `wait`.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { App } from '@/app/App';
import { APP_SCHEME } from '@/constants/config';
import { device, type Fix, listeners, toLocationObject } from './device';
import { resetStores } from './setup/stores';

/** Lets time pass, and everything that was waiting on it happen. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app, from a deep link such as "spots/castle" if one is given. */
export async function launchApp(path?: string) {
  device.launchUrl = path === undefined ? null : `${APP_SCHEME}://${path}`;
  queryClient.clear();
  render(<App />);
  await wait();
  await wait();
  await wait();
}

/** Ends the process and starts it again: only what is on the device remains. */
export async function restartApp(path?: string) {
  screen.unmount();
  // Clearing the timers also winds the clock back.
  const time = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(time);
  resetStores();
  await launchApp(path);
}

type Element = ReturnType<typeof screen.getByRole>;

/** Taps an element, or the control with this name. */
export async function tap(target: string | RegExp | Element, role = 'button') {
  const byName = typeof target === 'string' || target instanceof RegExp;
  await act(async () => fireEvent.press(byName ? screen.getByRole(role, { name: target }) : target));
  await wait();
}

export const expectTexts = (...texts: (string | RegExp)[]) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

export const openTab = (name: string) => tap(new RegExp(`^${name}`), 'tab');

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

async function emit<Value>(set: Set<(value: Value) => void>, value: Value) {
  await act(async () => [...set].forEach((listener) => listener(value)));
  await wait();
}

export async function setOnline(online: boolean) {
  device.online = online;
  await emit(listeners.network, { isConnected: online });
}

export async function moveTo(fix: Fix) {
  device.position = fix;
  await emit(listeners.position, toLocationObject(fix));
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await emit(listeners.appState, state);
}

/** Leaves the app and comes back, which also syncs. */
export async function comeBack() {
  await setAppState('background');
  await setAppState('active');
}

export const openLink = (path: string) => emit(listeners.url, { url: `${APP_SCHEME}://${path}` });
