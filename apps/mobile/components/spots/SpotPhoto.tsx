import { isSpot, type Place } from '@city-guide/core/spots';
import type { ComponentProps, ReactElement } from 'react';
import { Photo } from '@/components/Photo';
import { CATEGORY_LOOKS } from '@/constants/categories';

interface SpotPhotoProps extends Pick<ComponentProps<typeof Photo>, 'style' | 'iconSize' | 'label'> {
  spot: Place;
  index?: number;
}

/** A spot's photo, or its category's icon where that is missing or broken. */
export function SpotPhoto({ spot, index = 0, ...props }: SpotPhotoProps): ReactElement {
  const { icon, color } = CATEGORY_LOOKS[spot.category];
  return <Photo url={isSpot(spot) ? spot.photos[index] : undefined} icon={icon} tint={color} {...props} />;
}
