import { describe, expect, it } from 'vitest';
import { lines, read } from './files';

describe('hazard marks', () => {
  const withMark = (mark: string) =>
    read(lines('名称,緯度,経度,災害種別_津波', `北小学校,33.5,138,${mark}`), 'shelter');

  it.each(['1', '１', '○', '〇', '◯', '◎', 'TRUE'])('%s is designated', async (mark) => {
    expect((await withMark(mark)).spots[0]?.hazards).toEqual([{ kind: 'tsunami' }]);
  });

  it.each([
    ['2階以上', '2階以上'],
    ['３階以上', '3階以上'],
    ['全階可', '全階可'],
    ['○（2階以上）', '2階以上'],
  ])('%s is designated with a note', async (mark, note) => {
    expect((await withMark(mark)).spots[0]?.hazards).toEqual([{ kind: 'tsunami', note }]);
  });

  it.each(['×', '－', '-', '―', '0', ''])('"%s" is not designated', async (mark) => {
    expect((await withMark(mark)).spots[0]?.hazards).toEqual([]);
  });

  it.each(['△', '2', '要確認', '1階不可', '2階以上不可', '○※', '○(体育館を除く)'])(
    '%s is shown and never guessed',
    async (mark) => {
      const { spots, skipped } = await withMark(mark);
      expect(spots).toEqual([]);
      expect(skipped).toMatchObject([
        { row: 2, reason: expect.stringContaining(`"${mark}" under "災害種別_津波"`) },
      ]);
    },
  );

  it('are unknown, with a note, when the file has no such column', async () => {
    const { spots, notes } = await read(lines('名称,緯度,経度', '北小学校,33.5,138'), 'shelter');
    expect(spots[0]).not.toHaveProperty('hazards');
    expect(notes).toEqual([expect.stringContaining('unknown')]);
  });

  it('names the hazards that have no recognised column', async () => {
    const { notes, unusedHeadings } = await read(
      lines('name,lat,lng,tsunami,flood_L2', 'A,33.5,138,1,1'),
      'shelter',
    );
    expect(notes).toEqual([expect.stringContaining('flood, landslide')]);
    expect(unusedHeadings).toEqual(['flood_L2']);
  });

  it.each([
    [
      'two rows of headings',
      lines('名称,緯度,経度,災害種別,', ',,,洪水,がけ崩れ、土石流及び地滑り', '北小学校,33.5,138,○,○'),
    ],
    [
      'one column of names',
      lines('名称,緯度,経度,災害種別', '北小学校,33.5,138,崖崩れ、土石流及び地滑り;洪水'),
    ],
    ["GSI's tiles", lines('name,lat,lng,disaster1,disaster2,disaster3', '北小学校,33.5,138,1,1,')],
  ])('are read from %s', async (_, file) => {
    expect((await read(file, 'shelter')).spots).toMatchObject([
      { hazards: [{ kind: 'flood' }, { kind: 'landslide' }] },
    ]);
  });
});

describe('event dates', () => {
  const event = (cells: string) =>
    read(lines('イベント名,緯度,経度,開始日,終了日,開始時間,終了時間', `朝市,33.5,138,${cells}`), 'event');

  it.each([
    '2030-04-25',
    '2030/4/25',
    '２０３０年４月２５日（木）',
    '令和12年4月25日',
    'R12.4.25',
    '20300425',
    '47598',
    '25/04/2030',
    '4/25/2030',
    '25 April 2030',
    '"Apr 25, 2030"',
    '2030-04-25 00:00:00',
  ])('%s', async (date) => {
    expect((await event(`${date},${date}`)).spots).toMatchObject([
      { eventStart: '2030-04-25T00:00:00+09:00', eventEnd: '2030-04-25T23:59:59+09:00' },
    ]);
  });

  it.each([
    ['2030-04-25,,9:30,', '04-25T09:30', undefined],
    ['2030-04-25,,午後1時半,4:00 PM', '04-25T13:30', '04-25T16:00'],
    ['2030-04-25,,22:00,2:00', '04-25T22:00', '04-26T02:00'],
    ['2030-04-25T01:00:00Z,2030/4/26 17:00,,', '04-25T10:00', '04-26T17:00'],
  ])('%s', async (cells, start, end) => {
    const [spot] = (await event(cells)).spots;
    expect([spot?.eventStart, spot?.eventEnd]).toEqual([start, end].map((at) => at && `2030-${at}:00+09:00`));
  });

  it.each(['3/4/2030', '2030-02-30', '4月25日', '未定'])('%s is not guessed', async (date) => {
    expect((await event(date)).skipped).toMatchObject([
      { reason: expect.stringContaining(`"${date}" under "開始日"`) },
    ]);
  });

  it('must be in order', async () => {
    expect((await event('2030-04-25,2030-04-20')).skipped).toMatchObject([
      { reason: 'The event ends before it starts.' },
    ]);
  });
});

it('gathers a spot from the national layout', async () => {
  const { spots, warnings } = await read(
    lines(
      'ID,名称,名称_カナ,名称_英語,所在地_都道府県,所在地_市区町村,所在地_町字,所在地_番地以下,建物名等(方書),緯度,経度,利用可能曜日,開始時間,終了時間,説明,料金(基本),連絡先電話番号,画像,収容台数',
      '1,港駐車場,ﾐﾅﾄﾁｭｳｼｬｼﾞｮｳ,Harbour,海県,空町,本町,1-2,港ビル,33.5,138,月火水,09:00,17時,屋根付き,100円,０００-１１１-２２２２,https://example.org/a.jpg,"1,200台"',
      '2,駅前,,,,,,,,33.51,138,,,,,,,ATTACH/b.jpg,多数',
    ),
    'parking',
  );
  expect(spots).toMatchObject([
    {
      nameKana: 'ミナトチュウシャジョウ',
      nameEn: 'Harbour',
      address: '海県空町本町1-2 港ビル',
      hours: '月火水 9:00〜17:00',
      description: '屋根付き\n\n料金：100円',
      phone: '000-111-2222',
      photos: ['https://example.org/a.jpg'],
      parkingCapacity: 1200,
    },
    { name: '駅前', photos: [] },
  ]);
  expect(warnings).toMatchObject([{ row: 3, reason: expect.stringContaining('"多数"') }]);
});
