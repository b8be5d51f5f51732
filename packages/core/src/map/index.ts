export * from './basemapStyle';
export * from './camera';
export { CITY_SOURCE, type StyleLayer } from './layer';
export * from './palette';
export * from './pinLayers';
export * from './tap';
export * from './text';
export * from './tileSchema';
export * from './tripLayers';
