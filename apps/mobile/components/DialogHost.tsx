import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { useDialog } from '@/stores/dialogStore';
import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** At any text size, the second half of a double tap on a fixed bottom button must not land on an answer. */
const FOOTER_CLEARANCE = size.row + space.xxxl;

/** Shows the question that `confirm` is asking. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const open = useDialog((state) => state.open);
  if (!open) return null;
  const { title, subject, message, caution, confirmLabel, cancelLabel, destructive, answer } = open;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.stage}>
      <View
        testID="dialog"
        style={[
          styles.dialog,
          {
            backgroundColor: colors.card,
            marginTop: top + space.lg,
            marginBottom: bottom + FOOTER_CLEARANCE,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text bold size="heading" role="heading">
            {title}
          </Text>
          {subject ? (
            <Text bold numberOfLines={3}>
              {subject}
            </Text>
          ) : null}
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {caution ? <Banner tone="accent" icon="warning-outline" text={caution} /> : null}
          {/* They scroll with the text, so that at a large size none of it hides behind them. */}
          <ButtonRow style={styles.buttons}>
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
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingHorizontal: space.xl },
  dialog: {
    width: '100%',
    maxWidth: size.phoneWidth - 2 * space.xxl,
    flexShrink: 1,
    borderRadius: radius.xl,
  },
  content: { padding: space.xl, gap: space.sm },
  buttons: { marginTop: space.md },
  button: { paddingHorizontal: space.sm },
});
