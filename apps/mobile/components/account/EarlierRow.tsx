import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import { explainAccountFailure } from '@/stores/accountFailure';
import { bringOver } from '@/stores/earlierAccounts';
import { syncNow } from '@/stores/syncStore';
import { showToast } from '@/utils/toast';

function PasswordSheet({ ownerId, onClose }: { ownerId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();

  function finish(opened: boolean): void {
    if (!opened) return setError(t('account.earlier.wrong'));
    onClose();
    showToast(t('account.earlier.done'), { tone: 'success' });
    void syncNow();
  }
  const submit = (): void =>
    void bringOver(ownerId, password).then(finish, (cause: unknown) =>
      setError(explainAccountFailure(cause)),
    );

  return (
    <PickerSheet title={t('account.earlier.title')} onClose={onClose}>
      <View style={styles.form}>
        <TextField
          label={t('account.earlier.password')}
          value={password}
          error={error}
          onChangeText={setPassword}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <Button label={t('account.earlier.confirm')} onPress={submit} />
      </View>
    </PickerSheet>
  );
}

/** Opens the library of a lost account with this address, for someone who registered again with a new password. */
export function EarlierRow({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="archive-outline"
        label={t('account.earlier.title')}
        detail={t('account.earlier.hint')}
        onPress={() => setOpen(true)}
      />
      {open && <PasswordSheet ownerId={ownerId} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
