import type { Route } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { size, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useContent } from '@/stores/contentStore';

export function ParkAndWalkOffer({
  carPark,
  drive,
  walk,
  chosen,
  choose,
}: NonNullable<RoutePlan['parking']>): ReactElement {
  const { t } = useTranslation();
  const { local, duration, distance } = useFormat();
  const figures = (route: Route): Record<'duration' | 'distance', string> => ({
    duration: duration(route.durationSec),
    distance: distance(route.distanceM),
  });
  const legs = [
    {
      icon: 'car',
      text: t('route.parking.drive', { ...figures(drive), name: local(carPark.name, carPark.nameEn) }),
    },
    { icon: 'walk', text: t('route.parking.walk', figures(walk)) },
  ] as const;
  return (
    <View style={styles.offer}>
      <SwitchRow
        icon="ticket-outline"
        label={t('route.parking.title')}
        value={chosen}
        onChange={choose}
        style={styles.choice}
      />
      {legs.map(({ icon, text }) => (
        <View key={icon} style={styles.leg}>
          <Icon name={icon} color={chosen ? 'accent' : 'outline'} />
          <Text size="small" color={chosen ? 'text' : 'textSecondary'} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      <TicketRule />
    </View>
  );
}

export function TicketRule(): ReactElement | null {
  const { t } = useTranslation();
  const { local } = useFormat();
  const program = useContent((state) => state.content?.parkingProgram);
  if (!program) return null;
  const text =
    local(program.rule, program.ruleEn) || t('route.parking.free', { minutes: program.freeMinutes });
  return <Banner tone="info" icon="information-circle-outline" text={text} style={styles.rule} />;
}

const styles = StyleSheet.create({
  offer: { gap: space.xs },
  choice: { minHeight: size.touch, paddingHorizontal: 0, paddingVertical: 0 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  rule: { marginTop: space.xs },
});
