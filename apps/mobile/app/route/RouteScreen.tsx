// HANDOVER
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function RouteScreen(
  _props: StaticScreenProps<{
    spotId?: string;
    mySpotId?: string;
    lat?: number;
    lng?: number;
    name?: string;
    mode?: 'walk' | 'car';
    myRouteId?: string;
    leg?: number;
    start?: boolean;
  }>,
): ReactElement {
  return <Screen title="Route">{null}</Screen>;
}
