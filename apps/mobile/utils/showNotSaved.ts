import { i18n } from '@/languages';
import { reportError } from './reportError';
import { showToast } from './toast';

export function showNotSaved(error: unknown): void {
  reportError(error);
  showToast(i18n.t('common.notSaved'), { tone: 'error' });
}
