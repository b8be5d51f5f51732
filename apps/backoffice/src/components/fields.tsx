import { hasExpired } from '@city-guide/core/coupons';
import { formatInCity } from '@city-guide/core/format';
import { isVisible } from '@city-guide/core/spots';
import { inLanguage } from '@city-guide/core/text';
import type { Notice, Spot } from '@city-guide/core/wire';
import { Chip } from '@mui/material';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import {
  Link,
  type RaRecord,
  useCreatePath,
  useRecordContext,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import { useCity, useLanguage } from '../hooks/useCity';

function statusOf(record: RaRecord, utcOffset: string): keyof typeof COLORS {
  const now = Date.now();
  if (!record.published) return 'draft';
  if (Date.parse(record.publishAt) > now) return 'scheduled';
  const isUp =
    'publishAt' in record ? !hasExpired(record as Notice, now) : isVisible(record as Spot, now, utcOffset);
  return isUp ? 'published' : 'ended';
}

const COLORS = { draft: 'default', scheduled: 'info', ended: 'default', published: 'success' } as const;

export function StatusChip(): ReactNode {
  const [record, translate, city] = [useRecordContext(), useTranslate(), useCity()];
  if (!record || !city) return null;
  const status = statusOf(record, city.utcOffset);
  return (
    <Chip
      size="small"
      label={translate(`status.${status}`)}
      color={COLORS[status]}
      variant={status === 'draft' ? 'filled' : 'outlined'}
    />
  );
}

/** An instant on the city's clock. */
export function CityTime({ source }: { source: string }): ReactNode {
  const [record, city, language] = [useRecordContext(), useCity(), useLanguage()];
  const instant = record?.[source] as string | undefined;
  return (
    instant &&
    city && (
      <span style={{ whiteSpace: 'nowrap' }}>
        {formatInCity(instant, 'dateTime', language, city.utcOffset)}
      </span>
    )
  );
}

/** A link as well as a clickable row, so that the keyboard reaches the form. */
export function NameLink(): ReactElement {
  const [record, resource = '', createPath] = [useRecordContext(), useResourceContext(), useCreatePath()];
  const name = inLanguage(useLanguage(), record?.name ?? record?.title, record?.nameEn ?? record?.titleEn);
  return (
    <Link
      to={createPath({ resource, type: 'edit', id: record?.id })}
      color="inherit"
      underline="hover"
      sx={{ fontWeight: 600 }}
      onClick={(event: MouseEvent) => event.stopPropagation()}
    >
      {name}
    </Link>
  );
}

export const choicesOf = (group: string, ids: readonly string[]): { id: string; name: string }[] =>
  ids.map((id) => ({ id, name: `${group}.${id}` }));
