// HANDOVER
import type { ReactElement } from 'react';

export function AccountCard(): ReactElement | null {
  return null;
}
