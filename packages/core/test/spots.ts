import type { MySpot, Spot } from '../src/wire';

/** Its id and name are both `name`. */
export const spotNamed = (name: string, fields: Partial<Spot> = {}): Spot => ({
  id: name,
  name,
  category: 'townwalk',
  lat: 35,
  lng: 135,
  address: '',
  description: '',
  photos: [],
  published: true,
  issuesFreeParking: false,
  updatedAt: '2030-01-01T00:00:00Z',
  ...fields,
});

export function mySpotNamed(name: string, fields: Partial<MySpot> = {}): MySpot {
  const { id, category, lat, lng, updatedAt } = spotNamed(name);
  return { id, name, category, lat, lng, updatedAt, createdAt: updatedAt, memo: '', ...fields };
}
