// HANDOVER
import type { ReactElement } from 'react';

export function LatestNotices(): ReactElement | null {
  return null;
}
