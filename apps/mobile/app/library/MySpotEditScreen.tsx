import { isWithin, type LatLng } from '@city-guide/core/geo';
import { type MySpotDraft, saveMySpot } from '@city-guide/core/library';
import { CATEGORIES, latLngSchema, TEXT_LIMITS } from '@city-guide/core/wire';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AwaitingContent } from '@/components/AwaitingContent';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ChipField } from '@/components/library/ChipField';
import { FooterButton } from '@/components/library/FooterButton';
import { Memberships } from '@/components/library/Memberships';
import { type Edited, RecordGate } from '@/components/library/RecordGate';
import { CityMap } from '@/components/map/CityMap';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { space } from '@/constants/theme';
import { useAddressLookup } from '@/hooks/useAddressLookup';
import { useCity } from '@/hooks/useCityContent';
import { useDraft } from '@/hooks/useDraft';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { deleteMySpot } from '@/stores/libraryActions';
import { useLocation } from '@/stores/locationStore';

const LIMITS = {
  name: TEXT_LIMITS.mySpotName,
  memo: TEXT_LIMITS.memo,
  addressLabel: TEXT_LIMITS.addressLabel,
};

function MySpotForm({ id, record, isStored, start }: Edited<'mySpots'> & { start: LatLng }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keyboardShown = useKeyboardShown();
  const [blank] = useState<MySpotDraft>({
    id,
    name: '',
    memo: '',
    category: 'sightseeing',
    lat: start.lat,
    lng: start.lng,
  });
  const [pin, setPin] = useState<LatLng>();
  const lookup = useAddressLookup(pin ?? (record?.addressLabel === undefined ? blank : null));
  const { fields, edit, errors, saveThen, saveAndLeave, leaveAfter } = useDraft<MySpotDraft>({
    base: record ?? blank,
    unsaved: !isStored || (record?.addressLabel === undefined && lookup.label !== undefined),
    limits: LIMITS,
    store: (library, draft, now) =>
      saveMySpot(library, { ...draft, addressLabel: draft.addressLabel ?? lookup.label }, now),
  });
  // What is typed or stored is never replaced: a newer address is only offered.
  const address = fields.addressLabel ?? lookup.label ?? '';
  const movePin = ({ lat, lng }: LatLng): void => {
    setPin({ lat, lng });
    edit({ lat, lng });
  };
  const showFavorites = (): void =>
    navigation.navigate('Tabs', { screen: 'Favorites', params: { tab: 'spots' } }, { pop: true });

  return (
    <Screen
      layout="fill"
      title={t(record ? 'library.mySpot.edit' : 'library.mySpot.new')}
      actions={
        record && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => leaveAfter(deleteMySpot(record))}
          />
        )
      }
      footer={
        <>
          {record && (
            <FooterButton
              kind="secondary"
              icon="navigate"
              label={t('common.route')}
              onPress={() => saveThen(() => navigation.navigate('Route', { mySpotId: id }))}
            />
          )}
          <FooterButton label={t('common.save')} onPress={() => saveAndLeave(showFavorites)} />
        </>
      }
    >
      <View style={keyboardShown ? styles.foldedMap : styles.map}>
        <CityMap
          initialFit={[blank]}
          draggablePin={{ position: { lat: fields.lat, lng: fields.lng }, onMove: movePin }}
          onPress={movePin}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <Text size="caption" color="textSecondary">
          {t('library.mySpot.pinHint')}
        </Text>
        <TextField
          label={t('library.name')}
          placeholder={t('library.mySpot.example')}
          value={fields.name}
          error={errors.name}
          onChangeText={(name) => edit({ name })}
        />
        <TextField
          label={t('library.mySpot.address')}
          value={address}
          hint={address ? undefined : lookup.hint}
          error={errors.addressLabel}
          onChangeText={(addressLabel) => edit({ addressLabel })}
        />
        {pin && lookup.label && lookup.label !== address ? (
          <Button
            small
            kind="tinted"
            label={t('library.mySpot.useAddress', { label: lookup.label })}
            onPress={() => edit({ addressLabel: lookup.label })}
          />
        ) : null}
        <ChipField label={t('library.mySpot.category')}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_LOOKS[category].icon}
              label={t(`common.category.${category}`)}
              selected={category === fields.category}
              onPress={() => edit({ category })}
            />
          ))}
        </ChipField>
        <TextField
          multiline
          label={t('library.mySpot.memo')}
          value={fields.memo}
          error={errors.memo}
          onChangeText={(memo) => edit({ memo })}
        />
        {isStored && <Memberships place={{ kind: 'myspot', refId: id }} />}
      </ScrollView>
    </Screen>
  );
}

/** With no position given, a new spot begins where the user is if that is in town, or else at its start. */
export function MySpotEditScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; lat?: number; lng?: number }>): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const [position] = useState(() => useLocation.getState().position);
  const here = position && (!city || isWithin(position, city.bounds)) ? position : undefined;
  const given = latLngSchema.safeParse(params).data;
  const title = t('library.mySpot.label');
  return (
    <RecordGate kind="mySpots" id={params?.id} title={title}>
      {(edited) => {
        const start = edited.record ?? given ?? here ?? city?.start;
        if (start) return <MySpotForm {...edited} start={start} />;
        return (
          <Screen title={title}>
            <AwaitingContent />
          </Screen>
        );
      }}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%' },
  /** It gives its room to the keyboard, and stays loaded. */
  foldedMap: { height: 1, overflow: 'hidden' },
  fields: { padding: space.lg, paddingTop: space.sm, gap: space.md },
});
