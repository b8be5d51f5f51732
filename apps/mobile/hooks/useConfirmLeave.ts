import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/dialogStore';

/** Asks before a changed form is left. Call the returned function once it is saved, to leave unasked. */
export function useConfirmLeave(changed: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  const ask = (): Promise<boolean> =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
