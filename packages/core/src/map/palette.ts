export type MapTheme = 'light' | 'dark';

/** What is drawn over the map, in either theme. */
const OVERLAY = { route: '#E8590C', cluster: '#C4470A', user: '#1C7ED6', pinEdge: '#FFFFFF' };

/** Nearly grey, with no orange, so that routes and pins are the only strong colours. */
const LIGHT = {
  ...OVERLAY,
  covered: '#A5ADB7',
  later: '#F6B48C',
  transit: '#3B6FB6',
  pinText: '#191F28',
  land: '#F3F3F1',
  water: '#BFDCF0',
  park: '#D9EAD0',
  wood: '#CFE3C8',
  farm: '#EBEFE0',
  sand: '#F5EFDC',
  campus: '#E9ECF1',
  structure: '#E9E9E8',
  building: '#E8E8E7',
  buildingEdge: '#D7D7D7',
  road: '#FFFFFF',
  roadEdge: '#D3D6DA',
  mainRoad: '#FFF9E6',
  mainRoadEdge: '#DBD0AC',
  bridgeEdge: '#AEB3BA',
  path: '#BFC2C4',
  rail: '#A3A9B2',
  text: '#3F4752',
  quietText: '#646B75',
  waterText: '#2F6288',
  parkText: '#3D6B3A',
  stationText: '#2F4C80',
  halo: '#FFFFFF',
};
export type MapPalette = typeof LIGHT;

const DARK: MapPalette = {
  ...OVERLAY,
  covered: '#727A86',
  later: '#94552F',
  transit: '#7DA9E8',
  pinText: '#F1F3F5',
  land: '#1C1E21',
  water: '#14293A',
  park: '#1E2E24',
  wood: '#1B2921',
  farm: '#202420',
  sand: '#2B2A23',
  campus: '#21242A',
  structure: '#27292D',
  building: '#282A2F',
  buildingEdge: '#32353A',
  road: '#3A3E45',
  roadEdge: '#17191B',
  mainRoad: '#53555A',
  mainRoadEdge: '#17191B',
  bridgeEdge: '#0B0C0D',
  path: '#52575F',
  rail: '#646B76',
  text: '#D3D7DD',
  quietText: '#A4AAB3',
  waterText: '#86B2D4',
  parkText: '#8FBA94',
  stationText: '#A9C0EC',
  halo: '#16181A',
};

export const MAP_PALETTES: Record<MapTheme, MapPalette> = { light: LIGHT, dark: DARK };
