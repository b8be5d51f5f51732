// Sentry's real SDK, with a stand-in for its native half or for its service.
import { close } from '@sentry/react-native';
import { APP_VERSION } from '@/constants/config';
import { reportError, startCrashReports } from '@/utils/reportError';
import { expectTexts, launchApp, tap, wait } from './app';
import { aNotice } from './fixtures';
import { nativeSentry, startSentryService } from './standIn/sentry';
import { server } from './standIn/server';

let mockOnPhone = false;
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry =
    jest.requireActual('./standIn/sentry').nativeSentry;
  const sentry = jest.requireActual('@sentry/react-native');
  // Outside Hermes it would swap Promise for a polyfill, which fake timers stall.
  const init = (options: object) =>
    sentry.init({ ...options, enableNative: mockOnPhone, patchGlobalPromise: false });
  return { ...sentry, init };
});
jest.mock('@/constants/config', () => ({
  ...jest.requireActual('@/constants/config'),
  APP_VERSION: '1.2.3',
}));

const CODE = 'TEA(42)';
const PRIVATE = [
  ['GET /route?from=35.1,135.2&to=35.3,135.4 failed', '35.1,135.2'],
  ['No tile at [135.76812, 35.01161]', '35.01161'],
  ['Cannot open /map/35.01161%2C135.76812', '135.76812'],
  ['Bad header Bearer abc-123', 'abc-123'],
  [`Unexpected ${'aB3_-'.repeat(8)}xyz`, 'aB3_-'],
  ['Cannot read {"couponCode":"MINATO 100"}', 'MINATO'],
  [`Cannot draw the text ${CODE}`, CODE],
  ['Cannot open cityguide://sign-in?code=grant&state=1', 'grant'],
  ['password=hunter22', 'hunter22'],
  ['No account for hana@example.com', 'hana'],
] as const;

const realSetTimeout = setTimeout;
const requests = jest.spyOn(globalThis, 'fetch');
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
let service: Awaited<ReturnType<typeof startSentryService>>;

async function launchWithSentry(dsn: string | undefined, { onPhone = false } = {}) {
  mockOnPhone = onPhone;
  startCrashReports(dsn);
  server.publish({ notices: [aNotice('Tea', { type: 'coupon', couponCode: CODE })] });
  await launchApp('notices/Tea');
}

async function spendCoupon() {
  await tap('Use coupon');
  await tap('Use now');
  expectTexts(CODE);
}

/** Sockets run on real time. */
async function until(isDone: () => boolean) {
  for (let tries = 0; tries < 500 && !isDone(); tries++)
    await Promise.all([wait(), new Promise((resolve) => realSetTimeout(resolve, 10))]);
  expect(isDone()).toBe(true);
}

/** Each text is thrown as a message, as a cause, and as something that is not an error. */
function reportPrivateTexts() {
  for (const [text] of PRIVATE) reportError(new TypeError(text, { cause: new Error(text) }));
  reportError(PRIVATE.map(([text]) => text).join(' '));
  reportError({ texts: PRIVATE });
  return PRIVATE.length + 2;
}

function expectNothingPrivate(envelopes: string[]) {
  const everything = [...envelopes, ...warn.mock.calls.flat()].join('\n');
  expect(PRIVATE.filter(([, secret]) => everything.includes(secret))).toEqual([]);
}

const eventIn = (envelope: string) => JSON.parse(envelope.split('\n')[2]!);
const THROWN = expect.objectContaining({
  type: 'TypeError',
  value: 'GET /route[hidden] failed',
  stacktrace: {
    frames: expect.arrayContaining([expect.objectContaining({ function: 'reportPrivateTexts' })]),
  },
});

beforeEach(async () => {
  service = await startSentryService();
});
afterEach(async () => {
  await service.stop();
  await Promise.all([close(), jest.advanceTimersByTimeAsync(100)]);
});

test('without a DSN nothing is started or sent', async () => {
  await launchWithSentry('', { onPhone: true });
  reportError(new Error('Lost'));
  await wait();
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(requests).not.toHaveBeenCalled();
});

// Before the others: once closed, the SDK passes no early tag to its native half.
test("on a phone, reports and the native half's own crashes have the version and nothing private", async () => {
  await launchWithSentry(service.dsn, { onPhone: true });
  const count = reportPrivateTexts();
  await until(() => nativeSentry.captureEnvelope.mock.calls.length === count);
  const envelopes = nativeSentry.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
  expectNothingPrivate(envelopes);
  expect(envelopes.join()).not.toContain('installation');
  expect(eventIn(envelopes[0]!)).toMatchObject({
    release: 'org.example.cityguide@1.2.3+4',
    tags: { appVersion: APP_VERSION },
    contexts: { device: { model: 'Phone 1' } },
  });
  expect(nativeSentry.setTag).toHaveBeenCalledWith('appVersion', APP_VERSION);
  expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
  expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableCaptureFailedRequests: false, sendDefaultPii: false }),
  );
});

test('reports reach the service with the version, and with no position, token or code', async () => {
  await launchWithSentry(service.dsn);
  await spendCoupon();
  const count = reportPrivateTexts();
  await until(() => service.envelopes.length === count);
  expectNothingPrivate(service.envelopes);
  const events = service.envelopes.map(eventIn);
  expect(events.map(({ tags }) => tags.appVersion)).toEqual(Array(count).fill(APP_VERSION));
  expect(events.flatMap(({ exception }) => exception.values)).toContainEqual(THROWN);
});

test('the app runs normally, and reports no failure of its own, when nothing listens', async () => {
  await service.stop();
  await launchWithSentry(service.dsn);
  reportError(new Error('Lost'));
  await until(() => requests.mock.calls.length > 0);
  await expect(requests.mock.results[0]!.value).rejects.toThrow();
  await spendCoupon();
  expect(requests).toHaveBeenCalledTimes(1);
});

test.each([503, null])('the app runs normally when the service answers %s', async (status) => {
  await service.stop();
  service = await startSentryService(status);
  await launchWithSentry(service.dsn);
  reportError(new Error('Lost'));
  await until(() => service.envelopes.length > 0);
  await spendCoupon();
  expect(service.envelopes).toHaveLength(1);
});
