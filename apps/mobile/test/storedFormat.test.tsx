// formats/ is what released phones hold. Never edit a fixture: migrate it, and add one for the new format.
import { screen } from '@testing-library/react-native';
import { libraryDocument } from '@/stores/libraryStore';
import { readMarks } from '@/stores/noticeStore';
import { redemptionsDocument } from '@/stores/redemptionStore';
import { launchApp, openLink } from './app';
import { device } from './device';
import { aNotice } from './fixtures';
import format1 from './formats/1.json';
import withOptionalFields from './formats/1-optional.json';
import { expectText, SPOTS } from './library';
import { server } from './standIn/server';

function store(documents: object) {
  for (const [key, document] of Object.entries(documents)) device.storage.set(key, JSON.stringify(document));
}

beforeEach(() => {
  store(format1);
  server.publish({
    spots: SPOTS,
    notices: [aNotice('Coffee', { type: 'coupon', oneTimeUse: true })],
  });
});

test("user data in format 1 opens whole, and the guest sees only the guest's", async () => {
  server.fail('POST /redemptions', 'unreachable');
  await launchApp('favorites');
  expect(libraryDocument.useStore.getState().value).toEqual(format1['user:library'].value);
  expect(redemptionsDocument.useStore.getState().value).toEqual(format1['user:redemptions'].value);
  expect(readMarks.useStore.getState().value).toEqual(format1['user:noticeReads'].value);
  expectText('Pier');
  expect(screen.queryByText('海のベンチ')).toBeNull();
});

test("format 1's optional fields open whole", async () => {
  store(withOptionalFields);
  server.fail('POST /redemptions', 'unreachable');
  await launchApp('favorites');
  expect(libraryDocument.useStore.getState().value).toEqual(withOptionalFields['user:library'].value);
  expect(redemptionsDocument.useStore.getState().value).toEqual(withOptionalFields['user:redemptions'].value);
});

test('an account in format 1 shows its library and its used coupon, and sends what was queued', async () => {
  device.secrets.set('session', JSON.stringify({ ownerId: 'aki', token: 'kept', email: 'aki@example.org' }));
  for (const endpoint of ['PUT /sync', 'POST /redemptions']) server.fail(endpoint, 'unreachable');
  await launchApp('favorites');
  for (const name of ['Castle', '海のベンチ']) expectText(name);
  expect(server.callsTo('PUT /sync')[0]).toMatchObject({
    token: 'kept',
    body: { groups: [{ deleted: true }], routes: [{ name: '朝の散歩' }] },
  });
  expect(server.callsTo('POST /redemptions')[0]).toMatchObject({ body: { noticeId: 'Tea' } });
  await openLink('notices/Coffee');
  expectText('Already used');
});
