import { TRAVEL_MODES, type TravelMode } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipField } from './ChipField';

export const MODE_ICONS = { walk: 'walk', car: 'car' } as const;

export function ModeChips({
  value,
  onChange,
}: {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipField label={t('library.route.mode')}>
      {TRAVEL_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          icon={MODE_ICONS[mode]}
          label={t(`library.route.${mode}`)}
          selected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </ChipField>
  );
}
