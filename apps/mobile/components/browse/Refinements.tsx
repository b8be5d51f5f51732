import {
  EVENT_PERIODS,
  hasUnknownHazards,
  hazardsByUse,
  parkingRole,
  type Place,
} from '@city-guide/core/spots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PIN_IMAGES } from '@/assets/pins';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useContentList } from '@/hooks/useCityContent';
import { choose, useBrowse } from '@/stores/browseStore';
import { useContent } from '@/stores/contentStore';
import { ChipStrip } from './ChipStrip';

/** The chosen category's own filter, over all the `places` that the category holds. */
export function Refinements({ places }: { places: Place[] }): ReactElement | null {
  const category = useBrowse((state) => state.choices.category);
  if (category === 'event') return <Periods />;
  if (category === 'shelter') return <Hazards places={places} />;
  return category === 'parking' ? <ParkingLegend places={places} /> : null;
}

function Periods(): ReactElement {
  const { t } = useTranslation();
  const chosen = useBrowse((state) => state.choices.period);
  return (
    <ChipStrip>
      {[undefined, ...EVENT_PERIODS].map((period) => (
        <Chip
          key={period ?? 'any'}
          role="radio"
          label={t(`browse.period.${period ?? 'any'}`)}
          selected={period === chosen}
          onPress={() => choose({ period })}
        />
      ))}
    </ChipStrip>
  );
}

function Hazards({ places }: { places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const chosen = useBrowse((state) => state.choices.hazard);
  const kinds = hazardsByUse(useContentList('spots'));
  const unknown = places.filter(hasUnknownHazards).length;
  return (
    <>
      <ChipStrip>
        {[undefined, ...kinds].map((hazard) => (
          <Chip
            key={hazard ?? 'any'}
            role="radio"
            label={t(hazard ? `spot.hazard.${hazard}` : 'browse.anyHazard')}
            selected={hazard === chosen}
            onPress={() => choose({ hazard })}
          />
        ))}
      </ChipStrip>
      {!chosen && <Hint text={t('browse.hazardHint')} />}
      {chosen && unknown > 0 && <Hint text={t('browse.unknownHidden', { count: unknown })} />}
    </>
  );
}

/** Each entry shows its pin and its total, and narrows the map to that kind. */
function ParkingLegend({ places }: { places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const chosen = useBrowse((state) => state.choices.role);
  const minutes = useContent(({ content }) => content?.parkingProgram?.freeMinutes);
  return (
    <>
      <ChipStrip>
        {(['parking', 'issuing_shop'] as const).map((role) => (
          <Chip
            key={role}
            leading={<Image alt="" aria-hidden source={PIN_IMAGES[`pin_${role}`]} style={styles.pin} />}
            label={t(`browse.legend.${role}`, {
              total: places.filter((place) => parkingRole(place) === role).length,
            })}
            selected={role === chosen}
            onPress={() => choose({ role: role === chosen ? undefined : role })}
          />
        ))}
      </ChipStrip>
      {minutes !== undefined && <Hint text={t('browse.parkingHint', { minutes })} />}
    </>
  );
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text size="caption" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  pin: { width: space.xxl, height: space.xxl, marginVertical: -space.xs, marginLeft: -space.xs },
  hint: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
