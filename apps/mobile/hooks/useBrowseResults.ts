import type { LatLng } from '@city-guide/core/geo';
import {
  createSearch,
  findRemedy,
  listPlaces,
  orderByDistance,
  orderByName,
  type Place,
  type PlaceFilter,
  placeTest,
  type Remedy,
} from '@city-guide/core/spots';
import type { Category } from '@city-guide/core/wire';
import { useEffect, useMemo } from 'react';
import { choose, useBrowse } from '@/stores/browseStore';
import { useLibraryStatus } from '@/stores/libraryStore';
import { useCouponSpotIds } from './useCouponSpotIds';
import { useFormat } from './useFormat';
import { useGroupPlaces, useMySpots } from './useLibraryPlaces';
import { useToday, useVisibleSpots } from './useVisibleSpots';

export interface BrowseResults {
  /** In the list's order. */
  rows: Place[];
  /** What has a pin: the rows, and whatever only the area leaves out. Moving about does not change it. */
  pinned: Place[];
  /** What the category holds before its own refinements, for their counts. */
  inCategory: Place[];
  /** When there are no rows, the filter to blame. */
  remedy: Remedy | null;
  searching: boolean;
  /** The chosen category, if it has no places at all. */
  emptyCategory: Category | undefined;
  groupColor: string | undefined;
}

/** Each step is kept apart, so that a keystroke only scans, and a move only sorts. */
export function useBrowseResults(origin: LatLng | null): BrowseResults {
  const choices = useBrowse((state) => state.choices);
  const query = useBrowse((state) => state.query);
  const typing = useBrowse((state) => state.typing);
  const { language, utcOffset } = useFormat();
  const today = useToday();
  const spots = useVisibleSpots();
  const mySpots = useMySpots();
  const group = useGroupPlaces(choices.group) ?? undefined;
  const groupGone = useLibraryStatus() === 'ready' && choices.group !== undefined && !group;
  useEffect(() => void (groupGone && choose({ group: undefined })), [groupGone]);
  const couponIds = useCouponSpotIds();
  const coupons = choices.coupons ? couponIds : undefined;

  const places = useMemo((): Place[] => [...mySpots, ...spots], [mySpots, spots]);
  const search = useMemo(() => createSearch(places), [places]);
  useEffect(() => void (typing && search.prepare()), [typing, search]);
  const scores = useMemo(() => search.score(query), [search, query]);
  const order = useMemo(
    () => (origin ? orderByDistance(places, origin) : orderByName(places, language)),
    [places, origin, language],
  );

  const filter = useMemo(() => ({ ...choices, group, coupons }), [choices, group, coupons]);
  const passes = useMemo(() => {
    const passing = (some: PlaceFilter): boolean[] => places.map(placeTest(some, today, utcOffset));
    const { area, period, hazard, role, ...broad } = filter;
    const list = passing(filter);
    return {
      list,
      map: area ? passing({ ...filter, area: undefined }) : list,
      category: (period ?? hazard ?? role) ? passing({ ...broad, area }) : list,
    };
  }, [places, filter, today, utcOffset]);
  const listed = useMemo(() => order.filter((at) => passes.list[at]), [order, passes]);
  const rows = useMemo(() => listPlaces(places, listed, scores), [places, listed, scores]);

  const matches = useMemo(() => {
    const among = (passing: boolean[]): Place[] =>
      places.filter((_, at) => passing[at] && (!scores || scores[at]));
    return { pinned: among(passes.map), inCategory: filter.category ? among(passes.category) : [] };
  }, [places, passes, scores, filter]);
  const { category } = choices;
  const isEmpty = rows.length === 0 && !places.some(placeTest({ category }, today, utcOffset));

  return {
    ...matches,
    rows,
    emptyCategory: isEmpty ? category : undefined,
    remedy: rows.length > 0 ? null : findRemedy(listPlaces(places, order, scores), filter, today, utcOffset),
    searching: scores !== null,
    groupColor: group?.group.color,
  };
}
