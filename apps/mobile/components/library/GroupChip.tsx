// HANDOVER
import type { ReactElement } from 'react';

export function GroupChip(_props: {
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}): ReactElement | null {
  return null;
}
