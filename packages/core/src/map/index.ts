export * from './basemapStyle';
export * from './camera';
export type { Expression, StyleLayer } from './layer';
export * from './palette';
export * from './pinLayers';
export * from './tap';
export * from './tileSchema';
export * from './tripLayers';
