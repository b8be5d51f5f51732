import { type Stop, totalOf } from '@city-guide/core/library';
import { TRAVEL_MODES, type TravelMode } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLargeText } from '@/hooks/useLargeText';
import { useLegRoutes } from '@/hooks/useLegRoutes';
import type { RouteResult } from '@/hooks/useRouteResult';

function Total({ mode, results }: { mode: TravelMode; results: RouteResult[] }): ReactElement {
  const { t } = useTranslation();
  const { duration, distance } = useFormat();
  const total = totalOf(results.map(({ route }) => route));
  const count = results.filter(({ status }) => status === 'failed').length;
  return (
    <Card accessible testID={`total-${mode}`} style={styles.total}>
      <Text size="small" color="textSecondary">
        {t('library.route.total', { mode: t(`library.route.${mode}`) })}
      </Text>
      {total ? (
        <Text bold size="title" color="accentText">
          {duration(total.durationSec)}
          <Text size="small" color="textSecondary">{`  ${distance(total.distanceM)}`}</Text>
        </Text>
      ) : (
        <Text color={count > 0 ? 'danger' : 'textSecondary'}>
          {count > 0 ? t('library.route.noTotal', { count }) : t('library.route.working')}
        </Text>
      )}
    </Card>
  );
}

/** The walk and car totals, and each leg with its own times. */
export function RouteLegs({ stops, onOpen }: { stops: Stop[]; onOpen: (leg: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const largeText = useLargeText();
  const legs = useLegRoutes(stops);
  const failed = legs.flatMap((leg) => Object.values(leg)).filter((result) => result.status === 'failed');

  function timeOf(result: RouteResult): string {
    if (result.status === 'ready') return duration(result.route.durationSec);
    if (result.status === 'loading') return t('library.route.working');
    return t(result.failure === 'offline' ? 'common.needsConnection' : 'library.route.unavailable');
  }

  return (
    <>
      <View style={[styles.totals, !largeText && styles.sideBySide]}>
        {TRAVEL_MODES.map((mode) => (
          <Total key={mode} mode={mode} results={legs.map((leg) => leg[mode])} />
        ))}
      </View>
      {failed.length > 0 && (
        <Banner
          icon="alert-circle"
          tone="danger"
          text={t('library.route.someFailed')}
          action={{ label: t('common.retry'), onPress: () => failed.forEach(({ retry }) => retry()) }}
        />
      )}
      <Card rows role="group" aria-label={t('library.route.legs')}>
        {legs.map((leg, index) => (
          <Row
            key={index}
            label={t('library.route.leg', { from: stops[index]!.name, to: stops[index + 1]!.name })}
            detail={TRAVEL_MODES.map((mode) => `${t(`library.route.${mode}`)}: ${timeOf(leg[mode])}`).join(
              ' · ',
            )}
            onPress={() => onOpen(index)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  total: { flexGrow: 1, flexShrink: 1, padding: space.md, gap: 0 },
});
