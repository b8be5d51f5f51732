import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CityMap } from '@/components/map/CityMap';
import type { MapPin } from '@/components/map/types';
import { Section } from '@/components/Section';
import { space } from '@/constants/theme';

interface MapAndTextProps<Pin> {
  pins: readonly Pin[];
  selectedPinId?: string;
  onPinPress: (id: string) => void;
  /** A tap on the map that hit no pin. */
  onPress?: () => void;
  /** Stays right under the map while the text scrolls. */
  caption?: ReactNode;
  children: ReactNode;
  /** After the text, each pin has a row under this title. */
  rowsTitle: string;
  renderRow: (pin: Pin) => ReactElement;
}

/** The map stands outside the scrolling text, so that the two never compete for a drag. */
export function MapAndText<Pin extends MapPin>({
  pins,
  onPinPress,
  caption,
  children,
  rowsTitle,
  renderRow,
  ...map
}: MapAndTextProps<Pin>): ReactElement {
  return (
    <>
      {pins.length > 0 && (
        <View style={styles.map}>
          <CityMap {...map} pins={pins} initialFit={pins} onPinPress={([id]) => id && onPinPress(id)} />
        </View>
      )}
      {caption}
      <FlatList
        tabIndex={0}
        data={pins}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            {children}
            {pins.length > 0 && (
              <View style={styles.rowsTitle}>
                <Section title={rowsTitle}>{null}</Section>
              </View>
            )}
          </>
        }
        contentContainerStyle={styles.text}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%' },
  // The rows are the section's body, so they begin where its padding would.
  rowsTitle: { marginBottom: -space.lg },
  text: { paddingBottom: space.lg },
});
