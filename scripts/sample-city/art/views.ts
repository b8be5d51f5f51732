import { boat, car, hills, type Light, person, roof, sea, sky, tree } from './scenery';
import { cycle, disc, faint, INK, placed, rect, repeat, shape, stroke } from './svg';

const { navy, red, gold, cream, wood, green, blue, stone } = INK;
const street = (light: Light) => hills(light) + rect(0, 230, 400, 70, light.road);
const mound = (light: Light) => hills(light) + shape('M0 250Q200 190 400 250V300H0Z', light.land);
const strollers = person(96, 278, red) + person(112, 280, blue) + person(290, 272, gold);
const lanterns = (y: number) =>
  stroke(`M0 ${y}H400`, navy, 1) + repeat(10, (i) => disc(20 + i * 40, y + 9, 7, cycle(i, red, gold), 9));
const parkingSign = placed(
  322,
  78,
  1,
  rect(22, 40, 6, 120, stone),
  rect(0, 0, 50, 50, blue, 8),
  stroke('M18 39V12h9a8 8 0 0 1 0 17h-9', cream, 6),
);
const burst = (x: number, y: number, scale: number, colour: string) =>
  placed(
    x,
    y,
    scale,
    repeat(
      20,
      (i) =>
        `<g transform="rotate(${i * 18})">${stroke('M0 10v8M0 26v18', colour, 2)}${disc(0, 52, 2, cream)}</g>`,
    ),
  );
const arch = (y: number) => [
  stroke(`M60 ${y}Q200 ${y - 90} 340 ${y}`, red, 10),
  stroke(`M60 ${y - 22}Q200 ${y - 112} 340 ${y - 22}`, red, 4),
  repeat(9, (i) => stroke(`M${60 + i * 35} ${y - 180 * (i / 8) * (1 - i / 8)}v-26`, red, 4)),
];

