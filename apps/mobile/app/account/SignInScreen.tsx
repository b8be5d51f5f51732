import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fetchAuthOptions } from '@/api/auth';
import { SignInFields } from '@/components/account/SignInFields';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useConnection } from '@/stores/connectionStore';
import { showToast } from '@/utils/toast';

const TABS = ['signIn', 'signUp'] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useConnection((connection) => connection.online);
  const options = useQuery({ queryKey: ['authOptions'], queryFn: fetchAuthOptions, enabled: online }).data;
  const form = useSignInForm(() => {
    showToast(t('account.signedIn'), { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const { step, goTo, busy, failure } = form;
  const isResetting = step === 'forgot' || step === 'reset';
  const provider = isResetting ? null : options?.oidc;

  return (
    <Screen layout="detail" title={t(isResetting ? 'account.resetTitle' : 'account.title')}>
      {!isResetting && (
        <SegmentedTabs
          tabs={TABS.map((value) => ({ value, label: t(`account.tab.${value}`) }))}
          value={step}
          onChange={goTo}
        />
      )}
      <View style={styles.form}>
        <Text color="textSecondary">{t(`account.intro.${step}`)}</Text>
        <SignInFields form={form} />
        {failure && <Banner tone="danger" icon="alert-circle" text={failure} />}
        <Button label={t(`account.submit.${step}`)} busy={busy} onPress={form.submit} />
        {provider && (
          <Button
            kind="secondary"
            icon="open-outline"
            label={t('account.continueWith', { name: provider.name })}
            disabled={busy}
            onPress={() => form.continueWith(provider)}
          />
        )}
        <View>
          {step === 'signIn' && options?.passwordReset && (
            <Button small kind="plain" label={t('account.forgot')} onPress={() => goTo('forgot')} />
          )}
          {step === 'reset' && (
            <Button small kind="plain" label={t('account.noCode')} onPress={() => goTo('forgot')} />
          )}
          {isResetting ? (
            <Button small kind="plain" label={t('account.backToSignIn')} onPress={() => goTo('signIn')} />
          ) : (
            <Button small kind="plain" label={t('account.skip')} onPress={() => navigation.goBack()} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { padding: space.lg, gap: space.lg },
});
