import { roundedM, toCourse } from '@city-guide/core/guidance';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Hairline } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import { size, space } from '@/constants/theme';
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

/** Beside another button it is only an icon, which leaves that one room for large text. */
export function StepsButton({ alone, ...steps }: Steps & { alone?: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const button = { icon: 'list', label: t('route.steps'), onPress: () => setOpen(true) } as const;
  return (
    <>
      {alone ? (
        <Button {...button} kind="secondary" style={styles.alone} />
      ) : (
        <IconButton {...button} style={[styles.beside, { backgroundColor: colors.subtle }]} />
      )}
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
      if (!next) return { step, detail: name };
      const metres = roundedM(next.alongM - step.alongM);
      const stretch = metres > 0 && t('guidance.stretch', { distance: distance(metres) });
      return { step, detail: [detailOf(t, step), stretch].filter(Boolean).join(' · ') };
    }),
  );
  return (
    <PickerSheet title={t('route.steps')} onClose={onClose}>
      <View role="list" tabIndex={0}>
        {rows.slice(firstStep).map(({ step, detail }, index) => (
          <View key={firstStep + index} role="listitem" accessible>
            <Hairline />
            <Row
              leading={<ManeuverIcon step={step} size={space.xxl} color={index === 0 ? 'accent' : 'text'} />}
              label={actionOf(t, step)}
              detail={detail || undefined}
            />
          </View>
        ))}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1 },
  beside: { width: size.field, height: 'auto', minHeight: size.field },
});
