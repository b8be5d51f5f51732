import { isWithin } from '@city-guide/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { followUser, useBrowse } from '@/stores/browseStore';
import { requestLocation, useLocation } from '@/stores/locationStore';
import { openSystemSettings } from '@/utils/systemSettings';
import { showToast } from '@/utils/toast';

/** Follows the user, asking for permission if need be, or says why it cannot. */
export function LocateButton(): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const city = useCity();
  const inTown = useLocation(({ position }) => Boolean(position && city && isWithin(position, city.bounds)));
  const following = useBrowse((state) => state.aim === 'user') && inTown;

  const locate = async (): Promise<void> => {
    followUser();
    if (!useLocation.getState().position) await requestLocation();
    const { permission, position, simulated } = useLocation.getState();
    if (permission === 'denied')
      showToast(t('browse.location.denied'), {
        action: { label: t('common.openSettings'), onPress: openSystemSettings },
      });
    else if (!position) showToast(t('browse.location.searching'));
    else if (city && simulated)
      showToast(t('browse.location.simulated', { place: local(city.start.name.ja, city.start.name.en) }));
    else if (city && !isWithin(position, city.bounds)) showToast(t('browse.location.outside'));
  };
  return (
    <IconButton
      floating
      icon={following ? 'locate' : 'locate-outline'}
      color={following ? 'accent' : 'text'}
      label={t('browse.location.button')}
      accessibilityState={{ selected: following }}
      onPress={() => void locate()}
    />
  );
}
