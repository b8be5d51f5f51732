import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mySpotNamed, spotNamed } from '../../test/spots';
import { createSearch, listPlaces, type Place, withRecentSearch } from '.';

const find = (places: Place[], query: string) =>
  listPlaces(places, [...places.keys()], createSearch(places).score(query)).map(({ name }) => name);

const TOWN = [
  spotNamed('ラーメン 一番', { category: 'shop', address: '本町1-2-3' }),
  spotNamed('東京駅', { nameKana: 'とうきょうえき' }),
  spotNamed('新橋', { nameKana: 'しんばし' }),
  spotNamed('本屋', { nameKana: 'ほんや', aliases: ['ブックス'] }),
  spotNamed('潮聞寺', { nameEn: 'Chōmon-ji Temple' }),
  spotNamed('石垣港', { nameEn: 'Ishigaki Port' }),
  spotNamed('さぬきのうどん', { category: 'shop', issuesFreeParking: true }),
  spotNamed('ＡＢＣビル', { descriptionEn: 'Restaurant (curry)', description: 'ラーメンはありません。' }),
  spotNamed('第一小学校', { category: 'shelter' }),
  spotNamed('駅前P', { category: 'parking' }),
  mySpotNamed('Bench', { memo: 'Good at sunset' }),
];

test.each(['ﾗｰﾒﾝ', 'らーめん', 'ラーメン', 'ramen', 'RA-MEN', 'raamen', 'らあめん', 'ｒａｍｅｎ'])(
  'fault 20: %s finds ラーメン',
  (query) => expect(find(TOWN, query)).toEqual(['ラーメン 一番']),
);

test.each([
  ['tokyo', '東京駅'],
  ['toukyou', '東京駅'],
  ['Tōkyō', '東京駅'],
  ['shimbashi', '新橋'],
  ['sinbasi', '新橋'],
  ['honya', '本屋'],
  ['ﾌﾞｯｸｽ', '本屋'],
  ['chomonji', '潮聞寺'],
  ['いしがき', '石垣港'],
  ['うどん', 'さぬきのうどん'],
  ['udon', 'さぬきのうどん'],
  ['abc', 'ＡＢＣビル'],
  ['curry', 'ＡＢＣビル'],
  ['ラーメン一番', 'ラーメン 一番'],
  ['本町１－２', 'ラーメン 一番'],
  ['避難所', '第一小学校'],
  ['hinan', '第一小学校'],
  ['Shelter', '第一小学校'],
  ['chushajo', '駅前P'],
  ['ticket', 'さぬきのうどん'],
  ['sunset', 'Bench'],
  ['shop　本町', 'ラーメン 一番'],
  ['port ishigaki', '石垣港'],
])('%s finds %s', (query, name) => expect(find(TOWN, query)).toEqual([name]));

test.each([
  ['ramen', 'ラーメン 一番'],
  ['toukyoueki', '東京駅'],
  ['shimbashi', '新橋'],
  ['bukkusu', '本屋'],
])('no keystroke of %s loses its match', (word, name) => {
  for (let length = 3; length <= word.length; length++)
    expect(find(TOWN, word.slice(0, length)), word.slice(0, length)).toContain(name);
});

test.each(['ビール', 'ramen port', '[', '\\', '.*x', '番東'])('%s finds nothing', (query) =>
  expect(find(TOWN, query)).toEqual([]),
);

test('a query with no words hides nothing', () => {
  expect(createSearch(TOWN).score(' 　\t\0')).toBeNull();
});

test('whole names rank first, then words in names, parts of words, and addresses; ties keep their order', () => {
  const places = [
    spotNamed('Bakery', { address: '1 Art Street' }),
    spotNamed('Department Store'),
    spotNamed('Modern Art Hall'),
    spotNamed('Smart Art School'),
    spotNamed('Art'),
  ];
  expect(find(places, 'art')).toEqual([
    'Art',
    'Modern Art Hall',
    'Smart Art School',
    'Department Store',
    'Bakery',
  ]);
});

describe('for any names', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'あうおきょラーメンｶｷ本町abnoZＱé12 '),
    minLength: 1,
    maxLength: 8,
  });
  const town = fc
    .uniqueArray(name, { minLength: 1, maxLength: 12 })
    .map((names) => names.map((each) => spotNamed(each)));

  test('any part of a name finds it', () =>
    fc.assert(
      fc.property(town, fc.nat(7), fc.nat(8), (places, from, length) => {
        const target = places.at(-1)!.name;
        expect(find(places, target.slice(from, from + length))).toContain(target);
      }),
      { seed: 1 },
    ));

  test('what was typed before never changes a result', () =>
    fc.assert(
      fc.property(town, fc.array(name, { maxLength: 8 }), (places, queries) => {
        const search = createSearch(places);
        for (const query of queries)
          for (let length = 1; length <= query.length; length++)
            expect(search.score(query.slice(0, length))).toEqual(
              createSearch(places).score(query.slice(0, length)),
            );
      }),
      { seed: 3 },
    ));

  test('a place matches or not whatever its neighbours are, and another word only narrows', () =>
    fc.assert(
      fc.property(town, name, fc.string({ unit: 'binary' }), (places, query, more) => {
        const found = find(places, query);
        expect([...found].sort()).toEqual(places.flatMap((place) => find([place], query)).sort());
        expect(found).toEqual(expect.arrayContaining(find(places, `${query} ${more}`)));
      }),
      { seed: 2 },
    ));
});

test('recent searches keep the newest spelling of the last eight', () => {
  expect(withRecentSearch(['城', 'らーめん'], ' ラーメン ')).toEqual(['ラーメン', '城']);
  expect(withRecentSearch(['城'], '  ')).toEqual(['城']);
  expect([...'abcdefghij'].reduce(withRecentSearch, [] as string[])).toEqual([...'jihgfedc']);
});
