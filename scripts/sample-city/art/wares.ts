import { cycle, disc, faint, INK, placed, rect, repeat, shape, stroke } from './svg';

const { navy, red, gold, cream, wood, green, blue, pink } = INK;
const plate = (colour: string) => disc(200, 218, 128, colour, 28);
const steam = faint(
  0.8,
  repeat(3, (i) => stroke(`M${172 + i * 28} 100q-12 -13 0 -26t0 -26`, '#fff', 5)),
);

/** What the shops sell. `accent` colours the crockery or wrapping, so that two shops of a trade differ. */
export const WARES = {
  coffee: (accent) => [
    disc(200, 222, 100, cream, 18),
    stroke('M256 144c48 -6 44 52 -10 50', accent, 11),
    shape('M136 126H264q0 96 -64 96t-64 -96Z', accent),
    disc(200, 126, 64, cream, 14),
    disc(200, 128, 55, '#5b3a29', 9),
    steam,
  ],
  noodles: (accent) => [
    rect(165, 220, 70, 16, navy, 4),
    shape('M100 142H300q-8 84 -100 84t-100 -84Z', accent),
    disc(200, 142, 100, cream, 28),
    disc(200, 144, 90, '#dca55a', 21),
    rect(128, 104, 30, 40, navy, 2),
    repeat(4, (i) => stroke(`M${160 + i * 8} 156q8 -28 34 -22`, '#fbe3a1')),
    disc(244, 142, 21, cream, 12),
    disc(244, 142, 10, gold, 7),
    repeat(4, (i) => disc(146 + i * 9, 150 + (i % 2) * 5, 4, green)),
    stroke('M236 124l90 -50M246 128l86 -40', wood, 5),
    steam,
  ],
  sushi: (accent) => [
    rect(100, 210, 24, 26, wood),
    rect(276, 210, 24, 26, wood),
    rect(66, 194, 268, 22, '#d8b48c', 4),
    repeat(3, (i) =>
      placed(
        118 + i * 82,
        194,
        1,
        rect(-32, -34, 64, 34, cream, 15),
        stroke('M-28 -34Q0 -54 28 -34', cycle(i, red, gold, '#f08e66'), 21),
        i === 1
          ? rect(-7, -56, 14, 56, navy)
          : faint(0.5, stroke('M-12 -50l-6 14M4 -52l-6 16M18 -48l-6 14', cream, 2)),
      ),
    ),
    disc(80, 192, 9, accent, 6),
  ],
  fish: (accent) => [
    plate(cream),
    shape('M120 212q80 -44 176 4q-90 30 -176 -4Z', green),
    shape('M270 176l52 -38q-12 38 0 72ZM160 140l56 -26l16 36Z', navy),
    shape('M82 178Q170 92 282 176Q170 246 82 178Z', accent),
    faint(0.45, shape('M82 178H282Q170 246 82 178Z', cream)),
    disc(116, 168, 7, cream),
    disc(116, 168, 3, navy),
    stroke('M140 154q14 22 0 44', cream),
  ],
  dango: (accent) => [
    plate(accent),
    repeat(2, (i) =>
      placed(
        i * 56 - 28,
        i * 22,
        1,
        stroke('M120 206L272 96', wood, 5),
        repeat(3, (j) => disc(172 + j * 36, 168 - j * 26, 24, cycle(j, green, cream, pink))),
      ),
    ),
  ],
  bread: (accent) => [
    stroke('M220 190L282 84', '#d2934d', 40),
    stroke('M256 106l20 4M242 130l20 4', cream, 4),
    disc(168, 168, 64, '#b9773d', 48),
    repeat(3, (i) => stroke(`M${138 + i * 26} 152l14 -18`, cream, 5)),
    shape('M90 172H310l-22 64H112Z', wood),
    shape('M130 170H270l-70 48Z', accent),
  ],
  books: (accent) => [
    repeat(6, (i) => [
      rect(
        92 + i * 36,
        96 + ((i * 17) % 40),
        33,
        134 - ((i * 17) % 40),
        cycle(i, accent, cream, navy, gold, green),
        3,
      ),
      faint(0.6, rect(99 + i * 36, 146, 19, 34, cycle(i, cream, wood, cream, cream, cream), 2)),
    ]),
    rect(76, 228, 248, 9, wood, 3),
  ],
  sake: (accent) => [
    repeat(2, (i) =>
      placed(
        140 + i * 74,
        234,
        1 - i * 0.16,
        shape('M-28 0v-96q0 -22 18 -42v-36h20v36q18 20 18 42V0Z', cycle(i, accent, green)),
        rect(-12, -182, 24, 14, gold, 3),
        rect(-20, -84, 40, 62, cream, 2),
        disc(0, -53, 12, navy),
      ),
    ),
    shape('M256 200h52l-10 34h-32Z', cream),
    disc(282, 200, 26, blue, 6),
  ],
  flowers: (accent) => [
    repeat(5, (i) => [
      stroke(`M200 190Q${170 + i * 15} 140 ${124 + i * 38} ${78 + (i - 2) ** 2 * 11}`, green, 4),
      placed(
        124 + i * 38,
        78 + (i - 2) ** 2 * 11,
        1,
        repeat(5, (j) =>
          disc(13 * Math.sin(j * 1.257), 13 * Math.cos(j * 1.257), 10, cycle(i, cream, red, pink)),
        ),
        disc(0, 0, 7, gold),
      ),
    ]),
    shape('M178 160h44q34 50 10 76h-64q-24 -26 10 -76Z', accent),
  ],
  tea: (accent) => [
    stroke('M126 146C120 70 220 70 214 146', wood, 7),
    stroke('M120 196Q92 190 84 154', accent, 15),
    disc(170, 184, 64, accent, 52),
    disc(170, 138, 34, navy, 8),
    disc(170, 127, 7, navy),
    shape('M256 184h60q0 52 -30 52t-30 -52Z', cream),
    disc(286, 185, 27, green, 6),
    placed(86, 70, 1, steam),
  ],
  clothes: (accent) => [
    stroke('M60 62H340', wood, 6),
    stroke('M200 62v22l-44 14h88l-44 -14', navy),
    shape('M172 90q28 24 56 0l42 16l28 50l-32 16l-16 -24v90H150v-90l-16 24l-32 -16l28 -50Z', accent),
    repeat(4, (i) => rect(150, 150 + i * 22, 100, 7, cream)),
  ],
} satisfies Record<string, (accent: string) => string[]>;

const SETTINGS = [
  { wall: '#f6dfc0', table: '#e3bf94', accent: blue },
  { wall: '#cfe3df', table: '#a9c7c0', accent: red },
  { wall: '#f3d6d0', table: '#dfb2a8', accent: navy },
  { wall: '#d5deec', table: '#b1c0d8', accent: red },
];

export function stillLife(draw: (accent: string) => string[], setting: number): string[] {
  const { wall, table, accent } = SETTINGS[setting % SETTINGS.length]!;
  return [
    rect(0, 0, 400, 300, wall),
    faint(0.3, disc(200, 150, 122, '#fff')),
    rect(0, 206, 400, 94, table),
    faint(0.12, disc(200, 236, 124, navy, 12)),
    ...draw(accent),
  ];
}
