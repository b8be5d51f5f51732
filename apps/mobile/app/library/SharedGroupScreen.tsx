import { decodeGroup, saveSharedGroup, type SharedGroup, type SharedPlace } from '@city-guide/core/library';
import type { Spot } from '@city-guide/core/wire';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AwaitingContent } from '@/components/AwaitingContent';
import { Banner } from '@/components/Banner';
import { Hairline } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/IconDisc';
import { FooterButton } from '@/components/library/FooterButton';
import { Thumbnail } from '@/components/library/PlaceSummary';
import { SHARED_GROUP_PATH } from '@/components/library/ShareSheet';
import { Summary } from '@/components/library/Summary';
import { CityMap } from '@/components/map/CityMap';
import type { MapPin } from '@/components/map/types';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { APP_SCHEME, IS_PREVIEW } from '@/constants/config';
import { size, space } from '@/constants/theme';
import { useHasAllContent } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useCatalogue } from '@/hooks/useLibraryPlaces';
import { useColors } from '@/hooks/useTheme';
import { tryChange } from '@/stores/libraryActions';
import { newId } from '@/utils/newId';
import { showToast } from '@/utils/toast';

function MemberRow({ member }: { member: Spot | SharedPlace }): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const spot = 'id' in member ? member : undefined;
  return (
    <View accessible style={styles.inset}>
      <Summary
        picture={<Thumbnail category={member.category} url={spot?.photos[0]} />}
        title={local(member.name, spot?.nameEn)}
      >
        <Tag label={t(spot ? `spot.kind.${spot.category}` : 'library.share.sendersPlace')} />
      </Summary>
    </View>
  );
}

function Preview({ group, code }: { group: SharedGroup; code: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { find } = useCatalogue();
  // Fixed, so that a second tap on Save makes no second group.
  const [id] = useState(newId);
  const { name, color } = group;
  const members = useMemo(
    () =>
      group.members.flatMap((member): (Spot | SharedPlace)[] | Spot | SharedPlace =>
        typeof member === 'string' ? (find(member) ?? []) : member,
      ),
    [group, find],
  );
  const pins = useMemo(
    () =>
      members.map((member, index): MapPin => ({
        id: String(index),
        lat: member.lat,
        lng: member.lng,
        color,
        icon: 'id' in member ? member.category : 'myspot',
      })),
    [members, color],
  );
  const missing = group.members.length - members.length;

  async function save(): Promise<void> {
    if (
      !(await tryChange((library, now) => saveSharedGroup(library, { id, name, color }, members, newId, now)))
    )
      return;
    navigation.navigate('Tabs', { screen: 'Favorites', params: { tab: 'groups' } }, { pop: true });
    showToast(t('library.saved', { name }));
  }

  return (
    <Screen
      layout="fill"
      title={t('library.share.received')}
      footer={
        <>
          {IS_PREVIEW && (
            <FooterButton
              kind="secondary"
              label={t('library.share.openInApp')}
              onPress={() => openURL(`${APP_SCHEME}://${SHARED_GROUP_PATH}?g=${code}`)}
            />
          )}
          <FooterButton label={t('library.share.save')} disabled={members.length === 0} onPress={save} />
        </>
      }
    >
      <View style={styles.map}>
        <CityMap pins={pins} initialFit={members.length > 0 ? members : undefined} />
      </View>
      <FlatList
        tabIndex={0}
        data={members}
        renderItem={({ item }) => <MemberRow member={item} />}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <View style={[styles.heading, { borderBottomColor: colors.subtle }]}>
            <Summary picture={<IconDisc icon="folder" fill={color} size={size.field} />} title={name}>
              <Text size="small" color="textSecondary">
                {t('library.places', { count: members.length })}
              </Text>
            </Summary>
            {missing > 0 && (
              <Banner icon="information-circle" text={t('library.share.missing', { count: missing })} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

/** What a shared link opens. Nothing changes until the user saves a copy. */
export function SharedGroupScreen({
  route: { params },
}: StaticScreenProps<{ g?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const code = String(params?.g ?? '');
  const group = useMemo(() => decodeGroup(code), [code]);
  const complete = useHasAllContent();
  if (typeof group !== 'string' && complete) return <Preview key={code} group={group} code={code} />;
  return (
    <Screen title={t('library.share.received')}>
      {typeof group === 'string' ? (
        <EmptyState
          icon="unlink-outline"
          title={t(`library.share.${group}`)}
          hint={t(`library.share.${group}Hint`)}
        />
      ) : (
        <AwaitingContent />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%' },
  inset: { paddingHorizontal: space.lg },
  heading: { paddingHorizontal: space.lg, borderBottomWidth: space.sm },
});
