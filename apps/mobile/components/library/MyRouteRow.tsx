import { isIncomplete, isReadyToStart } from '@city-guide/core/library';
import type { MyRoute } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { size } from '@/constants/theme';
import { usePlaces } from '@/hooks/useLibraryPlaces';
import { useColors } from '@/hooks/useTheme';
import { deleteWithUndo } from '@/stores/libraryActions';
import { MODE_ICONS } from './ModeChips';
import { Summary } from './Summary';
import { SwipeRow } from './SwipeRow';

export function MyRouteRow({ route: { id, name, mode, stopIds } }: { route: MyRoute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const stops = usePlaces(stopIds).filter(({ status }) => status !== 'gone');
  const edit = (): void => navigation.navigate('MyRouteEdit', { id });
  return (
    <SwipeRow
      name={name}
      onPress={edit}
      edit={edit}
      onDelete={() => deleteWithUndo({ routes: [id] }, name)}
      shortcut={
        <Button
          small
          kind="tinted"
          label={t('library.route.start')}
          aria-label={t('library.route.startNamed', { name })}
          disabled={!isReadyToStart(stops)}
          onPress={() => navigation.navigate('Route', { myRouteId: id, start: true })}
        />
      }
    >
      <Summary
        picture={<IconDisc icon={MODE_ICONS[mode]} fill={colors.accentFill} size={size.field} />}
        title={name}
      >
        <Text size="small" color="textSecondary">
          {`${t(`library.route.${mode}`)} · ${t('library.route.stops', { count: stops.length })}`}
        </Text>
        {isIncomplete(stops) && <Tag tone="danger" label={t('library.route.incomplete')} />}
        {stops.some(({ status }) => status === 'waiting') && <Tag label={t('common.needsConnection')} />}
      </Summary>
    </SwipeRow>
  );
}
