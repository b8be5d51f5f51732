import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { OVER_MAP } from './textScale';

interface PanelNoteProps {
  icon: IconName;
  turnedDeg?: number;
  title: string;
  detail: string;
}

/** The main news of the panel, such as an arrival. */
export function PanelNote({ icon, turnedDeg = 0, title, detail }: PanelNoteProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.note}>
      <View style={{ transform: [{ rotate: `${turnedDeg}deg` }] }}>
        <IconDisc icon={icon} fill={colors.accentFill} size={size.field} />
      </View>
      <View style={styles.texts}>
        <Text {...OVER_MAP} bold size="heading" role="heading" aria-live="polite">
          {title}
        </Text>
        <Text {...OVER_MAP} size="small" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1 },
});
