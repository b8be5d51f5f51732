// HANDOVER

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TransportScreen(): ReactElement {
  return <Screen title="Transport">{null}</Screen>;
}
