import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import type { IconName } from '@/constants/icons';

export interface Action {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

/** iOS cannot present a dialog or share sheet while this sheet is still going away. */
const CLOSING_MS = 40;

/** A "more" button with its sheet of actions. */
export function MoreButton({ name, actions }: { name: string; actions: readonly Action[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = ({ onPress }: Action): void => {
    setOpen(false);
    setTimeout(onPress, CLOSING_MS);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('library.more', { name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet title={name} onClose={() => setOpen(false)}>
          {actions.map((action) => (
            <Row key={action.label} {...action} trailing={null} onPress={() => choose(action)} />
          ))}
        </PickerSheet>
      )}
    </>
  );
}
