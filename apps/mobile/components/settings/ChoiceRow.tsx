import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckMark } from '@/components/library/CheckMark';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import type { IconName } from '@/constants/icons';
import type { settings } from '@/languages/settings';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  choices: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends keyof typeof settings.ja.choices>({
  choices,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (choice: keyof typeof settings.ja.choices): string => t(`settings.choices.${choice}`);
  const choose = (choice: Value): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <Row {...row} detail={nameOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet title={row.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={row.label}>
            {choices.map((choice) => (
              <Row
                key={choice}
                role="radio"
                aria-checked={choice === value}
                label={nameOf(choice)}
                trailing={<CheckMark checked={choice === value} />}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
        </PickerSheet>
      )}
    </>
  );
}
