import { canShowAgain, type CouponUse, latestFirst } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Hairline } from '@/components/Card';
import { UnreadableUses } from '@/components/coupons/UnreadableUses';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Tag } from '@/components/Tag';
import { useContentList } from '@/hooks/useCityContent';
import { useOwnerId } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { redemptionsDocument } from '@/stores/redemptionStore';

const STATUS_TONES = {
  queued: 'neutral',
  accepted: 'success',
  duplicate: 'danger',
  invalid: 'danger',
} as const;

export function CouponHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const ownerId = useOwnerId();
  const { status, value: uses } = redemptionsDocument.useStore();
  return (
    <Screen title={t('coupons.history.title')} layout="fill">
      <UnreadableUses />
      {status === 'loading' && <SkeletonRows />}
      {status === 'ready' && (
        <FlatList
          data={latestFirst(uses.filter((use) => use.ownerId === ownerId))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryRow use={item} />}
          ItemSeparatorComponent={Hairline}
          ListEmptyComponent={
            <EmptyState
              icon="receipt-outline"
              title={t('coupons.history.empty')}
              hint={t('coupons.history.emptyHint')}
            />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

function HistoryRow({ use }: { use: CouponUse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { local, when } = useFormat();
  const showsProof = canShowAgain(use, useNow(MINUTE_MS));
  const notice = useContentList('notices').find(({ id }) => id === use.noticeId);
  const title = use.title ?? (notice && { ja: notice.title, en: notice.titleEn });
  const status = use.status ?? 'queued';
  const open = (): void =>
    showsProof
      ? navigation.navigate('CouponProof', { id: use.id })
      : navigation.navigate('NoticeDetail', { id: use.noticeId });
  return (
    <Row
      label={title ? local(title.ja, title.en) : t('coupons.history.unknown')}
      detail={when(use.redeemedAt, 'dateTime') + (showsProof ? ` · ${t('coupons.reopen')}` : '')}
      trailing={
        <View style={styles.status}>
          <Tag tone={STATUS_TONES[status]} label={t(`coupons.history.${status}`)} />
        </View>
      }
      onPress={showsProof || notice ? open : undefined}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  status: { maxWidth: '40%' },
});
