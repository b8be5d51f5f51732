import { defineTexts } from './defineTexts';

export const map = defineTexts(
  {
    label: '地図',
    failed: '地図を表示できません',
    noToken: 'このアプリには地図が設定されていません',
    stillWorks: '一覧・詳細・道案内はそのまま使えます。',
    reload: '地図を再読み込み',
  },
  {
    label: 'Map',
    failed: 'The map could not be shown',
    noToken: 'This build of the app has no map',
    stillWorks: 'Lists, details and directions still work.',
    reload: 'Reload the map',
  },
);
