// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function MapScreen(
  _props: StaticScreenProps<
    { category?: string; groupId?: string; spotId?: string; coupons?: boolean } | undefined
  >,
): ReactElement {
  return (
    <Screen title="Map" tab>
      {null}
    </Screen>
  );
}
