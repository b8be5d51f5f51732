import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CityMap } from '@/components/map/CityMap';
import type { MapPin } from '@/components/map/types';
import { useColors } from '@/hooks/useTheme';

interface MapAndTextProps {
  pins: readonly MapPin[];
  selectedPinId?: string;
  onPinPress: (id: string) => void;
  /** A tap on the map that hit no pin. */
  onPress?: () => void;
  /** Stays right under the map while the text scrolls. */
  caption?: ReactNode;
  children: ReactNode;
}

/** The map stands outside the scrolling text, so that the two never compete for a drag. */
export function MapAndText({ pins, onPinPress, caption, children, ...map }: MapAndTextProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.card }]}>
      {pins.length > 0 && (
        <View style={styles.map}>
          <CityMap {...map} pins={pins} initialFit={pins} onPinPress={([id]) => id && onPinPress(id)} />
        </View>
      )}
      {caption}
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.text}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { height: '36%' },
  text: { flexGrow: 1 },
});
