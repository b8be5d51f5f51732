import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { confirm } from '@/stores/dialogStore';
import { showRefusal } from '@/stores/libraryActions';
import { libraryDocument, useLibraryStatus } from '@/stores/libraryStore';

interface LibraryGateProps {
  /** Leaves out "Start afresh", as inside a picker. */
  brief?: boolean;
  children?: ReactNode;
}

/** Shows its children once the library is read, so that an unread one never looks empty. */
export function LibraryGate({ brief, children }: LibraryGateProps): ReactNode {
  const { t } = useTranslation();
  const status = useLibraryStatus();
  if (status === 'ready') return children;
  if (status === 'loading') return <SkeletonRows />;
  const startAfresh = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('library.unreadable.resetTitle'),
      message: t('library.unreadable.resetMessage'),
      confirmLabel: t('library.unreadable.reset'),
      destructive: true,
    });
    if (confirmed) await libraryDocument.setAside().catch(() => showRefusal(t('common.notSaved')));
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('library.unreadable.title')}
        hint={t('library.unreadable.hint')}
        action={{ label: t('common.retry'), onPress: libraryDocument.load }}
      />
      {!brief && <Button kind="plain" label={t('library.unreadable.reset')} onPress={startAfresh} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
