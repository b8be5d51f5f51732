// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function SpotDetailScreen(_props: StaticScreenProps<{ id: string }>): ReactElement {
  return <Screen title="SpotDetail">{null}</Screen>;
}
