import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={checked ? 'accent' : 'outline'}
    />
  );
}
