// Guidance in words, for the screen and for the voice.
import { type Beeline, compassPoint, type Cue, type GuideStep, roundedM } from '@city-guide/core/guidance';
import { inLanguage } from '@city-guide/core/text';
import type { TFunction } from 'i18next';
import { currentLanguage } from '@/languages';

export const directionName = (t: TFunction, bearingDeg: number): string =>
  t(`guidance.compass.${compassPoint(bearingDeg)}`);

export function actionOf(t: TFunction, { maneuver, exit, headingDeg = 0, short, side }: GuideStep): string {
  if (side) return t(`guidance.step.arrive_${side}`);
  if (maneuver === 'roundabout' && exit) return t('guidance.step.nthExit', { exit });
  return t(`guidance.step.${short ? 'routeEnd' : maneuver}`, { direction: directionName(t, headingDeg) });
}

/** The line under a step's action: the street that it enters, or else that it crosses one. */
export function detailOf(t: TFunction, { street, streetEn, crossing }: GuideStep): string | undefined {
  return inLanguage(currentLanguage(), street, streetEn) ?? (crossing ? t('guidance.crossing') : undefined);
}

const LATIN = /^[ -\u024F]+$/;

/** An English voice cannot read a name in Japanese script. */
function sayable(name: string | undefined): string | undefined {
  return currentLanguage() === 'ja' || LATIN.test(name ?? '') ? name : undefined;
}

function spokenStep(t: TFunction, step: GuideStep): string {
  const action = actionOf(t, step);
  const street = sayable(inLanguage(currentLanguage(), step.street, step.streetEn));
  const named = street
    ? t(step.maneuver === 'depart' ? 'guidance.say.along' : 'guidance.say.onto', { action, street })
    : action;
  return step.crossing && !street ? t('guidance.say.crossing', { action }) : named;
}

function spokenDistance(t: TFunction, metres: number): string {
  const value = roundedM(metres);
  return value <= 1000
    ? t('guidance.say.metres', { value })
    : t('guidance.say.kilometres', { value: value / 1000 });
}

const midSentence = (text: string): string =>
  currentLanguage() === 'en' ? text.charAt(0).toLowerCase() + text.slice(1) : text;

export function spokenCue(t: TFunction, { stage, step, distanceM, then }: Cue): string {
  const distance = spokenDistance(t, distanceM);
  if (stage === 'far') return t('guidance.say.far', { distance });
  const action = spokenStep(t, step);
  if (stage === 'soon') return t('guidance.say.soon', { distance, action: midSentence(action) });
  return then
    ? t('guidance.say.joined', { action, next: midSentence(actionOf(t, then)) })
    : t('guidance.say.now', { action });
}

export const spokenArrival = (t: TFunction, name: string): string =>
  sayable(name) ? t('guidance.say.arrived', { name }) : t('guidance.arrived');

export function spokenBeeline(
  t: TFunction,
  { distanceM, bearingDeg }: Beeline,
): { distance: string; direction: string } {
  return { distance: spokenDistance(t, distanceM), direction: directionName(t, bearingDeg) };
}
