import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { OfflineBar } from '@/components/OfflineBar';
import { radius, shadow } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import type { ListActivity } from '@/hooks/useSteadyOrigin';
import { useColors } from '@/hooks/useTheme';
import { moveSheet, SHEET_STOPS, type SheetStop, useBrowse } from '@/stores/browseStore';
import { PlaceList } from './PlaceList';
import { HANDLE_HEIGHT, RowCount, SheetHandle } from './SheetHandle';

interface ListSheetProps {
  results: BrowseResults;
  activity: ListActivity;
  heights: Record<SheetStop, number>;
  screenHeight: number;
}

/** It never changes: the library takes a new `index` as already reached, during its render, and omits `onChange`. */
const FIRST_INDEX = SHEET_STOPS.indexOf('half');

const showMap = (): void => moveSheet('half');

/**
 * Only the handle drags the sheet, so the list scrolls at every height. The library lays its content out at
 * full height, partly below the screen; the list is cut to what shows, or its last rows could not be reached.
 */
export function ListSheet({ results, activity, heights, screenHeight }: ListSheetProps): ReactElement {
  const colors = useColors();
  const wanted = useBrowse((state) => state.sheet);
  const [reached, setReached] = useState<SheetStop>('half');
  const { peek, half, full } = heights;
  const snapPoints = useMemo(() => [peek, half, full], [peek, half, full]);

  useAndroidBack(wanted === 'full' ? showMap : undefined);

  const top = useSharedValue(screenHeight);
  const resting = wanted === 'full' ? full : half;
  const listHeight = useAnimatedStyle(() => ({
    height: (screenHeight - top.get() > resting + 1 ? full : resting) - HANDLE_HEIGHT,
  }));

  // The sheet ignores a command until it has been laid out.
  const sheet = useRef<BottomSheet>(null);
  const [laidOut, setLaidOut] = useState(false);
  useAnimatedReaction(
    () => top.get() < screenHeight,
    (showing, before) => showing !== before && scheduleOnRN(setLaidOut, showing),
  );
  useEffect(() => {
    if (laidOut) sheet.current?.snapToIndex(SHEET_STOPS.indexOf(wanted));
  }, [laidOut, wanted]);

  const arrive = (index: number): void => {
    const stop = SHEET_STOPS[index];
    if (!stop) return;
    setReached(stop);
    moveSheet(stop);
  };
  return (
    <RowCount value={results.rows.length}>
      <BottomSheet
        ref={sheet}
        index={FIRST_INDEX}
        snapPoints={snapPoints}
        animatedPosition={top}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        onChange={arrive}
        // By default the sheet is one element to a screen reader, which then cannot reach the rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[styles.sheet, { backgroundColor: colors.card }]}
      >
        <Animated.View style={listHeight}>
          <OfflineBar />
          <PlaceList results={results} activity={activity} settled={reached === wanted} />
        </Animated.View>
      </BottomSheet>
    </RowCount>
  );
}

const styles = StyleSheet.create({
  sheet: { ...shadow, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
});
