import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CategoryTiles } from '@/components/home/CategoryTiles';
import { Highlights } from '@/components/home/Highlights';
import { IconButton } from '@/components/IconButton';
import { useMapAhead } from '@/components/map/useMapAhead';
import { LatestNotices } from '@/components/notices/LatestNotices';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { local } = useFormat();
  const city = useCity();
  useMapAhead();
  return (
    <Screen
      tab
      title={city ? local(city.name.ja, city.name.en) : t('browse.home.title')}
      actions={
        <IconButton
          icon="search"
          label={t('browse.home.search')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map', params: { search: true } })}
        />
      }
    >
      {city ? (
        <>
          {city.sample && <Banner tone="accent" icon="information-circle" text={t('browse.home.sample')} />}
          <CategoryTiles />
          <Highlights />
          <LatestNotices />
          <Card rows>
            <Row
              icon="bus-outline"
              label={t('browse.home.transport')}
              detail={t('browse.home.transportHint')}
              onPress={() => navigation.navigate('Transport')}
            />
            <Row
              icon="water-outline"
              label={t('spot.trialRules')}
              onPress={() => navigation.navigate('Trial')}
            />
          </Card>
        </>
      ) : (
        <AwaitingContent />
      )}
    </Screen>
  );
}
