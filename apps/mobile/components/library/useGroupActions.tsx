import {
  duplicateGroup,
  gpxFileName,
  isAvailable,
  isIncomplete,
  type SavedPlace,
  toGpx,
} from '@city-guide/core/library';
import type { FavoriteGroup } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showRefusal, tryChange } from '@/stores/libraryActions';
import { newId } from '@/utils/newId';
import { exportGpx } from '@/utils/sharing';
import { showToast } from '@/utils/toast';
import type { Action } from './MoreButton';
import { ShareSheet } from './ShareSheet';

interface GroupActions {
  /** Each is missing while the group has too few places for it. */
  showOnMap?: Action;
  plan?: Action;
  share?: Action;
  /** The rarer ones. */
  others: Action[];
  /** To be rendered: the share sheet, while it is open. */
  sheet: ReactNode;
}

/** What can be done with a group, from its row and from its form. */
export function useGroupActions(
  group: Pick<FavoriteGroup, 'id' | 'name' | 'color'>,
  places: readonly SavedPlace[],
): GroupActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sharing, setSharing] = useState(false);
  const { id: groupId } = group;
  const name = group.name.trim();
  const available = places.filter(isAvailable);

  async function duplicate(): Promise<void> {
    const id = newId();
    if (!(await tryChange((library, now) => duplicateGroup(library, groupId, id, now)))) return;
    showToast(t('library.group.duplicated'), {
      action: { label: t('library.open'), onPress: () => navigation.navigate('GroupEdit', { id }) },
    });
  }

  async function writeGpx(): Promise<void> {
    // A file with places silently missing would pass for the whole group.
    if (places.some(({ status }) => status === 'waiting')) return showRefusal(t('common.needsConnection'));
    await exportGpx(gpxFileName(name), toGpx(name, available)).catch(() =>
      showRefusal(t('library.group.gpxFailed')),
    );
  }

  const copy: Action = { label: t('library.group.duplicate'), icon: 'copy-outline', onPress: duplicate };
  if (available.length === 0) return { others: [copy], sheet: null };
  const plan: Action = {
    label: t('library.plan.title'),
    icon: 'trail-sign-outline',
    onPress: () => navigation.navigate('PlanRoute', { groupId }),
  };
  return {
    showOnMap: {
      label: t('library.group.showOnMap'),
      icon: 'map-outline',
      onPress: () => navigation.navigate('Tabs', { screen: 'Map', params: { groupId } }, { pop: true }),
    },
    plan: isIncomplete(available) ? undefined : plan,
    share: { label: t('library.share.title'), icon: 'share-outline', onPress: () => setSharing(true) },
    others: [{ label: t('library.group.gpx'), icon: 'download-outline', onPress: writeGpx }, copy],
    sheet: sharing && <ShareSheet group={group} places={places} onClose={() => setSharing(false)} />,
  };
}
