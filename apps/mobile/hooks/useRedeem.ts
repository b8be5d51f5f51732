import type { Notice } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/dialogStore';
import { redeem } from '@/stores/redemptionStore';
import { haptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';
import { useNoticeSpots } from './useCoupon';

const SHOPS_ON_PROOF = 3;

/** Asks, stores the use, and only then opens its proof. */
export function useRedeem(notice: Notice): { start: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spots = useNoticeSpots(notice);
  const [busy, setBusy] = useState(false);

  const showProof = (id: string | null): void => {
    if (!id) return showToast(t('coupons.notUsable'), { tone: 'error' });
    haptic('success');
    navigation.navigate('CouponProof', { id });
  };
  const start = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('coupons.ask.title'),
      message: t(notice.oneTimeUse ? 'coupons.ask.once' : 'coupons.ask.reusable'),
      confirmLabel: t('coupons.ask.confirm'),
    });
    if (!confirmed) return;
    const shops = spots.slice(0, SHOPS_ON_PROOF).map(({ name, nameEn }) => ({ ja: name, en: nameEn }));
    setBusy(true);
    await redeem(notice, { code: notice.couponCode, shops, moreShops: spots.length - shops.length }).then(
      showProof,
      () => showToast(t('coupons.notStored'), { tone: 'error' }),
    );
    setBusy(false);
  };
  return { start, busy };
}
