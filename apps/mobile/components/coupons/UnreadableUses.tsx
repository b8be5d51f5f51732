import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { redemptionsDocument } from '@/stores/redemptionStore';

export function UnreadableUses(): ReactElement | null {
  const { t } = useTranslation();
  const unreadable = redemptionsDocument.useStore(({ status }) => status === 'unreadable');
  if (!unreadable) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      text={t('coupons.unreadable')}
      action={{ label: t('common.retry'), onPress: redemptionsDocument.load }}
    />
  );
}
