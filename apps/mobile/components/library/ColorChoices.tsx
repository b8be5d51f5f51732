import { GROUP_COLORS } from '@city-guide/core/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { ChipField } from './ChipField';

const NAMES = Object.keys(GROUP_COLORS) as (keyof typeof GROUP_COLORS)[];

export function ColorChoices({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipField label={t('library.group.color')}>
      <View style={styles.colors}>
        {NAMES.map((name) => {
          const color = GROUP_COLORS[name];
          const chosen = color === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`library.colors.${name}`)}
              aria-checked={chosen}
              onPress={() => onChange(color)}
              style={[styles.target, chosen && { borderColor: color }]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {chosen && <Icon name="checkmark" color="onFill" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ChipField>
  );
}

const styles = StyleSheet.create({
  colors: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingTop: space.xs },
  target: {
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
