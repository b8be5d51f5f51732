import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { type MapRequest, showRequest } from '@/stores/browseStore';

/** Takes the screen's params as one request and clears them, so that the same request can be made again. */
export function useMapRequest(request: MapRequest | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!request || !Object.values(request).some(Boolean)) return;
    showRequest(request);
    navigation.dispatch({ type: 'REPLACE_PARAMS', payload: { params: {} } });
  }, [request, navigation]);
}
