import { inLanguage, type Language } from '../text';
import type { Category, MySpot, Spot } from '../wire';

/** Whatever has a pin and a row: a published spot, or one of the user's own. */
export type Place = Spot | MySpot;

export const isSpot = (place: Place): place is Spot => 'published' in place;

export const placeName = (place: Place, language: Language): string =>
  inLanguage(language, place.name, isSpot(place) ? place.nameEn : undefined);

export const issuesTickets = (spot: Pick<Spot, 'category' | 'issuesFreeParking'>): boolean =>
  spot.issuesFreeParking || spot.category === 'issuing_shop';

export type ParkingRole = 'parking' | 'issuing_shop';

/** A place's part in the parking programme. The user's own spots have none, whatever their category. */
export function parkingRole(place: Place): ParkingRole | null {
  if (!isSpot(place)) return null;
  if (place.category === 'parking') return 'parking';
  return issuesTickets(place) ? 'issuing_shop' : null;
}

/** A shop that issues parking tickets is listed under Shops and Parking as well as its own category. */
export function categoriesOf(place: Place): Category[] {
  const { category } = place;
  if (category !== 'issuing_shop' && parkingRole(place) !== 'issuing_shop') return [category];
  const shared: Category[] = ['shop', 'parking', 'issuing_shop'];
  return shared.includes(category) ? shared : [category, ...shared];
}

export function countByCategory(places: readonly Place[]): Partial<Record<Category, number>> {
  const counts: Partial<Record<Category, number>> = {};
  for (const place of places)
    for (const category of categoriesOf(place)) counts[category] = (counts[category] ?? 0) + 1;
  return counts;
}

const WHOLE_NUMBER_DIGITS = 10;

/** The first number in a phone field as people write it, ready for a `tel:` link. Null if it has none. */
export function dialable(phone: string): string | null {
  // A bracket with more than digits in it is a remark, such as the hours to call.
  const plain = phone.normalize('NFKC').replace(/\(\d*[^\d)][^)]*\)/g, ';');
  const [number] = /\+?\d(?:[-‐-―−ー.() ]{0,3}\d){2,}/.exec(plain) ?? [];
  if (!number) return null;
  let digits = '';
  for (const part of number.split(' ').map((text) => text.replace(/[^+\d]/g, ''))) {
    digits += part;
    // What follows a whole number and a space is a second number, or the hours.
    if (digits.length >= WHOLE_NUMBER_DIGITS && part.length >= 4) break;
  }
  return digits;
}
