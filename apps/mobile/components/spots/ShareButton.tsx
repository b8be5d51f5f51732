import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { shareLink } from '@/utils/shareLink';
import { showToast } from '@/utils/toast';

export function ShareButton({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const lines = new Set([local(spot.name, spot.nameEn), spot.name, spot.address].filter(Boolean));
  const share = (): void =>
    void shareLink([...lines].join('\n'), `spots/${encodeURIComponent(spot.id)}`).then(
      (outcome) => outcome === 'copied' && showToast(t('spot.linkCopied')),
      () => showToast(t('spot.shareFailed'), { tone: 'error' }),
    );
  return <IconButton icon="share-outline" label={t('spot.share')} onPress={share} />;
}
