// HANDOVER
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CityMapProps } from './types';

export function CityMap({ style }: CityMapProps): ReactElement {
  return <View style={[{ flex: 1 }, style]} />;
}
