import { findFavorite, spotAsFavorite } from '@city-guide/core/library';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { deleteWithUndo, heart } from '@/stores/libraryActions';
import { useLibraryPart } from '@/stores/libraryStore';

interface FavoriteButtonProps {
  spot: Spot;
  /** For use over a photo. */
  floating?: boolean;
}

/** A tap asks for the opposite of what is shown, so a hasty second tap asks for the same again. */
export function FavoriteButton({ spot, floating }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().local(spot.name, spot.nameEn);
  const id = useLibraryPart((library) => findFavorite(library, 'spot', spot.id)?.id);
  return (
    <IconButton
      icon={id ? 'heart' : 'heart-outline'}
      color={id ? 'accent' : 'textSecondary'}
      label={t(id ? 'library.heart.remove' : 'library.heart.add', { name })}
      floating={floating}
      onPress={() => (id ? deleteWithUndo({ favorites: [id] }, name) : heart(spotAsFavorite(spot)))}
    />
  );
}
