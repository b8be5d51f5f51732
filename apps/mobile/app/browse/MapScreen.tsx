import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrowseMap } from '@/components/browse/BrowseMap';
import { FilterChips } from '@/components/browse/FilterChips';
import { ListSheet } from '@/components/browse/ListSheet';
import { SearchBar } from '@/components/browse/SearchBar';
import { HANDLE_HEIGHT } from '@/components/browse/SheetHandle';
import { KeepLaidOut } from '@/components/KeepLaidOut';
import { size, space } from '@/constants/theme';
import { useBrowseResults } from '@/hooks/useBrowseResults';
import { useMapRequest } from '@/hooks/useMapRequest';
import { useSteadyOrigin } from '@/hooks/useSteadyOrigin';
import { type MapRequest, useBrowse } from '@/stores/browseStore';

/** A view's height, from a guess until it is laid out. */
function useHeight(guess: number): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState<number>();
  return [height ?? guess, ({ nativeEvent: { layout } }) => setHeight(layout.height)];
}

export function MapScreen({ route }: StaticScreenProps<MapRequest | undefined>): ReactElement {
  useMapRequest(route.params);
  const [origin, activity] = useSteadyOrigin();
  const results = useBrowseResults(origin);

  const safe = useSafeAreaInsets();
  const paddingTop = safe.top + space.md;
  const [height, measureScreen] = useHeight(useWindowDimensions().height - size.row - safe.bottom);
  const [top, measureBars] = useHeight(paddingTop + size.field + space.xs + size.touch);
  const half = Math.round(height / 2);
  const heights = { peek: HANDLE_HEIGHT, half, full: Math.max(half + 1, height - top - space.xs) };
  const bottom = useBrowse((state) => state.sheet) === 'peek' ? heights.peek : half;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <KeepLaidOut />
      <View style={[styles.bars, { paddingTop }]} onLayout={measureBars}>
        <SearchBar />
        <FilterChips />
      </View>
      <BrowseMap results={results} insets={insets} openHeight={height - top - bottom} />
      <ListSheet results={results} activity={activity} heights={heights} screenHeight={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  bars: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
