import { isAvailable, isIncomplete, minutesSaved, saveRoute, toStop } from '@city-guide/core/library';
import { type FavoriteGroup, ROUTE_STOPS, type TravelMode } from '@city-guide/core/wire';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ModeChips } from '@/components/library/ModeChips';
import { PlaceChoice, toggled } from '@/components/library/PlaceChoice';
import { RecordGate } from '@/components/library/RecordGate';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePlaces } from '@/hooks/useLibraryPlaces';
import { type QuickestOrder, useQuickestOrder } from '@/hooks/useQuickestOrder';
import { limitMessage, showRefusal, tryChange } from '@/stores/libraryActions';
import { newId } from '@/utils/newId';

function Saving({ quickest }: { quickest: QuickestOrder }): ReactElement | null {
  const { t } = useTranslation();
  const { duration } = useFormat();
  switch (quickest.status) {
    case 'off':
      return null;
    case 'loading':
      return <Banner icon="time-outline" text={t('library.plan.working')} />;
    case 'failed': {
      const reason = t(quickest.offline ? 'common.needsConnection' : 'library.route.unavailable');
      const action = { label: t('common.retry'), onPress: quickest.retry };
      return (
        <Banner
          icon="alert-circle"
          tone="danger"
          text={t('library.plan.failed', { reason })}
          action={action}
        />
      );
    }
    case 'ready': {
      const [minutes, total] = [minutesSaved(quickest), duration(quickest.durationSec)];
      const text = t(minutes > 0 ? 'library.plan.saves' : 'library.plan.already', { minutes, total });
      return <Banner icon="flash" tone="success" text={text} />;
    }
  }
}

function Planner({ group }: { group: FavoriteGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const [mode, setMode] = useState<TravelMode>('walk');
  const [reorder, setReorder] = useState(false);
  const [picked, setPicked] = useState<string[]>();
  const members = usePlaces(group.favoriteIds).filter(isAvailable);
  const chosenIds = picked ?? members.slice(0, ROUTE_STOPS.max).map((member) => member.id);
  const chosen = members.filter((member) => chosenIds.includes(member.id));
  const quickest = useQuickestOrder(reorder && !isIncomplete(chosen) ? chosen.map(toStop) : null, mode);
  const stops = quickest.status === 'ready' ? quickest.order.flatMap((index) => chosen[index] ?? []) : chosen;
  const others = members.filter((member) => !chosen.includes(member));

  function toggle(memberId: string): void {
    const next = toggled(chosenIds, memberId);
    if (next.length > ROUTE_STOPS.max) showRefusal(limitMessage('stops'));
    else setPicked(next);
  }

  async function create(): Promise<void> {
    const route = { id, name: group.name, mode, stopIds: stops.map((stop) => stop.id) };
    if (await tryChange((library, now) => saveRoute(library, route, now)))
      navigation.dispatch(StackActions.replace('MyRouteEdit', { id }));
  }

  return (
    <Screen
      title={t('library.plan.title')}
      footer={
        <Button
          label={t('library.plan.create')}
          disabled={isIncomplete(chosen)}
          busy={quickest.status === 'loading'}
          onPress={create}
          style={styles.fill}
        />
      }
    >
      <ModeChips value={mode} onChange={setMode} />
      <Card rows>
        <SwitchRow
          label={t('library.plan.quickest')}
          detail={t('library.plan.quickestHint')}
          value={reorder}
          onChange={setReorder}
        />
      </Card>
      <Saving quickest={quickest} />
      <Text bold role="heading">
        {t('library.plan.choose', { count: chosen.length, max: ROUTE_STOPS.max })}
      </Text>
      <Card rows>
        {(reorder ? [...stops, ...others] : members).map((place) => (
          <PlaceChoice
            key={place.id}
            place={place}
            checked={stops.includes(place)}
            number={stops.indexOf(place) + 1 || undefined}
            onPress={() => toggle(place.id)}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function PlanRouteScreen({ route: { params } }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordGate kind="groups" id={params?.groupId ?? ''} title={t('library.plan.title')}>
      {({ record }) => record && <Planner group={record} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
