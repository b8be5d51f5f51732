import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { navigationRef } from '@/utils/navigation';
import { reportError } from '@/utils/reportError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A new root also drops the params that may have caused the crash. */
const startOver = (): void => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });

function Recovery({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: useColors().page }}
      contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom + space.lg }]}
    >
      <EmptyState
        icon="warning-outline"
        title={t('account.crash.title')}
        hint={t('account.crash.hint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <Button kind="plain" label={t('account.crash.home')} onPress={startOver} />
    </ScrollView>
  );
}

/** Keeps a crash inside its screen: it is reported, and the user can retry or go home. */
export class ScreenGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Recovery onRetry={() => this.setState({ crashed: false })} />;
  }
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
