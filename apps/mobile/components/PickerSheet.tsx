import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface PickerSheetProps {
  title: string;
  onClose: () => void;
  /** Stays in sight under the choices. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A short list of choices or actions at the bottom of the screen. It is open while it is mounted. */
export function PickerSheet({ title, onClose, footer, children }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.stage}>
      <View
        testID="picker"
        style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottom + space.sm }]}
      >
        <View style={styles.header}>
          <Text bold size="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: size.phoneWidth,
    maxHeight: '80%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.sm },
  title: { flex: 1 },
});
