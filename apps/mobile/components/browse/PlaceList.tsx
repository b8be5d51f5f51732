import type { Place } from '@city-guide/core/spots';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotRow } from '@/components/spots/SpotRow';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useCouponSpotIds } from '@/hooks/useCouponSpotIds';
import type { ListActivity } from '@/hooks/useSteadyOrigin';
import { rememberQuery, selectRow, useBrowse } from '@/stores/browseStore';
import { ListHeader } from './ListHeader';
import { NoResults } from './NoResults';

interface PlaceListProps {
  results: BrowseResults;
  activity: ListActivity;
  /** Whether the sheet has reached the stop that was asked for, so that the list has its final height. */
  settled: boolean;
}

const idOf = (place: Place): string => place.id;
/** A new order starts at the top, and must not chase the row that was first. */
const NO_ANCHORING = { disabled: true };

export function PlaceList({ results, activity, settled }: PlaceListProps): ReactElement {
  const { rows } = results;
  const list = useRef<FlashListRef<Place>>(null);
  const [loaded, setLoaded] = useState(false);
  const { choices, query, revealing, selectedId } = useBrowse();
  const couponIds = useCouponSpotIds();
  const ready = useIsFocused() && settled && loaded;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [choices, query]);
  useEffect(() => {
    if (!revealing || !ready) return;
    const index = rows.findIndex(({ id }) => id === selectedId);
    if (index >= 0) {
      void list.current?.scrollToIndex({ index, animated: false });
      useBrowse.setState({ revealing: false });
    } else if (choices.area) useBrowse.setState({ choices: { ...choices, area: undefined } });
  }, [revealing, ready, rows, selectedId, choices]);

  return (
    <View
      style={styles.fill}
      onTouchStart={() => activity.onTouch(true)}
      onTouchEnd={() => activity.onTouch(false)}
      onTouchCancel={() => activity.onTouch(false)}
    >
      <FlashList
        ref={list}
        testID="place-list"
        data={rows}
        keyExtractor={idOf}
        renderItem={({ item }) => <PlaceRow place={item} hasCoupon={couponIds.has(item.id)} />}
        ListHeaderComponent={<ListHeader results={results} />}
        ListEmptyComponent={<NoResults results={results} />}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setLoaded(true)}
        onScroll={({ nativeEvent }) => activity.onScroll(nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => useBrowse.setState({ typing: false })}
      />
    </View>
  );
}

function PlaceRow({ place, hasCoupon }: { place: Place; hasCoupon: boolean }): ReactElement {
  const selected = useBrowse((state) => state.selectedId === place.id);
  return (
    <SpotRow
      spot={place}
      selected={selected}
      hasCoupon={hasCoupon}
      onLocate={() => selectRow(place.id)}
      onOpen={rememberQuery}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
