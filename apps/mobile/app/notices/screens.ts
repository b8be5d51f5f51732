import { CouponHistoryScreen } from './CouponHistoryScreen';
import { CouponProofScreen } from './CouponProofScreen';
import { NoticeDetailScreen } from './NoticeDetailScreen';

export const noticesScreens = {
  NoticeDetail: { screen: NoticeDetailScreen, linking: 'notices/:id' },
  CouponProof: { screen: CouponProofScreen, linking: 'coupons/proof/:id' },
  CouponHistory: { screen: CouponHistoryScreen, linking: 'coupons/history' },
};
