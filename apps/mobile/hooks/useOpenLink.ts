import { classifyLink } from '@city-guide/core/markdown';
import { useLinkTo } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/utils/toast';

/** Opens an https or tel link outside the app, and one of our own inside it. It opens nothing else. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const open = async (url: string): Promise<void> => {
    const link = classifyLink(url);
    if (!link) throw new Error('Not a link that we open');
    if (link.kind === 'own') linkTo(link.path);
    else await openURL(link.url);
  };
  return (url) => void open(url).catch(() => showToast(t('common.linkFailed'), { tone: 'error' }));
}
