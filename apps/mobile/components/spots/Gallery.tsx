import type { Spot } from '@city-guide/core/wire';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { size, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { SpotPhoto } from './SpotPhoto';

export function Gallery({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().local(spot.name, spot.nameEn);
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, size.phoneWidth));
  const [page, setPage] = useState(0);
  const total = spot.photos.length;
  if (total === 0) return <SpotPhoto spot={spot} iconSize={size.touch} style={styles.placeholder} />;

  const turnTo = (next: number): void => pager.current?.scrollTo({ x: ((next + total) % total) * width });
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={total > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {spot.photos.map((_, index) => (
          <SpotPhoto
            key={index}
            spot={spot}
            index={index}
            iconSize={size.touch}
            label={t('spot.photo', { name, number: index + 1, total })}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={styles.controls}>
          <Tag icon="images-outline" label={`${page + 1} / ${total}`} />
          <IconButton
            floating
            icon="chevron-forward"
            label={t('spot.nextPhoto')}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { width: '100%', aspectRatio: 3 },
  photo: { aspectRatio: 4 / 3 },
  controls: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
