import type { LatLng } from '@city-guide/core/geo';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useDistanceTo } from '@/hooks/useDistanceTo';

/** A row's one orange figure: how far a place is from `from`, or else from the user. */
export function Distance({ to, from }: { to: LatLng; from?: LatLng }): ReactElement | null {
  const distance = useDistanceTo(to, from);
  if (!distance) return null;
  return (
    <Text bold size="small" color="accentText" testID="spot-distance">
      {distance}
    </Text>
  );
}
