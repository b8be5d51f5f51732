import { hazardsOf, isDesignatedFor } from '@city-guide/core/spots';
import { HAZARD_KINDS, type Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useSpotTexts } from '@/hooks/useSpotTexts';

export function ShelterHazards({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const texts = useSpotTexts();
  const others = HAZARD_KINDS.filter((kind) => !isDesignatedFor(spot, kind))
    .map((kind) => t(`spot.hazard.${kind}`))
    .join(t('spot.shelter.separator'));
  return (
    <Section title={t('spot.shelter.title')}>
      {!spot.hazards && <Banner tone="danger" icon="help-circle" text={t('spot.shelter.unknownHint')} />}
      {hazardsOf(spot)?.map((hazard, index) => (
        <View key={index} style={styles.line}>
          <Icon name="checkmark-circle" color="success" />
          <Text bold style={styles.text}>
            {texts.hazard(hazard)}
          </Text>
        </View>
      ))}
      {spot.hazards && others ? (
        <View style={styles.line}>
          <Icon name="close-circle-outline" color="danger" />
          <Text style={styles.text}>{t('spot.shelter.notFor', { hazards: others })}</Text>
        </View>
      ) : null}
      <Text size="small" color="textSecondary">
        {t('spot.shelter.explanation')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
