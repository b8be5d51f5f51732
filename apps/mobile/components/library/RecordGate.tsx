import { liveRecord } from '@city-guide/core/library';
import type { LibraryKind, LibraryRecord } from '@city-guide/core/wire';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLibraryPart, useLibraryStatus } from '@/stores/libraryStore';
import { useSession } from '@/stores/sessionStore';
import { newId } from '@/utils/newId';
import { LibraryGate } from './LibraryGate';

export interface Edited<Kind extends LibraryKind> {
  id: string;
  /** Missing until a new one is saved. One that a sync deletes stays, so that edits to it can still be saved. */
  record: LibraryRecord<Kind> | undefined;
  isStored: boolean;
}

interface RecordGateProps<Kind extends LibraryKind> {
  kind: Kind;
  /** Missing for a new record. */
  id: string | undefined;
  title: string;
  children: (edited: Edited<Kind>) => ReactNode;
}

/** Shows a record's screen once the library is read, or says that there is no such record. */
export function RecordGate<Kind extends LibraryKind>({
  kind,
  id: asked,
  title,
  children,
}: RecordGateProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const [freshId] = useState(newId);
  const id = asked ?? freshId;
  const stored = useLibraryPart((library) => liveRecord(library, kind, id));
  const ownerId = useSession((session) => session.ownerId);
  const [seen, setSeen] = useState({ record: stored, ownerId });
  if (stored && (stored !== seen.record || ownerId !== seen.ownerId)) setSeen({ record: stored, ownerId });
  // An account's record must not stay open for whoever comes next. The guest's move with a sign-in.
  const isStillTheirs = seen.record?.id === id && (seen.ownerId === null || seen.ownerId === ownerId);
  const record = stored ?? (isStillTheirs ? seen.record : undefined);
  const ready = useLibraryStatus() === 'ready';
  if (ready && (record || asked === undefined))
    return <Fragment key={id}>{children({ id, record, isStored: stored !== undefined })}</Fragment>;
  return (
    <Screen title={title} layout="fill">
      <LibraryGate>
        <EmptyState
          icon="help-circle-outline"
          title={t('library.notFound.title')}
          hint={t('library.notFound.hint')}
        />
      </LibraryGate>
    </Screen>
  );
}
