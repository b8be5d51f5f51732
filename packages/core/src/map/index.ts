export * from './basemapStyle';
export type { Expression, StyleLayer } from './layer';
export * from './palette';
export * from './tileSchema';
