import type { SavedPlace } from '@city-guide/core/library';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { CheckMark } from './CheckMark';
import { PlaceSummary } from './PlaceSummary';

/** The ids with this one added at the end, or taken out if it is there. */
export const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

interface PlaceChoiceProps {
  place: SavedPlace;
  checked: boolean;
  disabled?: boolean;
  number?: number;
  onPress: () => void;
}

export function PlaceChoice({ place, checked, number, ...props }: PlaceChoiceProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-label={place.name} aria-checked={checked} {...props} style={styles.row}>
      <PlaceSummary place={place} number={number} />
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
