import type { Town } from '../map/town';
import { events } from './events';
import { NOTICES } from './notices';
import { carParks, PARKING_PROGRAM } from './parking';
import { shelters } from './shelters';
import { shops } from './shops';
import { sights, TOWN_WALKS } from './sights';
import { transportGuides } from './transport';
import { TRIAL_PROGRAMS, TRIAL_ZONES } from './trial';

/** The text of content.json. */
export function contentFile(town: Town): string {
  const content = {
    spots: [
      ...sights(town),
      ...TOWN_WALKS,
      ...events(town),
      ...shelters(town),
      ...TRIAL_ZONES,
      ...shops(town),
      ...carParks(town),
    ],
    notices: NOTICES,
    transportGuides: transportGuides(town),
    trialPrograms: TRIAL_PROGRAMS,
    parkingProgram: PARKING_PROGRAM,
  };
  return `${JSON.stringify(content, null, 2)}\n`;
}
