import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useCity, useHasAllContent, useIsOffline } from '@/hooks/useCityContent';
import { setQuery, submitQuery, useBrowse, useRecentSearches } from '@/stores/browseStore';
import { requestLocation, useLocation } from '@/stores/locationStore';
import { openSystemSettings } from '@/utils/systemSettings';
import { Refinements } from './Refinements';

/** What scrolls away above the rows. */
export function ListHeader({ results }: { results: BrowseResults }): ReactElement {
  const { t } = useTranslation();
  const [city, complete, offline] = [useCity(), useHasAllContent(), useIsOffline()];
  return (
    <View>
      <RecentSearches />
      <LocationBanner />
      {offline && city && !complete && (
        <Banner icon="shield-checkmark-outline" text={t('browse.sheltersOnly')} style={styles.banner} />
      )}
      {!results.emptyCategory && <Refinements places={results.inCategory} />}
    </View>
  );
}

function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useLocation((state) => state.permission);
  const known = useLocation((state) => state.position !== null);
  if (known || permission === 'checking') return null;
  const actions = {
    granted: { label: t('common.retry'), onPress: requestLocation },
    undetermined: { label: t('browse.location.allow'), onPress: requestLocation },
    denied: { label: t('common.openSettings'), onPress: openSystemSettings },
  };
  return (
    <Banner
      icon="locate-outline"
      text={t(permission === 'granted' ? 'browse.location.waiting' : 'browse.location.needed')}
      action={actions[permission]}
      style={styles.banner}
    />
  );
}

function RecentSearches(): ReactElement | null {
  const { t } = useTranslation();
  const wanted = useBrowse(({ typing, query }) => typing && query === '');
  const queries = useRecentSearches((state) => state.queries);
  if (!wanted || queries.length === 0) return null;
  const repeat = (query: string): void => {
    setQuery(query);
    submitQuery();
  };
  return (
    <View style={styles.recent}>
      <View style={styles.title}>
        <Text bold size="small" color="textSecondary" role="heading">
          {t('browse.search.recent')}
        </Text>
        <Button
          small
          kind="plain"
          label={t('browse.search.forget')}
          onPress={() => useRecentSearches.setState({ queries: [] })}
        />
      </View>
      <View style={styles.queries}>
        {queries.map((query) => (
          <Chip
            key={query}
            icon="time-outline"
            label={query}
            onPress={() => repeat(query)}
            style={styles.query}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
  recent: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  queries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  query: { maxWidth: '90%' },
});
