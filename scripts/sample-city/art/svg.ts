import { range } from '../plane';

/** Pictures are drawn on 400 by 300. */
export const INK = {
  navy: '#2f4157',
  red: '#d9573b',
  gold: '#f0b84f',
  cream: '#fbf5e9',
  wood: '#9a6a48',
  green: '#6d9f71',
  blue: '#4f86a6',
  pink: '#f2b5bd',
  stone: '#a9a9a2',
};

export const rect = (x: number, y: number, width: number, height: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
export const disc = (x: number, y: number, radius: number, fill: string, height = radius): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${height}" fill="${fill}"/>`;
export const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
export const stroke = (path: string, colour: string, width = 3): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
export const placed = (x: number, y: number, scale: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
export const faint = (opacity: number, part: string): string => `<g opacity="${opacity}">${part}</g>`;
export const repeat = (count: number, draw: (index: number) => string | string[]): string =>
  range(count).flatMap(draw).join('');
export const cycle = (index: number, ...colours: string[]): string => colours[index % colours.length]!;

export const picture = (parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${parts.join('')}</svg>`;
