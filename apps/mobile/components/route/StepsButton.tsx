import { roundedM, toCourse } from '@city-guide/core/guidance';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Hairline } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import type { Leg } from '@/stores/savedTrip';
import { actionOf, detailOf } from '@/utils/instructions';
import { ManeuverIcon } from './ManeuverIcon';

interface Steps {
  legs: readonly Leg[];
  /** Leaves out the steps that are behind the traveller. */
  firstStep?: number;
}

export function StepsButton({ style, ...steps }: Steps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="list"
        label={t('route.steps')}
        onPress={() => setOpen(true)}
        style={[{ backgroundColor: colors.subtle }, style]}
      />
      {open && <StepList {...steps} onClose={() => setOpen(false)} />}
    </>
  );
}

function StepList({ legs, firstStep = 0, onClose }: Steps & { onClose: () => void }): ReactElement {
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
