import { RequestError } from '@/api/client';
import { i18n } from '@/languages';
import { reportError } from '@/utils/reportError';
import { NotSavedError } from './createDocument';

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
  if (error instanceof NotSavedError) return i18n.t('common.notSaved');
  if (!(error instanceof RequestError)) {
    reportError(error);
    return i18n.t('account.failure.other');
  }
  if (error.status === undefined) return i18n.t('account.failure.unreachable');
  return i18n.t(`account.failure.${EXPLAINED.find((code) => code === error.code) ?? 'other'}`);
}
