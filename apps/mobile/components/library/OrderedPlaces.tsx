import { isAvailable, type SavedPlace } from '@city-guide/core/library';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { Button } from '@/components/Button';
import { Hairline } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { IS_PREVIEW } from '@/constants/config';
import { size, space } from '@/constants/theme';
import { useOpenPlace } from '@/hooks/useOpenPlace';
import { useColors } from '@/hooks/useTheme';
import { haptic } from '@/utils/haptics';
import { FavoritePicker } from './FavoritePicker';
import { type Action, MoreButton } from './MoreButton';
import { PlaceSummary } from './PlaceSummary';

function OrderedRow({
  place,
  number,
  actions,
}: {
  place: SavedPlace;
  number?: number;
  actions: Action[];
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const drag = useReorderableDrag();
  const open = useOpenPlace();
  const pickUp = (): void => {
    haptic('firm');
    drag();
  };
  const summary = <PlaceSummary place={place} number={number} />;
  return (
    <View style={{ backgroundColor: colors.card }}>
      <View style={styles.row}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`handle-${place.name}`}
          onPressIn={pickUp}
          style={[styles.handle, HANDLE_IN_BROWSER]}
        >
          <Icon name="reorder-three" size={24} color="outline" />
        </Pressable>
        {isAvailable(place) ? (
          <Touchable onPress={() => open(place)} style={styles.main}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.main}>{summary}</View>
        )}
        <MoreButton name={place.name || t('library.unnamed')} actions={actions} />
      </View>
      <Hairline />
    </View>
  );
}

interface OrderedPlacesProps {
  places: SavedPlace[];
  onChange: (favoriteIds: string[]) => void;
  /** They are a route's stops: numbered, and limited. */
  stops?: boolean;
  /** The rest of the form, which scrolls with the list. */
  above: ReactNode;
  below?: ReactNode;
}

/** A form's list of favorites: dragged, or moved from each row's menu, into order. */
export function OrderedPlaces({ places, onChange, stops, above, below }: OrderedPlacesProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  // Only up and down, so that swiping back still leaves the screen.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-space.xs, space.xs]));
  const ids = places.map(({ id }) => id);
  const visited: SavedPlace[] = stops ? places.filter(isAvailable) : [];

  function actionsAt(index: number): Action[] {
    const moveBy = (step: number) => () => onChange(reorderItems(ids, index, index + step));
    const up: Action = { label: t('library.moveUp'), icon: 'arrow-up', onPress: moveBy(-1) };
    const down: Action = { label: t('library.moveDown'), icon: 'arrow-down', onPress: moveBy(1) };
    const takeOut = (): void => onChange(ids.filter((_, other) => other !== index));
    return [
      ...(index > 0 ? [up] : []),
      ...(index < ids.length - 1 ? [down] : []),
      { label: t('library.takeOut'), icon: 'remove-circle-outline', danger: true, onPress: takeOut },
    ];
  }

  return (
    <>
      <ReorderableList
        data={places}
        keyExtractor={({ id }) => id}
        panGesture={pan}
        keyboardShouldPersistTaps="handled"
        onReorder={({ from, to }) => onChange(reorderItems(ids, from, to))}
        renderItem={({ item, index }) => (
          <OrderedRow
            place={item}
            number={visited.indexOf(item) + 1 || undefined}
            actions={actionsAt(index)}
          />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.form}>{above}</View>
            <View style={styles.heading}>
              <Text bold role="heading">
                {t(stops ? 'library.route.stops' : 'library.places', { count: places.length })}
              </Text>
              {places.length > 1 && (
                <Text size="caption" color="textSecondary">
                  {t('library.reorderHint')}
                </Text>
              )}
            </View>
            <Hairline />
          </>
        }
        ListFooterComponent={
          <View style={styles.form}>
            <Button
              kind="tinted"
              icon="add"
              label={t('library.addFavorites')}
              onPress={() => setPicking(true)}
            />
            {below}
          </View>
        }
      />
      {picking && (
        <FavoritePicker ids={ids} stops={stops} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

/** Or a browser takes a finger on the handle for scrolling. */
const HANDLE_IN_BROWSER = IS_PREVIEW && ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle);

const styles = StyleSheet.create({
  form: { padding: space.lg, gap: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  handle: { width: size.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  main: { flex: 1 },
});
