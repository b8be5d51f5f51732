import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { APP_VERSION } from '@/constants/config';
import { startCrashReports } from '@/utils/reportError';
import { launchApp, tap } from './app';
import { expectText } from './library';

let mockBroken = false;
jest.mock('@/components/settings/AccountCard', () => ({
  AccountCard: () => {
    if (mockBroken) throw new Error('Broken card');
    return null;
  },
}));

const DSN = 'https://key@sentry.example/1';

function startedOptions() {
  startCrashReports(DSN);
  return jest.mocked(init).mock.calls[0]![0];
}

test('Sentry starts only with a DSN, with the version and without breadcrumbs', () => {
  startCrashReports(undefined);
  startCrashReports('');
  expect(init).not.toHaveBeenCalled();
  expect(startedOptions()).toMatchObject({
    dsn: DSN,
    initialScope: { tags: { appVersion: APP_VERSION } },
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test.each([
  ['GET /route?from=35.1,135.2&to=35.3,135.4 failed', '35.1'],
  ['No tile at [135.76812, 35.01161]', '01161'],
  ['Bad header Bearer abc123', 'abc123'],
  [`Unexpected ${'aB3_-'.repeat(8)}xyz`, 'aB3_-'],
  ['Cannot read {"couponCode":"MINATO 100"}', 'MINATO'],
  ['Cannot open cityguide://sign-in?code=grant&state=1', 'grant'],
  ['password=hunter22', 'hunter22'],
  ['No account for hana@example.com', 'hana'],
])('a report of "%s" keeps nothing private', async (text, secret) => {
  const frame = { filename: 'https://guide.example/route?lat=35.1', function: 'plan', lineno: 7 };
  const report: ErrorEvent = {
    type: undefined,
    release: '1.2.345',
    message: text,
    exception: { values: [{ type: 'TypeError', value: text, stacktrace: { frames: [frame] } }] },
    breadcrumbs: [{ category: 'xhr', data: { url: text } }],
    request: { url: text },
    extra: { text },
    user: { id: text },
  };
  const sent = await startedOptions().beforeSend!(report, {});
  expect(JSON.stringify(sent)).not.toContain(secret);
  expect(sent).toMatchObject({
    release: '1.2.345',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ function: 'plan', lineno: 7 }] } }] },
  });
});

describe('a screen that crashes', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    mockBroken = true;
    await launchApp('settings');
  });

  test('is reported, and can be tried again', async () => {
    expectText('This screen ran into a problem');
    expect(captureException).toHaveBeenCalledWith(new Error('Broken card'));
    mockBroken = false;
    await tap('Try again');
    expectText('Language');
  });

  test('has a way home', async () => {
    await tap('Go to Home');
    expect(screen.getByRole('tab', { name: /^Home/ })).toBeSelected();
    expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  });
});
