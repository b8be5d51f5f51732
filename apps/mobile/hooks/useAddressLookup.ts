import type { LatLng } from '@city-guide/core/geo';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureOf, fetchPlaceLabel } from '@/api/routes';
import { useConnection } from '@/stores/connectionStore';
import { useFormat } from './useFormat';

/** The address at a position, or a hint that says why there is none yet. Null asks for nothing. */
export function useAddressLookup(position: LatLng | null): { label?: string; hint?: string } {
  const { t } = useTranslation();
  const { language } = useFormat();
  const online = useConnection((connection) => connection.online);
  const { data, error } = useQuery({
    queryKey: ['address', position?.lat, position?.lng, language],
    queryFn: ({ signal }) => fetchPlaceLabel(position!, language, signal),
    enabled: position !== null && online,
    gcTime: 0,
  });
  if (!position || data !== undefined) return { label: data };
  if (online && !error) return { hint: t('library.mySpot.lookingUp') };
  const offline = failureOf(error, online) === 'offline';
  return { hint: t(offline ? 'library.mySpot.addressOffline' : 'library.mySpot.addressFailed') };
}
