import { expect, it } from 'vitest';
import { findErrors, toEdit } from './formValues';

const SHOP = { category: 'shop', name: '店', lat: 33.5, lng: 138, published: true };

it('sends nothing for what a form leaves blank, but keeps "designated for no hazard"', () => {
  const values = { ...SHOP, nameEn: ' ', phone: null, address: null, entrance: { lat: null }, hazards: [] };
  expect(toEdit('spots', values)).toEqual({
    ...SHOP,
    description: '',
    address: '',
    photos: [],
    issuesFreeParking: false,
    hazards: [],
  });
});

it('takes the code off a coupon that becomes news', () => {
  expect(toEdit('notices', { type: 'news', couponCode: 'A1', oneTimeUse: true })).toEqual({
    type: 'news',
    body: '',
    oneTimeUse: false,
  });
});

it('puts each error on its field', () => {
  expect(findErrors('spots', SHOP)).toEqual({});
  expect(findErrors('spots', { ...SHOP, name: '', entrance: { lat: 33.5 } })).toEqual({
    name: 'rules.required',
    entrance: { lng: 'rules.required' },
  });
  expect(findErrors('notices', { type: 'coupon' })).toMatchObject({
    title: 'rules.required',
    couponCode: 'rules.required',
  });
  const dates = { eventStart: '2030-04-02T00:00:00Z', eventEnd: '2030-04-01T00:00:00Z' };
  expect(findErrors('spots', { ...SHOP, ...dates })).toEqual({ eventEnd: 'rules.order' });
});
