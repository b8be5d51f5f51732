import { isWithin } from '@city-guide/core/geo';
import { type Spot, TRAVEL_MODES } from '@city-guide/core/wire';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { space, typeScale } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useSteadyPosition } from '@/hooks/useRouteOrigin';
import { accessPoint, useRouteResult } from '@/hooks/useRouteResult';

/** "12 min walk · 4 min drive". It never asks for permission, and it leaves both routes in the cache for Route. */
export function RoutePreview({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const city = useCity();
  const position = useSteadyPosition(useIsFocused());
  const from = position && city && isWithin(position, city.bounds) ? position : null;
  const to = accessPoint(spot);
  const results = { walk: useRouteResult(from, to, 'walk'), car: useRouteResult(from, to, 'car') };
  const parts = TRAVEL_MODES.flatMap((mode) => {
    const { route } = results[mode];
    return route ? [t(`route.preview.${mode}`, { duration: duration(route.durationSec) })] : [];
  });

  if (!from || TRAVEL_MODES.every((mode) => results[mode].status === 'failed')) return null;
  // While loading, the empty line keeps the page from jumping.
  return (
    <View style={styles.line}>
      {parts.length > 0 && (
        <>
          <Icon name="navigate" size={16} color="accent" />
          <Text bold color="accentText" style={styles.text}>
            {parts.join(' · ')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: typeScale.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  text: { flexShrink: 1 },
});
