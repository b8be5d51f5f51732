import {
  emailSchema,
  PASSWORD_LENGTH,
  passwordSchema,
  RESET_CODE_LENGTH,
  type Session,
} from '@city-guide/core/wire';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exchangeProviderCode, requestResetCode, resetPassword, signIn, signUp } from '@/api/auth';
import { openProviderPage, type Provider } from '@/api/providerPage';
import { enterAccount } from '@/stores/accountActions';
import { explainAccountFailure } from '@/stores/accountFailure';
import { useSession } from '@/stores/sessionStore';
import { useFormat } from './useFormat';

/** `forgot` asks for a code by mail, and `reset` takes that code with a new password. */
export type SignInStep = 'signIn' | 'signUp' | 'forgot' | 'reset';

type Fields = Record<'email' | 'password' | 'code', string>;

export interface SignInForm {
  step: SignInStep;
  fields: Fields;
  errors: Partial<Fields>;
  failure?: string;
  busy: boolean;
  goTo: (step: SignInStep) => void;
  edit: (field: keyof Fields, text: string) => void;
  submit: () => void;
  continueWith: (provider: Provider) => void;
}

function findErrors(step: SignInStep, { email, password, code }: Fields, t: TFunction): Partial<Fields> {
  const errors: Partial<Fields> = {};
  if (!emailSchema.safeParse(email).success) errors.email = t('account.invalid.email');
  if (step === 'signIn' && !password) errors.password = t('account.invalid.noPassword');
  if ((step === 'signUp' || step === 'reset') && !passwordSchema.safeParse(password).success)
    errors.password = t('account.invalid.password', PASSWORD_LENGTH);
  if (step === 'reset' && code.trim().length !== RESET_CODE_LENGTH)
    errors.code = t('account.invalid.code', { digits: RESET_CODE_LENGTH });
  return errors;
}

export function useSignInForm(onSignedIn: () => void): SignInForm {
  const { t } = useTranslation();
  const { language } = useFormat();
  const lastEmail = useSession((session) => session.email);
  const [step, setStep] = useState<SignInStep>('signIn');
  const [fields, setFields] = useState<Fields>({ email: lastEmail ?? '', password: '', code: '' });
  const [errors, setErrors] = useState<Partial<Fields>>({});
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);

  function goTo(next: SignInStep): void {
    setStep(next);
    setErrors({});
    setFailure(undefined);
    if (next === 'reset') setFields((typed) => ({ ...typed, password: '', code: '' }));
  }

  function attempt(getSession: () => Promise<Session | null>, password = ''): void {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    void getSession()
      .then((session) => session && enterAccount(session, password).then(onSignedIn))
      .catch((error: unknown) => setFailure(explainAccountFailure(error)))
      .finally(() => setBusy(false));
  }

  async function send(): Promise<Session | null> {
    const { email, password } = fields;
    if (step === 'signIn') return signIn({ email, password });
    if (step === 'signUp') return signUp({ email, password });
    if (step === 'reset') return resetPassword(fields);
    await requestResetCode({ email, language });
    goTo('reset');
    return null;
  }

  return {
    step,
    fields,
    errors,
    failure,
    busy,
    goTo,
    edit: (field, text) => {
      setFields((typed) => ({ ...typed, [field]: text }));
      setErrors((shown) => ({ ...shown, [field]: undefined }));
    },
    submit: () => {
      const found = findErrors(step, fields, t);
      setErrors(found);
      if (Object.keys(found).length === 0) attempt(send, fields.password);
    },
    continueWith: (provider) =>
      attempt(async () => {
        const grant = await openProviderPage(provider);
        return grant && exchangeProviderCode(grant);
      }),
  };
}
