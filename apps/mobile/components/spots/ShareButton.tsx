import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { appLink, hasShareSheet, sendLink } from '@/utils/sharing';
import { showToast } from '@/utils/toast';

export function ShareButton({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const name = local(spot.name, spot.nameEn);
  const link = appLink(`spots/${encodeURIComponent(spot.id)}`);
  const lines = new Set([name, spot.name, spot.address].filter(Boolean));
  const share = (): void =>
    void sendLink(name, link, [...lines].join('\n')).then(
      () => !hasShareSheet() && showToast(t('spot.linkCopied')),
      () => showToast(t('spot.shareFailed'), { tone: 'error' }),
    );
  return <IconButton icon="share-outline" label={t('spot.share')} onPress={share} />;
}
