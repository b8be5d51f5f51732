// HANDOVER
import type { ReactNode } from 'react';

export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
