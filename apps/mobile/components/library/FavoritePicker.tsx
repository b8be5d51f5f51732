import { isAvailable, searchPlaces } from '@city-guide/core/library';
import { ROUTE_STOPS } from '@city-guide/core/wire';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PickerSheet } from '@/components/PickerSheet';
import { SearchField } from '@/components/SearchField';
import { space } from '@/constants/theme';
import { useFavoritePlaces } from '@/hooks/useLibraryPlaces';
import { limitMessage } from '@/stores/libraryActions';
import { PlaceChoice, toggled } from './PlaceChoice';

/** With fewer, all are in sight. */
const WORTH_SEARCHING = 7;

interface FavoritePickerProps {
  ids: readonly string[];
  /** They are a route's stops, of which there can only be so many. */
  stops?: boolean;
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function FavoritePicker({ ids, stops, onChange, onClose }: FavoritePickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const places = useFavoritePlaces().filter(isAvailable);
  const found = searchPlaces(places, query);
  const chosen = new Set(ids);
  const full = stops && ids.length >= ROUTE_STOPS.max;
  const footer = (
    <View style={styles.footer}>
      {full && <Banner icon="information-circle" tone="info" text={limitMessage('stops')} />}
      <Button label={t('common.done')} onPress={onClose} />
    </View>
  );
  return (
    <PickerSheet title={t('library.addFavorites')} onClose={onClose} footer={footer}>
      {places.length >= WORTH_SEARCHING && (
        <SearchField label={t('library.search')} value={query} onChange={setQuery} />
      )}
      {places.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('library.empty.spots')}
          hint={t('library.empty.spotsHint')}
        />
      )}
      {places.length > 0 && found.length === 0 && <EmptyState icon="search" title={t('library.noMatch')} />}
      {found.map((place) => (
        <PlaceChoice
          key={place.id}
          place={place}
          checked={chosen.has(place.id)}
          disabled={full && !chosen.has(place.id)}
          onPress={() => onChange(toggled(ids, place.id))}
        />
      ))}
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
