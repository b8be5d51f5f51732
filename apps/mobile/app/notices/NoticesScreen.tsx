// HANDOVER

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function NoticesScreen(): ReactElement {
  return (
    <Screen title="Notices" tab>
      {null}
    </Screen>
  );
}
