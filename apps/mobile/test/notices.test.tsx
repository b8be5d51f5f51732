import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { RefreshControl } from 'react-native';
import { FONTS } from '@/constants/theme';
import { launchApp, openLink, openTab, restartApp, setOnline, tap, wait } from './app';
import { aNotice, aSpot, inHours } from './fixtures';
import { server } from './standIn/server';

const titles = () => screen.queryAllByTestId('notice-title').map(({ props }) => props.children);
const dots = () => screen.queryAllByLabelText('Unread');

beforeEach(() => {
  server.publish({
    spots: [aSpot('Cafe')],
    notices: [
      aNotice('Old', { publishAt: inHours(-9) }),
      aNotice('Tea', { publishAt: inHours(-2), type: 'coupon', couponCode: 'TEA', spotIds: ['Cafe'] }),
      aNotice('Over', { publishAt: inHours(-3), expireAt: inHours(-1) }),
      aNotice('Market', { publishAt: inHours(-1) }),
      aNotice('Buses', { publishAt: inHours(-4) }),
    ],
  });
});

test('Home has the three newest, and the list filters by type', async () => {
  await launchApp();
  expect(titles()).toEqual(['Market', 'Tea', 'Buses']);
  await tap('See all');
  expect(titles()).toEqual(['Market', 'Tea', 'Buses', 'Old', 'Over']);
  await openTab('Coupons');
  expect(titles()).toEqual(['Tea']);
  await openTab('News');
  expect(titles()).not.toContain('Tea');
});

test('opening a notice clears its dot for good, and all can be marked read', async () => {
  await launchApp('notices');
  expect(dots()).toHaveLength(4);
  await tap(screen.getByText('Market'));
  await restartApp('notices');
  expect(dots()).toHaveLength(3);
  expect(screen.getByRole('tab', { name: 'Notices, 3 unread' })).toBeOnTheScreen();
  await tap('Mark all read');
  expect(dots()).toHaveLength(0);
});

test('a coupon whose window has closed asks for no attention, though its notice is still up', async () => {
  const fields = { type: 'coupon', publishAt: inHours(-0.5), couponValidTo: inHours(-0.1) } as const;
  server.publish({ notices: [aNotice('Cake', fields)] });
  await launchApp();
  expect(titles()).toEqual(['Market', 'Tea', 'Buses']);
  await openTab('Notices, 4 unread');
  expect(titles().slice(-2)).toEqual(['Cake', 'Over']);
  await tap(screen.getByText('Cake'));
  expect(screen.getByText('This notice has ended')).toBeOnTheScreen();
});

test('pulling down brings new notices and drops withdrawn ones', async () => {
  await launchApp('notices');
  server.publish({ notices: [aNotice('Fresh', { publishAt: inHours(0) })] });
  server.withdraw('notices', 'Market');
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await wait();
  expect(titles().slice(0, 2)).toEqual(['Fresh', 'Tea']);
});

test("a shop's detail leads to its coupon", async () => {
  await launchApp('spots/Cafe');
  await tap(screen.getByText('Tea'));
  expect(screen.getByRole('button', { name: 'Use coupon' })).toBeEnabled();
});

test('a link syncs first, and tells an ended notice from an unknown one and from no connection', async () => {
  await launchApp('notices/Over');
  expect(screen.getByText('This notice has ended')).toBeOnTheScreen();
  server.publish({ notices: [aNotice('Fresh')] });
  await openLink('notices/Fresh');
  expect(screen.getByRole('heading', { name: 'Fresh' })).toBeOnTheScreen();
  await openLink('notices/nothing');
  expect(screen.getByText('This notice was not found')).toBeOnTheScreen();
  await setOnline(false);
  await openLink('notices/other');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('raw HTML stays text, only safe links open, and bold works beside Japanese brackets', async () => {
  const links = '[site](https://example.com/a) [script](javascript:alert(1)) [plain](http://example.com)';
  const body = `<b onclick="x()">raw</b>\n\n本日は**「半額」**です\n\n${links}`;
  server.publish({ notices: [aNotice('Rich', { body })] });
  await launchApp('notices/Rich');
  expect(screen.getByText('<b onclick="x()">raw</b>')).toBeOnTheScreen();
  expect(screen.getByText('「半額」')).toHaveStyle({ fontFamily: FONTS.bold });
  for (const link of screen.getAllByRole('link')) await tap(link);
  expect(jest.mocked(openURL).mock.calls).toEqual([['https://example.com/a']]);
});
