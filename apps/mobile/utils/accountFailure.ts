import { t } from 'i18next';
import { RequestError } from '@/api/client';
import { NotSavedError } from '@/stores/createDocument';
import { reportError } from './reportError';

const EXPLAINED = [
  'wrong_credentials',
  'email_taken',
  'wrong_code',
  'rate_limited',
  'provider_refused',
  'provider_away',
  'unauthorized',
] as const;

/** What to tell the user when a call about their account has failed. */
export function explainAccountFailure(error: unknown): string {
  if (error instanceof NotSavedError) return t('common.notSaved');
  if (!(error instanceof RequestError)) {
    reportError(error);
    return t('account.failure.other');
  }
  if (error.status === undefined) return t('account.failure.unreachable');
  return t(`account.failure.${EXPLAINED.find((code) => code === error.code) ?? 'other'}`);
}
