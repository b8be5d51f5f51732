import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StandingTag } from '@/components/coupons/StandingTag';
import { IconDisc } from '@/components/IconDisc';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { NoticeEntry } from '@/hooks/useNotices';
import { useColors } from '@/hooks/useTheme';

export function NoticeRow({ notice, unread, expired }: NoticeEntry): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { local, when } = useFormat();
  const isCoupon = notice.type === 'coupon';
  return (
    <Touchable onPress={() => navigation.navigate('NoticeDetail', { id: notice.id })} style={styles.row}>
      <IconDisc
        icon={isCoupon ? 'pricetag' : 'megaphone'}
        fill={isCoupon && !expired ? colors.accent : colors.outline}
      />
      <View style={styles.texts}>
        <Text
          bold={unread}
          color={expired ? 'textSecondary' : 'text'}
          numberOfLines={3}
          testID="notice-title"
        >
          {local(notice.title, notice.titleEn)}
        </Text>
        <View style={styles.facts}>
          <Text size="small" color="textSecondary">
            {`${t(`notices.type.${notice.type}`)} · ${when(notice.publishAt, 'day')}`}
          </Text>
          {isCoupon ? <StandingTag notice={notice} /> : expired && <Tag label={t('notices.ended')} />}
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
