import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';
import { GroupChip } from '@/components/library/GroupChip';
import { BROWSED_CATEGORIES, CATEGORY_LOOKS } from '@/constants/categories';
import { size } from '@/constants/theme';
import { useCouponSpotIds } from '@/hooks/useCouponSpotIds';
import { useScheme } from '@/hooks/useTheme';
import { choose, useBrowse } from '@/stores/browseStore';
import { ChipStrip } from './ChipStrip';

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { category, group, coupons } = useBrowse((state) => state.choices);
  const hasCoupons = useCouponSpotIds().size > 0;
  const light = useScheme() === 'light';
  const strip = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});

  // A tile on Home may choose a chip that lies beyond the edge of the screen.
  const left = lefts[category ?? (coupons ? 'coupons' : '')] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, left - 3 * size.touch) }), [left]);
  const noteLeft =
    (name: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      if (layout.width > 0) setLefts((known) => ({ ...known, [name]: layout.x }));
    };

  return (
    <ChipStrip ref={strip}>
      <GroupChip groupId={group} onChange={(groupId) => choose({ group: groupId })} />
      <Chip
        onMap
        label={t('browse.all')}
        selected={!category}
        onPress={() => choose({ category: undefined })}
      />
      {BROWSED_CATEGORIES.map((each) => (
        <Chip
          key={each}
          onMap
          icon={CATEGORY_LOOKS[each].icon}
          iconTint={light ? CATEGORY_LOOKS[each].color : undefined}
          label={t(`common.category.${each}`)}
          selected={each === category}
          onPress={() => choose({ category: each === category ? undefined : each })}
          onLayout={noteLeft(each)}
        />
      ))}
      {(hasCoupons || coupons) && (
        <Chip
          onMap
          icon="pricetag"
          label={t('browse.coupons')}
          selected={coupons ?? false}
          onPress={() => choose({ coupons: !coupons })}
          onLayout={noteLeft('coupons')}
        />
      )}
    </ChipStrip>
  );
}
