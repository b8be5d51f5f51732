// formats/1.json is what released phones hold. Never edit it: migrate it, and add a fixture for the new format.
import { screen } from '@testing-library/react-native';
import { libraryDocument } from '@/stores/libraryStore';
import { readMarks } from '@/stores/noticeStore';
import { redemptionsDocument } from '@/stores/redemptionStore';
import { launchApp, openLink } from './app';
import { device } from './device';
import { aNotice } from './fixtures';
import format1 from './formats/1.json';
import { expectText, SPOTS } from './library';
import { server } from './standIn/server';

beforeEach(() => {
  for (const [key, document] of Object.entries(format1)) device.storage.set(key, JSON.stringify(document));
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
