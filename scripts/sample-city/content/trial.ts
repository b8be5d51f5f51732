import type { TrialProgram } from '@city-guide/core/wire';
import { bank } from '../map/land';
import { nearest, type Point } from '../plane';
import { type Place, spot } from './place';

const onBank = (side: 1 | -1, near: Point) => nearest(near, bank(side, 12), (at) => at);

const ZONES: Place[] = [
  {
    id: 'zone-cafe',
    at: onBank(-1, [200, -70]),
    names: ['かわべテラス（飲食ゾーン）', 'かわべてらす', 'Riverside Terrace (food and drink)'],
    about: [
      '日替わりのキッチンカーと、川を眺めるテーブル席があります。持ち込みもできます。',
      'Food trucks that change daily, and tables facing the river. You may bring your own food.',
    ],
    hours: '10:00〜20:00',
    photos: ['stalls-dusk'],
  },
  {
    id: 'zone-picnic',
    at: onBank(1, [280, -290]),
    names: ['しばふ広場（ピクニックゾーン）', 'しばふひろば', 'The Lawn (picnics)'],
    about: [
      'シートや小型テントを広げて過ごせる芝生です。バーベキューは指定の区画でどうぞ。',
      'Grass for picnic sheets and small tents, with marked pitches for barbecues.',
    ],
    hours: '9:00〜18:00',
    photos: ['camphor-spring'],
  },
  {
    id: 'zone-stage',
    at: onBank(-1, [270, -560]),
    names: ['みずべステージ（イベントゾーン）', 'みずべすてーじ', 'Waterside Stage (events)'],
    about: [
      '演奏やヨガ教室などに使える木のデッキです。予約のない時間は自由に休憩できます。',
      'A wooden deck for music or yoga classes, open to all when it is not booked.',
    ],
    hours: '9:00〜20:00',
    photos: ['bridge-dusk'],
  },
];
export const TRIAL_ZONES = ZONES.map((place) => spot('trial_zone', place));

export const TRIAL_PROGRAMS: TrialProgram[] = [
  {
    id: 'trial-riverside',
    title: '月見川 かわべ活用社会実験',
    titleEn: 'Tsukimi Riverside Trial',
    body: `月見川の堤防を、食事や遊び、催しの場として試験的に開放しています。どなたでも無料で利用できます。

## 利用のルール

- 利用は各ゾーンの開放時間内にお願いします
- 火は**しばふ広場の指定区画**でのみ使えます。直火は禁止です
- 音の出る催しは19時までです
- ごみはお持ち帰りください
- 遊歩道はふさがないでください

## 雨の日は

大雨・洪水注意報が出たときや、サイレンが鳴ったときは、**すぐに川から離れてください**。`,
    bodyEn: `The Tsukimi embankment is open, on trial, as a place to eat, play and hold events. It is free to everyone.

## Rules of use

- Keep to each zone's opening hours
- Fires are allowed only at **the marked pitches on the Lawn**, and never on the ground
- Amplified sound ends at 19:00
- Take your rubbish home
- Keep the path clear

## When it rains

If a heavy rain or flood advisory is issued, or the siren sounds, **leave the river at once**.`,
    zoneSpotIds: ZONES.map(({ id }) => id),
    startDate: 'today-20',
    endDate: 'today+100',
  },
];
