import { roundedM, toCourse } from '@city-guide/core/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hairline } from '@/components/Card';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Leg } from '@/stores/savedTrip';
import { actionOf, detailOf } from '@/utils/instructions';
import { ManeuverIcon } from './ManeuverIcon';

interface StepListProps {
  legs: readonly Leg[];
  /** Leaves out the steps that are behind the traveller. */
  firstStep?: number;
  onClose: () => void;
}

export function StepList({ legs, firstStep = 0, onClose }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const rows = legs.flatMap(({ route, mode, to, name }) =>
    (route ? toCourse(route, mode, to).steps : []).map((step, index, steps) => {
      const next = steps[index + 1];
      return {
        step,
        detail: next ? detailOf(t, step) : name,
        stretchM: next ? roundedM(next.alongM - step.alongM) : 0,
      };
    }),
  );
  return (
    <PickerSheet title={t('route.steps')} onClose={onClose}>
      <View role="list" tabIndex={0}>
        {rows.slice(firstStep).map(({ step, detail, stretchM }, index) => (
          <View key={firstStep + index} role="listitem" accessible>
            <Hairline />
            <Row
              leading={<ManeuverIcon step={step} size={space.xxl} color={index === 0 ? 'accent' : 'text'} />}
              label={actionOf(t, step)}
              detail={detail}
              trailing={
                stretchM > 0 && (
                  <Text size="small" color="textSecondary">
                    {distance(stretchM)}
                  </Text>
                )
              }
            />
          </View>
        ))}
      </View>
    </PickerSheet>
  );
}
