import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  BooleanInput,
  DeleteButton,
  type HttpError,
  SaveButton,
  useDataProvider,
  useNotify,
  useRecordContext,
  useResourceContext,
  useSaveContext,
  useTranslate,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { useErrorText } from '../hooks/useErrorText';
import { useIsUploading } from './inputs/AddPhotos';
import { StickyFooter } from './layout';

/** After a refusal, lets the editor compare with the newer version and then save over it on purpose. */
function ConflictActions(): ReactElement {
  const [translate, notify, dataProvider] = [useTranslate(), useNotify(), useDataProvider()];
  const [record, resource = '', { save }] = [useRecordContext(), useResourceContext(), useSaveContext()];
  const { handleSubmit } = useFormContext();
  const overwrite = handleSubmit(async (values) => {
    const saveOver = (revision: number) => save?.({ ...values, revision });
    await dataProvider.getOne(resource, { id: record?.id }).then(
      ({ data }) => saveOver(data.revision),
      // Revision 0 makes a deleted item anew, under the id that favorites hold.
      ({ status, message }: HttpError) => (status === 404 ? saveOver(0) : notify(message, { type: 'error' })),
    );
  });
  return (
    <Stack direction="row" sx={{ gap: 1, mt: 1, flexWrap: 'wrap' }}>
      <Button variant="outlined" href={location.href} target="_blank">
        {translate('form.openNewer')}
      </Button>
      <Button onClick={overwrite}>{translate('form.overwrite')}</Button>
    </Stack>
  );
}

/** The photos that the server's refusal names, which the browser still has. */
function NamedPhotos({ said = '' }: { said?: string }): ReactNode {
  return said
    .match(/\/photos\/\S+/g)
    ?.map((path) => (
      <Box
        key={path}
        component="img"
        src={path}
        alt={path}
        sx={{ height: 48, ml: 1, verticalAlign: 'top' }}
      />
    ));
}

export function FormFooter({ error }: { error?: HttpError }): ReactElement {
  const [errorText, translate, isUploading] = [useErrorText(), useTranslate(), useIsUploading()];
  const isListed = useResourceContext() !== 'parkingProgram';
  const refusal = error && (
    <Alert severity="error" square>
      <AlertTitle>{translate('form.notSaved')}</AlertTitle>
      {errorText(error)}
      <NamedPhotos said={error.body ?? undefined} />
      {error.status === 409 && <ConflictActions />}
    </Alert>
  );
  return (
    <StickyFooter above={refusal}>
      <SaveButton disabled={isUploading} />
      {isListed && (
        <BooleanInput source="published" label="fields.published" helperText={false} sx={{ flex: 1 }} />
      )}
      {isListed && (
        <DeleteButton
          mutationMode="pessimistic"
          confirmContent="form.deleteQuestion"
          confirmColor="warning"
        />
      )}
    </StickyFooter>
  );
}
