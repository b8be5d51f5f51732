// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function FavoritesScreen(
  _props: StaticScreenProps<{ tab?: 'spots' | 'routes' | 'groups' } | undefined>,
): ReactElement {
  return (
    <Screen title="Favorites" tab>
      {null}
    </Screen>
  );
}
