import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={44} color="outline" />
      <Text bold center size="large">
        {title}
      </Text>
      {hint && (
        <Text center color="textSecondary">
          {hint}
        </Text>
      )}
      {action && <Button kind="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  action: { marginTop: space.sm },
});
