import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IS_PREVIEW } from '@/constants/config';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const PITCH = space.xxxl;
const STEP_MS = 700;
const MARKS = Array.from({ length: Math.ceil((3 * size.phoneWidth) / PITCH) }, (_, index) => index);

/** Marks that never stop, which a screenshot cannot imitate. They are the point, so reduced motion keeps them. */
export function MovingBand(): ReactElement {
  const colors = useColors();
  const [shift] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(shift, {
        toValue: -PITCH,
        duration: STEP_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: !IS_PREVIEW,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [shift]);
  return (
    <View aria-hidden style={[styles.band, { backgroundColor: colors.accent }]}>
      <Animated.View testID="moving-band" style={[styles.marks, { transform: [{ translateX: shift }] }]}>
        {MARKS.map((index) => (
          <View key={index} style={styles.mark}>
            <Icon name="checkmark-circle" size={18} color="onFill" />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: space.xxl, overflow: 'hidden' },
  marks: { position: 'absolute', top: 0, bottom: 0, left: 0, flexDirection: 'row' },
  mark: { width: PITCH, alignItems: 'center', justifyContent: 'center' },
});