/** Outdoor scenes, each of which can be drawn in any light. */
export const VIEWS = {
  castle: (light) => [
    mound(light),
    shape('M108 244Q128 222 132 192H268Q272 222 292 244Z', stone),
    faint(
      0.25,
      stroke('M132 208h136M124 226h152M165 194v14M230 194v14M195 208v18M150 226v16M245 226v16', navy, 1.5),
    ),
    repeat(3, (i) => [
      rect(140 + i * 14, 156 - i * 40, 120 - i * 28, 37, light.wall),
      repeat(5 - i, (j) => rect(157 + i * 10 + j * 20, 167 - i * 40, 6, 10, light.lamp)),
    ]),
    repeat(3, (i) => roof(200, 158 - i * 40, 62 - i * 14, 16 + i * 4)),
    shape('M178 156l22 -20l22 20Z', light.wall),
    stroke('M174 157l26 -23l26 23', navy, 4),
    stroke('M181 54v-6M219 54v-6', gold, 4),
    tree(52, 272, 1.5, light),
    tree(108, 286, 1, light),
    tree(340, 280, 1.6, light),
  ],
  shrine: (light) => [
    mound(light),
    tree(50, 250, 2.3, light),
    tree(352, 250, 2.4, light),
    shape('M160 216h80l50 84H110Z', light.road),
    faint(
      0.3,
      repeat(6, (i) => stroke(`M${154 - i * 8} ${228 + i * 13}h${92 + i * 16}`, navy, 1.5)),
    ),
    rect(170, 182, 60, 35, wood),
    rect(191, 192, 18, 25, light.lamp),
    roof(200, 184, 36, 22),
    stroke('M146 104l-6 130M254 104l6 130', red, 13),
    rect(120, 126, 160, 10, red),
    rect(194, 100, 12, 28, red),
    stroke('M112 96Q200 110 288 96', red, 11),
    stroke('M104 86Q200 102 296 86', navy, 8),
  ],
  lighthouse: (light) => [
    sky(light),
    sea(light, 170),
    shape('M0 190Q130 180 232 208l22 40l36 52H0Z', stone),
    shape('M0 186Q130 172 234 206Q150 250 0 246Z', light.land),
    faint(0.3, shape('M150 72L400 36V104Z', light.sun)),
    shape('M128 204l9 -116h26l9 116Z', light.wall),
    rect(139, 64, 22, 22, gold),
    rect(129, 84, 42, 6, navy, 2),
    shape('M134 65Q150 40 166 65Z', red),
    rect(145, 184, 10, 20, navy, 4),
    rect(147, 122, 6, 12, light.lamp, 3),
    tree(50, 212, 0.9, light),
    boat(335, 225, 0.7),
  ],
  garden: (light) => [
    hills(light),
    rect(0, 180, 400, 120, light.land),
    disc(215, 250, 170, light.sea, 40),
    rect(80, 150, 104, 46, light.wall),
    repeat(4, (i) => rect(90 + i * 22, 162, 18, 34, light.lamp)),
    roof(132, 152, 58, 30),
    tree(30, 220, 1.5, light),
    tree(270, 198, 1.7, light),
    tree(365, 225, 1.3, light),
    placed(
      310,
      232,
      1,
      rect(-4, -20, 8, 22, stone),
      rect(-9, -33, 18, 14, gold),
      shape('M-18 -32l18 -13l18 13Z', stone),
    ),
    repeat(4, (i) => disc(110 + i * 26, 228 + i * 12, 13, stone, 5)),
    disc(250, 256, 11, red, 4),
    disc(278, 268, 10, cream, 4),
  ],
  camphor: (light) => [
    mound(light),
    faint(0.15, disc(200, 250, 100, navy, 10)),
    tree(162, 200, 1.8, light),
    tree(240, 200, 1.8, light),
    tree(200, 250, 3, light),
    strollers,
  ],
  street: (light) => [
    street(light),
    repeat(4, (i) =>
      placed(
        4 + i * 99,
        0,
        1,
        rect(0, 112 + (i % 2) * 14, 95, 122 - (i % 2) * 14, cycle(i, light.wall, '#d8b48c')),
        roof(47, 116 + (i % 2) * 14, 36, 18),
        repeat(3, (j) => rect(16 + j * 23, 140, 17, 18, light.lamp)),
        rect(10, 184, 75, 50, wood),
        rect(-1, 172, 97, 8, navy),
        repeat(4, (j) => rect(12 + j * 18, 181, 17, 24, cycle(i, blue, red, green, gold))),
      ),
    ),
    lanterns(70),
    strollers,
  ],
  storehouses: (light) => [
    street(light),
    repeat(3, (i) =>
      placed(
        22 + i * 124,
        0,
        1,
        shape('M0 236V130l54 -34l54 34V236Z', light.wall),
        stroke('M-5 133l59 -38l59 38', navy, 9),
        rect(43, 132, 22, 24, light.lamp, 2),
        rect(0, 196, 108, 40, navy),
        repeat(6, (j) =>
          stroke(`M${j * 18} 197l18 19l-18 19M${j * 18 + 18} 197l-18 19l18 19`, light.wall, 2),
        ),
      ),
    ),
    strollers,
  ],
  beach: (light) => [
    sky(light),
    disc(110, 162, 52, light.leaf, 24),
    disc(185, 162, 18, light.leaf, 12),
    sea(light, 160),
    shape('M0 226Q190 206 400 262V300H0Z', cream),
    shape('M0 234Q190 214 400 272V300H0Z', light.road),
    boat(290, 190, 0.7),
    stroke('M110 274V208', wood),
    shape('M62 216Q110 160 158 216Z', red),
    shape('M94 216Q110 160 126 216Z', cream),
    person(190, 276, blue),
  ],
  harbour: (light) => [
    hills(light),
    repeat(12, (i) => rect(i * 35, 168 + (i % 3) * 6, 24, 30, light.wall)),
    sea(light, 194),
    rect(170, 140, 22, 30, red),
    rect(130, 162, 110, 26, cream, 4),
    rect(100, 184, 170, 30, cream, 4),
    shape('M72 210H312l-32 36H86Z', navy),
    repeat(8, (i) => disc(118 + i * 19, 198, 4, blue)),
    rect(140, 169, 90, 8, blue, 3),
    boat(350, 262, 0.9),
    stroke('M90 90q8 -8 14 0q6 -8 14 0M150 66q6 -6 11 0q5 -6 11 0', '#fff', 2),
  ],
  bridge: (light) => [
    hills(light),
    sea(light, 200),
    shape('M0 190H110Q70 250 20 300H0ZM400 190H290Q330 250 380 300H400Z', light.land),
    person(200, 162, blue),
    ...arch(212),
    tree(26, 215, 1.7, light),
    tree(378, 215, 1.6, light),
  ],
  pagoda: (light) => [
    mound(light),
    stroke('M200 70V26', gold, 4),
    repeat(5, (i) => [
      rect(168 + i * 3, 206 - i * 32, 64 - i * 6, 30, red),
      rect(194, 214 - i * 32, 12, 13, light.wall),
    ]),
    repeat(5, (i) => roof(200, 208 - i * 32, 44 - i * 4, 13)),
    rect(154, 234, 92, 9, stone),
    tree(80, 266, 1.7, light),
    tree(326, 270, 1.5, light),
  ],
  stalls: (light) => [
    street(light),
    tree(136, 200, 1.7, light),
    tree(268, 200, 1.5, light),
    lanterns(62),
    repeat(3, (i) =>
      placed(
        20 + i * 126,
        0,
        1,
        stroke('M6 160v80M102 160v80', wood, 4),
        person(54, 220, cream),
        repeat(6, (j) => rect(j * 18, 140, 18, 32, cycle(j, cycle(i, red, blue, gold), cream), 6)),
        repeat(5, (j) => disc(20 + j * 17, 208, 7, cycle(i + j, gold, red, green))),
        rect(2, 210, 104, 32, wood, 2),
      ),
    ),
    strollers,
  ],
  fireworks: (light) => [
    sky(light),
    sea(light, 228),
    burst(190, 105, 1.5, gold),
    burst(76, 146, 0.85, INK.pink),
    burst(312, 150, 0.9, '#8fd3dc'),
    repeat(13, (i) => [
      rect(i * 32, 208 + (i % 3) * 5, 28, 22 - (i % 3) * 5, navy),
      rect(i * 32 + 10, 221, 5, 4, gold),
    ]),
    boat(110, 268, 0.7),
  ],
  parking: (light) => [
    hills(light),
    tree(60, 200, 1.6, light),
    tree(190, 200, 1.3, light),
    rect(0, 196, 400, 104, '#8d949c'),
    repeat(5, (i) => stroke(`M${44 + i * 78} 216l${(i - 2) * 12} 66`, cream)),
    parkingSign,
    car(76, 256, red),
    car(158, 256, gold),
    car(322, 264, green),
  ],
  garage: (light) => [
    street(light),
    rect(40, 76, 260, 164, light.wall, 4),
    repeat(3, (i) => [
      rect(52, 90 + i * 50, 236, 38, '#66727f'),
      repeat(3, (j) =>
        placed(92 + j * 76, 126 + i * 50, 0.7, car(0, 0, cycle(i + j * 2, red, gold, green, cream, blue))),
      ),
    ]),
    parkingSign,
  ],
} satisfies Record<string, (light: Light) => string[]>;
