import { isAvailable, isReadyToStart, type RouteDraft, saveRoute, toStop } from '@city-guide/core/library';
import { TEXT_LIMITS } from '@city-guide/core/wire';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { FooterButton } from '@/components/library/FooterButton';
import { ModeChips } from '@/components/library/ModeChips';
import { OrderedPlaces } from '@/components/library/OrderedPlaces';
import { type Edited, RecordGate } from '@/components/library/RecordGate';
import { RouteLegs } from '@/components/library/RouteLegs';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useDraft } from '@/hooks/useDraft';
import { usePlaces } from '@/hooks/useLibraryPlaces';
import { deleteWithUndo } from '@/stores/libraryActions';

function RouteForm({ id, record, isStored, stop }: Edited<'routes'> & { stop?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blank] = useState<RouteDraft>({ id, name: '', mode: 'walk', stopIds: stop ? [stop] : [] });
  const { fields, edit, errors, saveThen, saveAndLeave, leaveAfter } = useDraft<RouteDraft>({
    base: record ?? blank,
    unsaved: !isStored,
    limits: { name: TEXT_LIMITS.routeName },
    store: saveRoute,
  });
  const places = usePlaces(fields.stopIds);
  const ready = isReadyToStart(places);
  const waiting = places.some(({ status }) => status === 'waiting');
  const openRoute = (where: { leg: number } | { start: true }): unknown =>
    saveThen(() => navigation.navigate('Route', { myRouteId: id, ...where }));

  return (
    <Screen
      layout="fill"
      title={t(record ? 'library.route.edit' : 'library.route.new')}
      actions={
        record && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => leaveAfter(deleteWithUndo({ routes: [id] }, record.name))}
          />
        )
      }
      footer={
        <>
          <FooterButton kind="secondary" label={t('common.save')} onPress={() => saveAndLeave()} />
          <FooterButton
            icon="navigate"
            label={t('library.route.start')}
            disabled={!ready}
            onPress={() => openRoute({ start: true })}
          />
        </>
      }
    >
      <OrderedPlaces
        stops
        places={places}
        onChange={(stopIds) => edit({ stopIds })}
        above={
          <>
            <TextField
              label={t('library.name')}
              placeholder={t('library.route.example')}
              value={fields.name}
              error={errors.name}
              onChangeText={(name) => edit({ name })}
            />
            <ModeChips value={fields.mode} onChange={(mode) => edit({ mode })} />
          </>
        }
        below={
          ready ? (
            <RouteLegs stops={places.filter(isAvailable).map(toStop)} onOpen={(leg) => openRoute({ leg })} />
          ) : (
            <Banner
              icon="information-circle"
              text={
                waiting
                  ? t('common.needsConnection')
                  : `${t('library.route.incomplete')} – ${t('library.route.incompleteHint')}`
              }
            />
          )
        }
      />
    </Screen>
  );
}

/** `stop` is the favorite that a new route begins with. */
export function MyRouteEditScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; stop?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordGate kind="routes" id={params?.id} title={t('library.tabs.routes')}>
      {(edited) => <RouteForm {...edited} stop={params?.stop} />}
    </RecordGate>
  );
}
