import { favoritesNamed } from '@city-guide/core/library';
import type { FavoriteGroup } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useLibraryPart } from '@/stores/libraryStore';
import { CheckMark } from './CheckMark';

interface GroupChoiceProps {
  group: FavoriteGroup;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

/** A group's row in a picker. */
export function GroupChoice({ group, role, checked, onPress }: GroupChoiceProps): ReactElement {
  const { t } = useTranslation();
  const count = useLibraryPart((library) => favoritesNamed(library, group.favoriteIds).length);
  return (
    <Row
      role={role}
      aria-checked={checked}
      label={group.name}
      detail={t('library.places', { count })}
      leading={<IconDisc icon="folder" fill={group.color} />}
      trailing={<CheckMark checked={checked} />}
      onPress={onPress}
    />
  );
}
