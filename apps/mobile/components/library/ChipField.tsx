import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

interface ChipFieldProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled set of choices that wraps, set like a text field. */
export function ChipField({ label, role = 'radiogroup', children }: ChipFieldProps): ReactElement {
  return (
    <View>
      <Text bold size="small" color="textSecondary">
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.choices}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
