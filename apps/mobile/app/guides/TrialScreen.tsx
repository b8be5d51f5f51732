// HANDOVER

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TrialScreen(): ReactElement {
  return <Screen title="Trial">{null}</Screen>;
}
