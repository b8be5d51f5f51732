import { encodeGroup, isAvailable, type SavedPlace } from '@city-guide/core/library';
import type { FavoriteGroup } from '@city-guide/core/wire';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { API_URL } from '@/constants/config';
import { space } from '@/constants/theme';
import { hasShareSheet, sendLink } from '@/utils/sharing';
import { showToast } from '@/utils/toast';

export const SHARED_GROUP_PATH = 'shared-group';

interface ShareSheetProps {
  group: Pick<FavoriteGroup, 'name' | 'color'>;
  places: readonly SavedPlace[];
  onClose: () => void;
}

export function ShareSheet({ group, places, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const ownCount = places.filter((place) => isAvailable(place) && place.mySpot).length;
  const code = encodeGroup(group, places);
  const url = `${API_URL}/${SHARED_GROUP_PATH}?g=${code}`;

  async function send(): Promise<void> {
    try {
      await sendLink(group.name, url);
    } catch {
      return setFailed(true);
    }
    onClose();
    if (!hasShareSheet()) showToast(t('library.share.copied'));
  }

  return (
    <PickerSheet title={group.name} onClose={onClose}>
      <View style={styles.content}>
        {code === null ? (
          <Banner icon="alert-circle" tone="danger" text={t('library.share.tooBig')} />
        ) : (
          <>
            <Text color="textSecondary">{t('library.share.about')}</Text>
            {ownCount > 0 && (
              <Banner icon="eye" tone="accent" text={t('library.share.own', { count: ownCount })} />
            )}
            <TextField
              readOnly
              selectTextOnFocus
              label={t('library.share.link')}
              value={url}
              error={failed ? t('library.share.failed') : undefined}
            />
            <Button
              icon={hasShareSheet() ? 'share-outline' : 'copy-outline'}
              label={t(hasShareSheet() ? 'library.share.send' : 'library.share.copy')}
              onPress={send}
            />
          </>
        )}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
