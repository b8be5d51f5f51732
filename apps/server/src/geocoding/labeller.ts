import type { LatLng } from '@city-guide/core/geo';
import { inLanguage, type Language } from '@city-guide/core/text';
import type { City } from '@city-guide/core/wire';
import { type FindNearest, indexPlaces } from './placeIndex';
import type { Place, PlaceKind } from './places';

const REACH_M = { address: 10, nearby: 300, district: 1500, remote: 3000 };
/** A street is long, so it says less about where one is than a landmark at the same distance. */
const STREET_HANDICAP_M = 40;

/** Names positions: by an address when one is right there, and otherwise as near something. */
export function createLabeller(places: Place[], city: City): (point: LatLng, language: Language) => string {
  const finder = (kind: PlaceKind): FindNearest => indexPlaces(places.filter((place) => place.kind === kind));
  const [findAddress, findLandmark, findStreet, findDistrict] = [
    finder('address'),
    finder('landmark'),
    finder('street'),
    finder('district'),
  ];

  function nearby(point: LatLng, reachM: number): Place | undefined {
    const landmark = findLandmark(point, reachM);
    const street = findStreet(point, reachM);
    const streetWins = street && street.metres + STREET_HANDICAP_M < (landmark?.metres ?? Infinity);
    return (streetWins ? street : landmark)?.place;
  }

  return (point, language) => {
    const address = findAddress(point, REACH_M.address);
    if (address) return address.place.ja;
    const { ja, en } =
      nearby(point, REACH_M.nearby) ??
      findDistrict(point, REACH_M.district)?.place ??
      nearby(point, REACH_M.remote) ??
      city.name;
    return language === 'en' ? `Near ${inLanguage(language, ja, en)}` : `${ja}付近`;
  };
}
