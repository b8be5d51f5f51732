// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function NoticeDetailScreen(_props: StaticScreenProps<{ id: string }>): ReactElement {
  return <Screen title="NoticeDetail">{null}</Screen>;
}
