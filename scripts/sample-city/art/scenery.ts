import { disc, faint, INK, placed, rect, repeat, shape, stroke } from './svg';

const DAY = {
  sky: '#a9d6e8',
  haze: '#eef6ee',
  sun: '#fff8dc',
  far: '#9cc3b4',
  land: '#86b47c',
  leaf: '#54895f',
  sea: '#5ba3bf',
  wall: INK.cream,
  road: '#dccfb8',
  lamp: INK.navy,
};
export type Light = typeof DAY;

export const LIGHTS = {
  day: DAY,
  spring: { ...DAY, sky: '#c9e2ee', haze: '#fdeeee', land: '#a5c787', leaf: INK.pink },
  dusk: {
    sky: '#d98a8c',
    haze: '#fcd99a',
    sun: '#fff1c9',
    far: '#b57f88',
    land: '#6f7561',
    leaf: '#4c5a52',
    sea: '#7a7fa3',
    wall: '#fbe2c4',
    road: '#b99583',
    lamp: INK.gold,
  },
  night: {
    sky: '#18233f',
    haze: '#44558a',
    sun: '#fdf3c8',
    far: '#2f3e66',
    land: '#2c4a50',
    leaf: '#3f6f66',
    sea: '#22375c',
    wall: '#c9c8d2',
    road: '#565672',
    lamp: INK.gold,
  },
} satisfies Record<string, Light>;

const cloud = (x: number, y: number, scale: number) =>
  placed(x, y, scale, rect(0, 0, 70, 14, '#fff', 7), rect(16, -10, 36, 20, '#fff', 10));

export function sky(light: Light): string {
  const overhead =
    light === LIGHTS.night
      ? repeat(26, (i) => disc((i * 97) % 400, (i * i * 13) % 140, 0.9, light.sun))
      : faint(0.65, cloud(26, 52, 1) + cloud(332, 92, 0.7));
  return [
    `<linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${light.sky}"/><stop offset="1" stop-color="${light.haze}"/></linearGradient>`,
    rect(0, 0, 400, 300, 'url(#sky)'),
    light === LIGHTS.dusk ? disc(315, 140, 32, light.sun) : disc(325, 52, 19, light.sun),
    overhead,
  ].join('');
}

export const hills = (light: Light): string =>
  sky(light) + shape('M0 170Q60 115 130 160T270 165T400 160V300H0Z', light.far);
export const sea = (light: Light, top: number): string =>
  rect(0, top, 400, 300 - top, light.sea) +
  faint(
    0.4,
    repeat(14, (i) =>
      stroke(`M${(i * 83) % 390} ${top + 10 + ((i * 29) % (285 - top))}h${14 + (i % 3) * 9}`, '#fff', 2),
    ),
  );
export const tree = (x: number, y: number, scale: number, light: Light): string =>
  placed(
    x,
    y,
    scale,
    rect(-3, -26, 6, 26, INK.wood),
    disc(-15, -32, 17, light.leaf),
    disc(15, -33, 18, light.leaf),
    disc(0, -48, 20, light.leaf),
    faint(0.16, disc(-6, -54, 10, '#fff')),
  );

/** A tiled roof with upturned eaves, centred on x and resting on y. */
export const roof = (x: number, y: number, half: number, rise: number): string =>
  shape(
    `M${x - half - 16} ${y - 5}Q${x - half + 4} ${y - 4} ${x - half + 14} ${y - rise}H${x + half - 14}Q${x + half - 4} ${y - 4} ${x + half + 16} ${y - 5}l-8 7H${x - half - 8}Z`,
    INK.navy,
  );

export const person = (x: number, y: number, coat: string): string =>
  placed(
    x,
    y,
    1,
    stroke('M-2 0v-8M2 0v-8', INK.navy, 2.5),
    rect(-5, -22, 10, 16, coat, 4),
    disc(0, -27, 4, '#e9bf9b'),
  );
export const boat = (x: number, y: number, scale: number): string =>
  placed(
    x,
    y,
    scale,
    shape('M-22 0h44l-8 9h-28Z', INK.red),
    shape('M1 -3v-38l20 38ZM-3 -3v-28l-15 28Z', INK.cream),
  );
export const car = (x: number, y: number, paint: string): string =>
  placed(
    x,
    y,
    1,
    rect(-22, -42, 44, 30, paint, 10),
    rect(-17, -37, 34, 13, '#dcecf2', 4),
    rect(-24, -8, 10, 12, INK.navy, 3),
    rect(14, -8, 10, 12, INK.navy, 3),
    rect(-28, -23, 56, 21, paint, 6),
    disc(-18, -13, 4, INK.cream),
    disc(18, -13, 4, INK.cream),
  );
