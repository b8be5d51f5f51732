// HANDOVER
import type { ReactElement } from 'react';
import type { Spot } from '@city-guide/core/wire';

export function FavoriteButton(_props: { spot: Spot }): ReactElement | null {
  return null;
}
