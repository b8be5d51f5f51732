import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import { Guide } from '@/components/guides/Guide';
import { Screen } from '@/components/Screen';
import { useContentList, useHasAllContent } from '@/hooks/useCityContent';

export function TransportGuideScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guide = useContentList('transportGuides').find(({ id }) => id === route.params.id);
  const loaded = useHasAllContent();

  if (guide)
    return (
      <Screen title={t(`guides.transport.mode.${guide.mode}`)} layout="fill">
        <Guide key={guide.id} guide={guide} />
      </Screen>
    );
  return (
    <Screen title={t('guides.transport.title')} layout="detail">
      {loaded ? (
        <EmptyState
          icon="bus-outline"
          title={t('guides.transport.gone')}
          action={{
            label: t('guides.transport.seeAll'),
            onPress: () => navigation.navigate('Transport', undefined, { pop: true }),
          }}
        />
      ) : (
        <AwaitingContent />
      )}
    </Screen>
  );
}
