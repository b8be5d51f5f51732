import { expect, it } from 'vitest';
import { mapText, pinName } from '.';

it('turns a name into characters that the map has glyphs for', () => {
  expect(mapText('ＣＡＦＥ ﾗｰﾒﾝ１丁目 🍜')).toBe('CAFE ラーメン1丁目');
  expect(mapText('𠮷田屋')).toBe('𠮷田屋');
});

it.each([
  ['中央ホテル（５階以上の通路）', '中央ホテル'],
  ['(株)みなと', '(株)みなと'],
  ['(仮称)', '(仮称)'],
  ['あ'.repeat(17), `${'あ'.repeat(16)}…`],
  ['a'.repeat(32), 'a'.repeat(32)],
])('shortens %s to %s beside a pin', (name, short) => {
  expect(pinName(name)).toBe(short);
});
