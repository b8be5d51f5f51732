// HANDOVER
import type { ReactElement } from 'react';
import type { Spot } from '@city-guide/core/wire';

export function SpotLibrarySection(_props: { spot: Spot }): ReactElement | null {
  return null;
}
