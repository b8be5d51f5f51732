import { defineTexts } from './defineTexts';

export const notices = defineTexts(
  {
    type: { coupon: 'クーポン', news: 'ニュース' },
    filter: { all: 'すべて', coupon: 'クーポン', news: 'ニュース' },
    empty: {
      all: 'お知らせはまだありません',
      coupon: 'クーポンはまだありません',
      news: 'ニュースはまだありません',
    },
    emptyHint: '新しく届くと、ここに表示されます。',
    unread: '未読',
    markAllRead: 'すべて既読にする',
    latest: '新着のお知らせ',
    seeAll: 'すべて見る',
    toList: 'お知らせ一覧へ',
    ended: '終了',
    hasEnded: 'このお知らせは終了しました',
    places: '関連スポット',
    morePlaces: 'さらに表示（残り{{more}}件）',
    missing: {
      title: 'お知らせが見つかりません',
      hint: '掲載が終了したか、リンクが正しくない可能性があります。',
      offline: 'このお知らせはまだ端末にありません。接続してから、もう一度お試しください。',
    },
  },
  {
    type: { coupon: 'Coupon', news: 'News' },
    filter: { all: 'All', coupon: 'Coupons', news: 'News' },
    empty: { all: 'No notices yet', coupon: 'No coupons yet', news: 'No news yet' },
    emptyHint: 'New ones appear here as they are published.',
    unread: 'Unread',
    markAllRead: 'Mark all read',
    latest: 'Latest notices',
    seeAll: 'See all',
    toList: 'See all notices',
    ended: 'Ended',
    hasEnded: 'This notice has ended',
    places: 'Related spots',
    morePlaces: 'Show more ({{more}} left)',
    missing: {
      title: 'This notice was not found',
      hint: 'It may have been withdrawn, or the link may be wrong.',
      offline: 'This notice is not on this device yet. Connect and try again.',
    },
  },
);
