import type { Language } from '../text';
import { type Hazard, HAZARD_KINDS, type HazardKind, type Spot } from '../wire';
import { isSpot, type Place } from './place';

/** False when the designations are unknown: unknown is never safe. */
export const isDesignatedFor = (place: Place, hazard: HazardKind): boolean =>
  isSpot(place) && (place.hazards?.some(({ kind }) => kind === hazard) ?? false);

export const hasUnknownHazards = (place: Place): boolean =>
  isSpot(place) && place.category === 'shelter' && place.hazards === undefined;

/** Every hazard, those with the most sites first: what a city prepares for most is what its people will look for. */
export function hazardsByUse(spots: readonly Spot[]): HazardKind[] {
  const sites = new Map<HazardKind, number>();
  for (const { hazards } of spots)
    hazards?.forEach(({ kind }) => sites.set(kind, (sites.get(kind) ?? 0) + 1));
  return [...HAZARD_KINDS].sort((a, b) => (sites.get(b) ?? 0) - (sites.get(a) ?? 0));
}

/** Some cities put a condition for all hazards at the end of the name: "○○ホテル（５階以上）". */
export function hazardsOf({ name, hazards }: Spot): Hazard[] | undefined {
  const note = /\(([^()]*\d階[^()]*)\)$/.exec(name.normalize('NFKC'))?.[1];
  return note ? hazards?.map((hazard) => ({ ...hazard, note: hazard.note ?? note })) : hazards;
}

const FROM_FLOOR = /^(校舎)?(\d+)(?:階|F)以上(の?通路(?:及び|、|・)階段)?$/;

function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return number + ((!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th');
}

/** Conditions are published in Japanese only. The usual ones have an English form; any other stays as written. */
export function hazardNote(note: string, language: Language): string {
  const [, school, floor, passages] = FROM_FLOOR.exec(note.normalize('NFKC').trim()) ?? [];
  if (language !== 'en' || !floor) return note;
  const parts = [
    school && 'school building',
    `${ordinal(Number(floor))} floor and up`,
    passages && 'corridors and stairs',
  ];
  return parts.filter(Boolean).join(', ');
}
