import { PASSWORD_LENGTH } from '@city-guide/core/wire';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/TextField';
import type { SignInForm } from '@/hooks/useSignInForm';

export function SignInFields({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation();
  const { step, fields, errors, edit, submit } = form;
  const passwordField = useRef<TextInput>(null);
  const isNewPassword = step !== 'signIn';
  const hasPassword = step !== 'forgot';
  return (
    <>
      <TextField
        label={t('account.email')}
        value={fields.email}
        error={errors.email}
        onChangeText={(text) => edit('email', text)}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={step === 'reset'}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        onSubmitEditing={hasPassword ? () => passwordField.current?.focus() : submit}
      />
      {step === 'reset' && (
        <TextField
          label={t('account.code')}
          value={fields.code}
          error={errors.code}
          onChangeText={(text) => edit('code', text)}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      )}
      {hasPassword && (
        <TextField
          ref={passwordField}
          label={t(step === 'reset' ? 'account.newPassword' : 'account.password')}
          value={fields.password}
          error={errors.password}
          hint={isNewPassword ? t('account.passwordHint', PASSWORD_LENGTH) : undefined}
          onChangeText={(text) => edit('password', text)}
          secureTextEntry
          autoComplete={isNewPassword ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
    </>
  );
}
