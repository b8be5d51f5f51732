import { defineTexts } from './defineTexts';

export const settings = defineTexts(
  {
    push: {
      label: 'お知らせの通知',
      detail: '新着のクーポンとニュース',
      blocked: '端末の設定で通知がオフになっています。',
      coupon: '新しいクーポン',
      news: '新しいお知らせ',
      open: '開く',
    },
    reminder: { label: '終了前に通知する', at: '{{time}} に通知', title: 'クーポンは {{time}} まで' },
    language: '言語 / Language',
    theme: 'テーマ',
    choices: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク', ja: '日本語', en: 'English' },
    cache: {
      label: 'キャッシュを削除',
      title: 'キャッシュを削除しますか？',
      message:
        '保存されたスポット、お知らせ、検索したルート、写真を削除して、取得し直します。お気に入り、マイスポット、マイルート、クーポンの利用履歴、避難場所は残ります。',
      offline: '現在オフラインです。再接続するまで、避難場所以外のスポットやクーポンは表示できません。',
      confirm: '削除する',
      done: 'キャッシュを削除しました',
      failed: 'キャッシュを削除できませんでした。もう一度お試しください。',
    },
    version: 'バージョン',
    credits: 'データの出典',
    sample: '架空のまちのサンプルデータです。',
  },
  {
    push: {
      label: 'Notifications',
      detail: 'For new coupons and news',
      blocked: 'Notifications are turned off in the settings of this device.',
      coupon: 'New coupon',
      news: 'New notice',
      open: 'Open',
    },
    reminder: { label: 'Remind me before it ends', at: 'On {{time}}', title: 'Coupon ends {{time}}' },
    language: 'Language',
    theme: 'Theme',
    choices: { system: 'Same as device', light: 'Light', dark: 'Dark', ja: '日本語', en: 'English' },
    cache: {
      label: 'Clear cache',
      title: 'Clear the cache?',
      message:
        'Downloaded spots, notices, directions and photos are removed and fetched again. Your favorites, your own spots and routes, your coupon history and the shelters stay.',
      offline: 'You are offline. Coupons and other spots will be missing until you reconnect.',
      confirm: 'Clear',
      done: 'Cache cleared',
      failed: 'The cache could not be cleared. Try again.',
    },
    version: 'Version',
    credits: 'Data credits',
    sample: 'Sample data for an invented town.',
  },
);
