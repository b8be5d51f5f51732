import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that is data, such as a category's or a group's. */
  tint?: string;
}

/** Decoration only: the control or row around it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary', tint }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
