import { beelineTo, type Guidance, type GuidanceEvent } from '@city-guide/core/guidance';
import * as Speech from 'expo-speech';
import { currentLanguage, i18n } from '@/languages';
import { haptic } from '@/utils/haptics';
import { spokenArrival, spokenBeeline, spokenCue } from '@/utils/instructions';
import { reportError } from '@/utils/reportError';
import { useRoutePreferences } from './routePreferences';

const VOICES = { ja: 'ja-JP', en: 'en-US' };

export const hush = (): Promise<void> => Speech.stop().catch(reportError);

export function setMuted(muted: boolean): void {
  useRoutePreferences.setState({ muted });
  if (muted) void hush();
}

function wordsFor(event: GuidanceEvent, guidance: Guidance, destinationName: string): string {
  const { t } = i18n;
  if (event.type === 'cue') return spokenCue(t, event.cue);
  if (event.type === 'arrived') return spokenArrival(t, destinationName);
  const beeline = beelineTo(guidance, event.type === 'routeEnded' ? 'destination' : 'route');
  return t(`guidance.say.${event.type}`, spokenBeeline(t, beeline ?? { distanceM: 0, bearingDeg: 0 }));
}

function feelOf(event: GuidanceEvent): Parameters<typeof haptic>[0] | null {
  if (event.type === 'cue') return ({ far: null, soon: 'tap', now: 'firm' } as const)[event.cue.stage];
  if (event.type === 'offRoute') return 'warning';
  return event.type === 'headToRoute' ? 'tap' : 'success';
}

/** Lets the traveller feel and hear what has happened. */
export async function announce(
  events: GuidanceEvent[],
  guidance: Guidance,
  destinationName: string,
): Promise<void> {
  const feel = events[0] && feelOf(events[0]);
  if (feel) haptic(feel);
  if (events.length === 0 || useRoutePreferences.getState().muted) return;
  const words = events.map((event) => wordsFor(event, guidance, destinationName)).join(' ');
  // A turn cannot wait for an older sentence to finish. Setting off and looking ahead can.
  const canWait = events.every(
    (event) => event.type === 'cue' && (event.cue.stage !== 'now' || event.cue.step.maneuver === 'depart'),
  );
  if (!canWait) await hush();
  // With a session of its own, iOS lowers any music while it speaks.
  Speech.speak(words, { language: VOICES[currentLanguage()], useApplicationAudioSession: false });
}
