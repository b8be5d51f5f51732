import type { Proof } from '@city-guide/core/coupons';
import { distanceM } from '@city-guide/core/geo';
import type { Notice, Spot } from '@city-guide/core/wire';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, withdrawQuestion } from '@/stores/dialogStore';
import { useLocation } from '@/stores/locationStore';
import { redeem } from '@/stores/redemptionStore';
import { haptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';
import { useNoticeSpots } from './useCoupon';
import { useFormat } from './useFormat';

const SHOPS_ON_PROOF = 3;
/** Further than a large site's gate is from its pin. */
const FAR_M = 300;

function proofOf(notice: Notice, spots: Spot[]): Proof {
  const shops = spots.slice(0, SHOPS_ON_PROOF).map(({ name, nameEn }) => ({ ja: name, en: nameEn }));
  return {
    code: notice.couponCode,
    terms: notice.couponTerms,
    shops,
    moreShops: spots.length - shops.length,
  };
}

/** How far the user is from a shop, if clearly not at it. */
function distanceIfAway(shop: Spot): number | null {
  const { position } = useLocation.getState();
  if (!position || position.outdated) return null;
  const metres = distanceM(position, shop);
  return metres > FAR_M + (position.accuracyM ?? 0) ? metres : null;
}

/** The question is taken back if the coupon changes or leaves the screen, so that what is spent is what is seen. */
function useQuestion(notice: Notice, nearestShop: Spot | undefined): () => Promise<boolean> {
  const { t } = useTranslation();
  const { local, distance } = useFormat();
  const focused = useIsFocused();
  const asking = useRef<Promise<boolean> | null>(null);
  useEffect(() => () => void (asking.current && withdrawQuestion()), [notice, focused]);

  const cautionFor = (shop: Spot): string | undefined => {
    const metres = distanceIfAway(shop);
    if (metres === null) return undefined;
    return t('coupons.ask.far', { distance: distance(metres), shop: local(shop.name, shop.nameEn) });
  };
  return async () => {
    const answer = confirm({
      title: t('coupons.ask.title'),
      subject: local(notice.title, notice.titleEn),
      message: t(notice.oneTimeUse ? 'coupons.ask.once' : 'coupons.ask.reusable'),
      caution: notice.oneTimeUse && nearestShop ? cautionFor(nearestShop) : undefined,
      confirmLabel: t('coupons.ask.confirm'),
    });
    asking.current = answer;
    const confirmed = await answer;
    if (asking.current === answer) asking.current = null;
    return confirmed;
  };
}

/** Asks, stores the use, and only then opens its proof. */
export function useRedeem(notice: Notice): { start: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spots = useNoticeSpots(notice);
  const ask = useQuestion(notice, spots[0]);
  const [busy, setBusy] = useState(false);

  const showProof = (id: string | null): void => {
    if (!id) return showToast(t('coupons.notUsable'), { tone: 'error' });
    haptic('success');
    navigation.navigate('CouponProof', { id });
  };
  const showNotStored = (): void => showToast(t('coupons.notStored'), { tone: 'error' });
  const start = async (): Promise<void> => {
    if (!(await ask())) return;
    setBusy(true);
    await redeem(notice, proofOf(notice, spots)).then(showProof, showNotStored);
    setBusy(false);
  };
  return { start, busy };
}
