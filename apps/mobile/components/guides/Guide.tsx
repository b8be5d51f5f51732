import type { TransportGuide } from '@city-guide/core/wire';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hairline } from '@/components/Card';
import { FormattedText } from '@/components/FormattedText';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { MapAndText } from './MapAndText';
import { ServiceNotice } from './ServiceNotice';
import { StopRow } from './StopRow';

export function Guide({ guide }: { guide: TransportGuide }): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const [selectedId, setSelectedId] = useState<string>();
  const stops = guide.stops.map(({ lat, lng, name, nameEn }, index) => ({
    id: `stop-${index}`,
    lat,
    lng,
    icon: guide.mode,
    label: local(name, nameEn),
  }));
  const selected = stops.find(({ id }) => id === selectedId);
  const howTo = local(guide.howTo, guide.howToEn);
  const fares = local(guide.fares, guide.faresEn);

  return (
    <MapAndText
      pins={stops}
      selectedPinId={selected?.id}
      onPinPress={setSelectedId}
      onPress={() => setSelectedId(undefined)}
      rowsTitle={t(`guides.transport.stops.${guide.mode}`)}
      renderRow={(stop) => <StopRow stop={stop} />}
      caption={
        selected && (
          <View aria-live="polite">
            <StopRow stop={selected} />
            <Hairline />
          </View>
        )
      }
    >
      <View style={styles.heading}>
        <Text bold size="title" role="heading">
          {local(guide.title, guide.titleEn)}
        </Text>
        <ServiceNotice guide={guide} />
      </View>
      {howTo ? (
        <Section title={t('guides.transport.howTo')}>
          <FormattedText>{howTo}</FormattedText>
        </Section>
      ) : null}
      {fares ? (
        <Section title={t('guides.transport.fares')}>
          <Text>{fares}</Text>
        </Section>
      ) : null}
    </MapAndText>
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.lg, gap: space.sm },
});
