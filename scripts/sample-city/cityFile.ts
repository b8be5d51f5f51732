import { STATION_SQUARE } from './map/landmarks';
import { onEarth } from './plane';

const [southWest, northEast] = [onEarth([-2100, -1600]), onEarth([2100, 1800])];

export const CITY_FILE = {
  id: 'sample',
  name: { ja: '夢凪市', en: 'Yumenagi' },
  sample: true,
  utcOffset: '+09:00',
  bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
  start: { name: { ja: '夢凪駅', en: 'Yumenagi Station' }, ...onEarth(STATION_SQUARE) },
  osm: 'map.osm.pbf',
  content: 'content.json',
  spotsFromOsm: false,
  seed: [],
  attribution: [],
};
