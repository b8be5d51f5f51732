import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { AwaitingContent } from '@/components/AwaitingContent';
import { Button } from '@/components/Button';
import { Hairline } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { useHasAllContent } from '@/hooks/useCityContent';
import { type NoticeEntry, useNotices } from '@/hooks/useNotices';
import { useColors } from '@/hooks/useTheme';
import { syncContent } from '@/stores/contentStore';
import { markRead } from '@/stores/noticeStore';
import { showNotSaved } from '@/utils/showNotSaved';

const FILTERS = ['all', 'coupon', 'news'] as const;

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const entries = useNotices();
  const loaded = useHasAllContent();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlatList<NoticeEntry>>(null);
  useScrollToTop(list);
  const unreadIds = entries.filter(({ unread }) => unread).map(({ notice }) => notice.id);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await syncContent();
    setRefreshing(false);
  };
  const markAllRead = (): Promise<void> => markRead(unreadIds).catch(showNotSaved);

  return (
    <Screen
      tab
      title={t('common.tabs.Notices')}
      layout="fill"
      actions={
        <>
          <IconButton
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            disabled={unreadIds.length === 0}
            onPress={markAllRead}
          />
          <Button
            small
            kind="plain"
            label={t('coupons.history.short')}
            aria-label={t('coupons.history.title')}
            onPress={() => navigation.navigate('CouponHistory')}
          />
        </>
      }
    >
      <SegmentedTabs
        tabs={FILTERS.map((value) => ({ value, label: t(`notices.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <FlatList
        key={filter}
        ref={list}
        data={entries.filter(({ notice }) => filter === 'all' || notice.type === filter)}
        keyExtractor={({ notice }) => notice.id}
        renderItem={({ item }) => <NoticeRow {...item} />}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          loaded ? (
            <EmptyState
              icon="notifications-outline"
              title={t(`notices.empty.${filter}`)}
              hint={t('notices.emptyHint')}
            />
          ) : (
            <AwaitingContent />
          )
        }
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
