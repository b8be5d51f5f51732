import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '@/components/Row';
import { useColors } from '@/hooks/useTheme';
import { confirm } from '@/stores/dialogStore';
import { explainAccountFailure } from '@/stores/accountFailure';
import { showToast } from '@/utils/toast';

interface LeaveRowProps {
  kind: 'signOut' | 'remove';
  leave: () => Promise<void>;
}

/** Signs out or deletes the account, after asking. */
export function LeaveRow({ kind, leave }: LeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [busy, setBusy] = useState(false);
  const destructive = kind === 'remove';

  async function askAndLeave(): Promise<void> {
    const confirmed = await confirm({
      title: t(`account.${kind}.title`),
      message: t(`account.${kind}.message`),
      confirmLabel: t(`account.${kind}.confirm`),
      destructive,
    });
    if (!confirmed) return;
    setBusy(true);
    await leave().then(
      () => showToast(t(`account.${kind}.done`)),
      (error: unknown) => showToast(explainAccountFailure(error), { tone: 'error' }),
    );
    setBusy(false);
  }

  return (
    <Row
      icon={destructive ? 'trash-outline' : 'log-out-outline'}
      label={t(`account.${kind}.label`)}
      danger={destructive}
      disabled={busy}
      aria-busy={busy}
      trailing={busy ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
      onPress={() => void askAndLeave()}
    />
  );
}
