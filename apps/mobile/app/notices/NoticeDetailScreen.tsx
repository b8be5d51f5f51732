import { hasEnded } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { CouponActions } from '@/components/coupons/CouponActions';
import { CouponTerms } from '@/components/coupons/CouponTerms';
import { CouponValidity } from '@/components/coupons/CouponValidity';
import { UnreadableUses } from '@/components/coupons/UnreadableUses';
import { FormattedText } from '@/components/FormattedText';
import { MissingNotice } from '@/components/notices/MissingNotice';
import { NoticeSpots } from '@/components/notices/NoticeSpots';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useContentList } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { markRead } from '@/stores/noticeStore';

export function NoticeDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const notice = useContentList('notices').find(({ id }) => id === route.params.id);
  if (notice) return <NoticeDetail key={notice.id} notice={notice} />;
  return (
    <Screen title={t('common.tabs.Notices')} layout="detail">
      <MissingNotice key={route.params.id} />
    </Screen>
  );
}

function NoticeDetail({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { local, when } = useFormat();
  const ended = hasEnded(notice, useNow(MINUTE_MS));
  const isCoupon = notice.type === 'coupon';
  // If the mark cannot be stored the dot stays, which is no reason to interrupt the reader.
  useEffect(() => void markRead([notice.id]).catch(() => undefined), [notice.id]);
  return (
    <Screen
      title={t(`notices.type.${notice.type}`)}
      layout="detail"
      footer={isCoupon && <CouponActions notice={notice} />}
    >
      <View style={styles.article}>
        {isCoupon && <UnreadableUses />}
        {ended && <Banner icon="time-outline" text={t('notices.hasEnded')} />}
        <Text bold size="title" role="heading">
          {local(notice.title, notice.titleEn)}
        </Text>
        {isCoupon ? (
          <CouponValidity notice={notice} />
        ) : (
          <Text size="small" color="textSecondary">
            {when(notice.publishAt, 'date')}
          </Text>
        )}
        <FormattedText>{local(notice.body, notice.bodyEn)}</FormattedText>
      </View>
      <NoticeSpots notice={notice} />
      {isCoupon && <CouponTerms notice={notice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { padding: space.lg, gap: space.sm },
});
