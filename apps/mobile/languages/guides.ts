import { defineTexts } from './defineTexts';

export const guides = defineTexts(
  {
    transport: {
      title: '交通案内',
      mode: { bike_rental: 'レンタサイクル', loop_bus: '周遊バス', brt: 'BRT（バス高速輸送）' },
      stops: { bike_rental: 'ポート', loop_bus: 'バス停', brt: '停留所' },
      howTo: '利用方法',
      fares: '料金',
      none: '交通案内はまだありません',
      noneHint: '公開されると、ここに表示されます。',
      gone: 'この案内は掲載されていません',
      seeAll: '交通案内の一覧へ',
    },
    trial: {
      running: '実施中',
      upcoming: '実施予定',
      period: '{{from}}〜{{to}}',
      zones: 'ゾーン',
      none: '現在、実施中の社会実験はありません',
      noneHint: '次回が決まると、ここに表示されます。',
    },
  },
  {
    transport: {
      title: 'Transport',
      mode: { bike_rental: 'Bicycle rental', loop_bus: 'Loop bus', brt: 'Rapid transit' },
      stops: { bike_rental: 'Ports', loop_bus: 'Stops', brt: 'Stops' },
      howTo: 'How to use',
      fares: 'Fares',
      none: 'No transport guides yet',
      noneHint: 'They will appear here once the city publishes them.',
      gone: 'This guide is not available',
      seeAll: 'See all transport guides',
    },
    trial: {
      running: 'Running now',
      upcoming: 'Coming up',
      period: '{{from}} – {{to}}',
      zones: 'Zones',
      none: 'No trial is running now',
      noneHint: 'The next one will appear here once it is announced.',
    },
  },
);
