import { isStillGood } from '@city-guide/core/coupons';
import type { Notice } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StandingTag } from '@/components/coupons/StandingTag';
import { IconDisc } from '@/components/IconDisc';
import { Distance } from '@/components/spots/Distance';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useCouponStanding, useNoticeSpots } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';
import { useLargeText } from '@/hooks/useLargeText';
import type { NoticeEntry } from '@/hooks/useNotices';
import { useColors } from '@/hooks/useTheme';

export function NoticeRow({ notice, unread, ended }: NoticeEntry): ReactElement {
  const { t } = useTranslation();
  if (notice.type === 'coupon') return <CouponRow notice={notice} unread={unread} />;
  return (
    <RowFrame notice={notice} unread={unread} faded={ended}>
      {ended && <Tag label={t('notices.ended')} />}
    </RowFrame>
  );
}

function CouponRow({ notice, unread }: Omit<NoticeEntry, 'ended'>): ReactElement {
  const standing = useCouponStanding(notice);
  const [nearestShop] = useNoticeSpots(notice);
  return (
    <RowFrame notice={notice} unread={unread} faded={!isStillGood(standing)}>
      <StandingTag standing={standing} />
      {nearestShop && standing.kind === 'usable' && <Distance to={nearestShop} />}
    </RowFrame>
  );
}

interface RowFrameProps {
  notice: Notice;
  unread: boolean;
  faded: boolean;
  /** Follows the type and date. */
  children: ReactNode;
}

function RowFrame({ notice, unread, faded, children }: RowFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const largeText = useLargeText();
  const { local, when } = useFormat();
  const isCoupon = notice.type === 'coupon';
  return (
    <Touchable onPress={() => navigation.navigate('NoticeDetail', { id: notice.id })} style={styles.row}>
      {!largeText && (
        <IconDisc
          icon={isCoupon ? 'pricetag' : 'megaphone'}
          fill={isCoupon && !faded ? colors.accent : colors.outline}
        />
      )}
      <View style={styles.texts}>
        <Text bold={unread} color={faded ? 'textSecondary' : 'text'} numberOfLines={3} testID="notice-title">
          {local(notice.title, notice.titleEn)}
        </Text>
        <View style={styles.facts}>
          <Text size="small" color="textSecondary">
            {`${t(`notices.type.${notice.type}`)} · ${when(notice.publishAt, 'monthDay')}`}
          </Text>
          {children}
        </View>
      </View>
      {unread && (
        <View
          role="img"
          aria-label={t('notices.unread')}
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
