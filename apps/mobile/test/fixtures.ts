import { offsetBy } from '@city-guide/core/geo';
import type { City, Notice, Spot } from '@city-guide/core/wire';

/** Wednesday 12:00 in the city. */
export const NOW = Date.parse('2030-05-15T12:00:00+09:00');
export const HERE = { lat: 35, lng: 135 };

export const CITY: City = {
  id: 'test',
  name: { ja: '試験市', en: 'Test City' },
  utcOffset: '+09:00',
  bounds: [134.9, 34.9, 135.1, 35.1],
  start: { name: { ja: '試験駅', en: 'Test Station' }, ...HERE },
  attribution: ['© Test data'],
};

/** The point that lies some metres north and east of the user. */
export const away = (northM: number, eastM = 0) => offsetBy(HERE, eastM, northM);

export const inHours = (hours: number) => new Date(NOW + hours * 3_600_000).toISOString();

/** Its id and English name are both `name`. */
export const aSpot = (name: string, fields: Partial<Spot> = {}): Spot => ({
  id: name,
  category: 'sightseeing',
  name: `${name}（日本語）`,
  nameEn: name,
  description: '',
  address: '',
  photos: [],
  issuesFreeParking: false,
  published: true,
  updatedAt: inHours(-24),
  ...away(500),
  ...fields,
});

/** Its id and English title are both `title`. */
export const aNotice = (title: string, fields: Partial<Notice> = {}): Notice => ({
  id: title,
  type: 'news',
  title: `${title}（日本語）`,
  titleEn: title,
  body: '本文',
  publishAt: inHours(-24),
  oneTimeUse: false,
  ...fields,
});
