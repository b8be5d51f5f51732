import { randomUUID } from 'node:crypto';
import type { Favorite, FavoriteGroup, MyRoute, MySpot, Notice, Spot } from '@city-guide/core/wire';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const fromNow = (ms: number): string => new Date(Date.now() + ms).toISOString();

export const spot = (id: string, fields: Partial<Spot> = {}): Spot => ({
  id,
  category: 'shop',
  name: `店 ${id}`,
  description: '',
  lat: 33.5,
  lng: 138,
  address: '',
  photos: [],
  issuesFreeParking: false,
  updatedAt: fromNow(0),
  published: true,
  ...fields,
});

export const coupon = (id: string, fields: Partial<Notice> = {}): Notice => ({
  id,
  type: 'coupon',
  title: '10%引き',
  body: '',
  publishAt: fromNow(-7 * DAY),
  couponCode: `CODE-${id}`,
  couponValidFrom: fromNow(-DAY),
  couponValidTo: fromNow(DAY),
  oneTimeUse: true,
  ...fields,
});

const stamped = () => ({ id: randomUUID() as string, updatedAt: fromNow(-HOUR) });

export const favorite = (fields: Partial<Favorite> = {}): Favorite => ({
  ...stamped(),
  kind: 'spot',
  refId: randomUUID(),
  createdAt: fromNow(-HOUR),
  ...fields,
});

export const mySpot = (fields: Partial<MySpot> = {}): MySpot => ({
  ...stamped(),
  name: '川辺のベンチ',
  memo: '',
  category: 'sightseeing',
  lat: 33.5,
  lng: 138,
  createdAt: fromNow(-HOUR),
  ...fields,
});

export const group = (fields: Partial<FavoriteGroup> = {}): FavoriteGroup => ({
  ...stamped(),
  name: 'Day 1',
  color: '#E8590C',
  favoriteIds: [],
  ...fields,
});

export const myRoute = (fields: Partial<MyRoute> = {}): MyRoute => ({
  ...stamped(),
  name: 'Morning walk',
  stopIds: [],
  mode: 'walk',
  ...fields,
});

export const use = (noticeId: string, fields: object = {}) => ({
  id: randomUUID() as string,
  noticeId,
  deviceId: randomUUID() as string,
  redeemedAt: fromNow(0),
  ...fields,
});

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
