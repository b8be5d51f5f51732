// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function MySpotEditScreen(
  _props: StaticScreenProps<{ id?: string; lat?: number; lng?: number }>,
): ReactElement {
  return <Screen title="MySpotEdit">{null}</Screen>;
}
