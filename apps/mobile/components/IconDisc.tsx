import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/theme';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  /** A colour that carries white: a category's, a group's or a theme fill. */
  fill: string;
  size?: number;
}

export function IconDisc({ icon, fill, size = 40 }: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
