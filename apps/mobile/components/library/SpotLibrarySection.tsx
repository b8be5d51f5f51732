import { spotAsFavorite } from '@city-guide/core/library';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { Memberships } from './Memberships';

export function SpotLibrarySection({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('library.group.section')}>
      <Memberships place={spotAsFavorite(spot)} />
    </Section>
  );
}
