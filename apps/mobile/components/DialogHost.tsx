import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { useDialog } from '@/stores/dialogStore';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question that `confirm` is asking. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const open = useDialog((state) => state.open);
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = open;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.stage}>
      <View testID="dialog" style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text bold size="heading" role="heading">
            {title}
          </Text>
          {message && <Text color="textSecondary">{message}</Text>}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingHorizontal: space.xxl },
  dialog: {
    width: '100%',
    maxWidth: size.phoneWidth - 2 * space.xxl,
    maxHeight: '85%',
    padding: space.xl,
    gap: space.xl,
    borderRadius: radius.xl,
  },
  texts: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
