import Download from '@mui/icons-material/FileDownloadOutlined';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, useListContext, useNotify } from 'react-admin';
import { fetchSpotsCsv } from '../api/dataProvider';

const DOWNLOAD_MS = 60_000;

function download(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** Exports every spot that the list's search and filters match. */
export function ExportButton(): ReactElement {
  const { resource, filterValues, sort, total } = useListContext();
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchSpotsCsv(resource, { filter: filterValues, sort }),
    onSuccess: (blob) => download(blob, `${resource}.csv`),
    onError: ({ message }) => notify(message, { type: 'error' }),
  });
  return (
    <Button label="list.export" onClick={() => mutate()} disabled={isPending || !total}>
      <Download />
    </Button>
  );
}
