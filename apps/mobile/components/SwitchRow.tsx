import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { IS_PREVIEW } from '@/constants/config';
import { useColors } from '@/hooks/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const webThumb = IS_PREVIEW ? { activeThumbColor: colors.onFill } : {};
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.label}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={colors.onFill}
          {...webThumb}
        />
      }
    />
  );
}
