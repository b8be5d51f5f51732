import type { SavedPlace } from '@city-guide/core/library';
import { useNavigation } from '@react-navigation/native';

/** Opens a favorite's own screen. */
export function useOpenPlace(): (place: SavedPlace) => void {
  const navigation = useNavigation();
  return ({ favorite: { kind, refId: id } }) =>
    kind === 'spot' ? navigation.navigate('SpotDetail', { id }) : navigation.navigate('MySpotEdit', { id });
}
