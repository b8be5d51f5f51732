import { nearest, parkingRole } from '@city-guide/core/spots';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useVisibleSpots } from '@/hooks/useVisibleSpots';
import { useContent } from '@/stores/contentStore';
import { SpotRow } from './SpotRow';

const COUNTERPARTS = {
  parking: { role: 'issuing_shop', most: 5, title: 'spot.parking.nearestShops' },
  issuing_shop: { role: 'parking', most: 3, title: 'spot.parking.nearestCarParks' },
} as const;

/** The programme's rule, and the other half of the deal: a car park's shops, or a shop's car parks. */
export function ParkingSections({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const { local } = useFormat();
  const program = useContent(({ content }) => content?.parkingProgram);
  const spots = useVisibleSpots();
  const ownRole = parkingRole(spot);
  if (!ownRole) return null;

  const { role, most, title } = COUNTERPARTS[ownRole];
  const partners = spots.filter((other) => parkingRole(other) === role);
  return (
    <>
      {program && (
        <Section title={t('spot.parking.rule', { minutes: program.freeMinutes })}>
          <Text>{local(program.rule, program.ruleEn)}</Text>
        </Section>
      )}
      {partners.length > 0 && (
        <Section flush title={t(title)}>
          <Text size="small" color="textSecondary" style={styles.hint}>
            {t('spot.parking.fromHere')}
          </Text>
          {nearest(partners, spot, most).map((partner) => (
            <SpotRow key={partner.id} spot={partner} from={spot} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg },
});
