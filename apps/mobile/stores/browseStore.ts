import type { Bounds } from '@city-guide/core/geo';
import { type FilterName, type PlaceFilter, withRecentSearch } from '@city-guide/core/spots';
import { categorySchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { create } from 'zustand';
import { createPreferences } from './createPreferences';

/** What the user has asked to see. */
interface Choices extends Omit<PlaceFilter, 'group' | 'coupons'> {
  /** A group's id. */
  group?: string;
  coupons?: boolean;
}

/** What another screen, or a link, asks Map & List to show. */
export type MapRequest = Readonly<{
  category?: string;
  groupId?: string;
  spotId?: string;
  coupons?: boolean;
  search?: boolean;
}>;

export const SHEET_STOPS = ['peek', 'half', 'full'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

interface BrowseState {
  choices: Choices;
  query: string;
  /** From focusing the search field until the user goes back to the map or the results. */
  typing: boolean;
  sheet: SheetStop;
  selectedId: string | null;
  /** The pins that lay under the last tap. */
  pile: string[];
  /** What the camera is to show next, or that it follows the user. `pin` is the selection at the same zoom. */
  aim: 'user' | 'results' | 'selection' | 'pin' | null;
  /** Whether the list has yet to scroll to the selected row. */
  revealing: boolean;
  /** Whether the user has moved the map since it was last aimed or searched. */
  panned: boolean;
}

export const useBrowse = create<BrowseState>(() => ({
  choices: {},
  query: '',
  typing: false,
  sheet: 'half',
  selectedId: null,
  pile: [],
  aim: 'user',
  revealing: false,
  panned: false,
}));

export const useRecentSearches = createPreferences(
  'recentSearches',
  z.object({ queries: z.array(z.string()).catch([]) }),
);

const NO_SELECTION = { selectedId: null, pile: [], revealing: false };
const NO_REFINEMENTS = { period: undefined, hazard: undefined, role: undefined };

/** New choices frame their results, unless the user has set the area. A group is always shown whole. */
export function choose(change: Choices): void {
  const { choices: before, sheet } = useBrowse.getState();
  const choices = {
    ...before,
    ...('category' in change && NO_REFINEMENTS),
    ...(change.group && { ...NO_REFINEMENTS, category: undefined, coupons: undefined, area: undefined }),
    ...change,
  };
  const narrowed = Object.values(choices).some(Boolean);
  useBrowse.setState({
    ...NO_SELECTION,
    choices,
    aim: narrowed && !choices.area ? 'results' : null,
    panned: false,
    sheet: sheet === 'peek' ? 'half' : sheet,
  });
}

export function clearChoice(name: FilterName | 'all'): void {
  if (name === 'all') useBrowse.setState({ choices: {} });
  choose(name === 'all' ? {} : { [name]: undefined });
  useBrowse.setState({ aim: 'results' });
}

export const searchArea = (area: Bounds): void => choose({ area });

export function showRequest({ category, groupId, spotId, coupons, search }: MapRequest): void {
  const known = categorySchema.safeParse(category).data;
  const choices: Choices = {
    ...(known === 'issuing_shop' ? { category: 'parking', role: known } : { category: known }),
    group: groupId,
    coupons,
  };
  useBrowse.setState({ ...useBrowse.getInitialState(), choices, aim: 'results' });
  if (spotId) useBrowse.setState({ selectedId: spotId, aim: 'selection', revealing: true });
  if (search) useBrowse.setState({ typing: true, sheet: 'full', aim: null });
}

/** The keyboard covers a half-height sheet, so the list rises above it. */
export const beginTyping = (): void => useBrowse.setState({ typing: true, sheet: 'full' });

export const setQuery = (query: string): void => useBrowse.setState({ ...NO_SELECTION, query });

export function rememberQuery(): void {
  const { query } = useBrowse.getState();
  if (query.trim() === '') return;
  useRecentSearches.setState(({ queries }) => ({ queries: withRecentSearch(queries, query) }));
}

export function endTyping(): void {
  const { query, choices, aim } = useBrowse.getState();
  const framing = query.trim() !== '' && !choices.area;
  useBrowse.setState({ typing: false, sheet: 'half', aim: framing ? 'results' : aim });
}

export function submitQuery(): void {
  rememberQuery();
  endTyping();
}

export function moveSheet(sheet: SheetStop): void {
  if (sheet !== 'full' && useBrowse.getState().typing) endTyping();
  useBrowse.setState({ sheet });
}

/** Tapping the same pins again moves on to the next of them. */
export function selectPin(ids: string[]): void {
  const { pile: before, selectedId, sheet } = useBrowse.getState();
  const again = selectedId !== null && ids.length === before.length && ids.every((id) => before.includes(id));
  const pile = again ? before : ids;
  const next = again ? (pile.indexOf(selectedId) + 1) % pile.length : 0;
  useBrowse.setState({
    pile,
    selectedId: pile[next],
    // The sheet rises from its peek, and would cover the pin.
    aim: sheet === 'peek' ? 'pin' : null,
    revealing: true,
    typing: false,
    sheet: 'half',
  });
}

/** The row is under the user's finger, so the list scrolls only if the sheet comes down and may hide it. */
export function selectRow(selectedId: string): void {
  const revealing = useBrowse.getState().sheet === 'full';
  rememberQuery();
  useBrowse.setState({ selectedId, pile: [], aim: 'selection', revealing, typing: false, sheet: 'half' });
}

export const clearSelection = (): void => useBrowse.setState(NO_SELECTION);

export const followUser = (): void => useBrowse.setState({ ...NO_SELECTION, aim: 'user', panned: false });

export const noteUserMove = (): void => useBrowse.setState({ aim: null, panned: true });
