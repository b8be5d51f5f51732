import { Alert, AlertTitle, Button, Stack, Typography } from '@mui/material';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  BooleanInput,
  Create,
  DeleteButton,
  Edit,
  type HttpError,
  SaveButton,
  SimpleForm,
  Toolbar,
  useDataProvider,
  useNotify,
  useRecordContext,
  useResourceContext,
  useSaveContext,
  useTranslate,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { kindOf } from '../api/dataProvider';
import { findErrors, toEdit, type Values } from '../formValues';
import { useCity } from '../hooks/useCity';
import { useErrorText } from '../hooks/useErrorText';

const PAGE = { maxWidth: 960, mb: 4, '& .MuiCard-root': { overflow: 'visible' } };
const SaveError = createContext<HttpError | undefined>(undefined);

/** After a refusal, lets the editor compare with the newer version and then save over it on purpose. */
function ConflictActions(): ReactElement {
  const [translate, notify, dataProvider] = [useTranslate(), useNotify(), useDataProvider()];
  const [record, resource = '', { save }] = [useRecordContext(), useResourceContext(), useSaveContext()];
  const { handleSubmit } = useFormContext();
  const overwrite = handleSubmit(async (values) => {
    try {
      const { data } = await dataProvider.getOne(resource, { id: record?.id });
      await save?.({ ...values, revision: data.revision });
    } catch (error) {
      notify((error as Error).message, { type: 'error' });
    }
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

function FormFooter(): ReactElement {
  const [error, errorText, translate] = [useContext(SaveError), useErrorText(), useTranslate()];
  const isListed = useResourceContext() !== 'parkingProgram';
  return (
    <Stack sx={{ position: 'sticky', bottom: 0, zIndex: 3 }}>
      {error && (
        <Alert severity="error" square>
          <AlertTitle>{translate('form.notSaved')}</AlertTitle>
          {errorText(error)}
          {error.status === 409 && <ConflictActions />}
        </Alert>
      )}
      <Toolbar sx={{ gap: 3, '&.RaToolbar-mobileToolbar': { position: 'static' } }}>
        <SaveButton />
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
      </Toolbar>
    </Stack>
  );
}

interface Props {
  children: ReactNode;
  /** Makes this the page for a new record, which starts with these values. */
  fresh?: Values;
  /** For a record that has no list. */
  single?: { resource: string; id: string; title: string };
  below?: ReactNode;
}

/** The page that creates or edits a record. A save waits for the server, and a failed one leaves the form as typed. */
export function RecordPage({ children, fresh, single, below }: Props): ReactElement {
  const kind = kindOf(useResourceContext(single) ?? '');
  const city = useCity();
  const [error, setError] = useState<HttpError>();
  const [defaultValues] = useState(fresh && { published: false, ...fresh });
  const shared = {
    sx: PAGE,
    actions: false,
    transform: (values: Values) => toEdit(kind, values),
    mutationOptions: {
      onMutate: () => setError(undefined),
      onError: (failure: Error) => setError(failure as HttpError),
    },
  } as const;
  const form = (
    <SaveError value={error}>
      <SimpleForm
        defaultValues={defaultValues}
        validate={(values) => findErrors(kind, values, city)}
        toolbar={<FormFooter />}
        warnWhenUnsavedChanges
      >
        {children}
      </SimpleForm>
    </SaveError>
  );
  if (fresh)
    return (
      <Create {...shared} redirect="list">
        {form}
      </Create>
    );
  return (
    <Edit
      {...shared}
      {...single}
      mutationMode="pessimistic"
      redirect={single ? false : 'list'}
      // Loading the record again would replace what has been typed.
      queryOptions={{ refetchOnWindowFocus: false, refetchOnReconnect: false }}
    >
      {form}
      {below}
    </Edit>
  );
}

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  const translate = useTranslate();
  return (
    <Stack component="section" sx={{ width: '100%', mb: 2 }}>
      <Typography component="h2" variant="subtitle1" sx={{ fontWeight: 700 }}>
        {translate(title)}
      </Typography>
      {hint && (
        <Typography variant="body2" color="text.secondary" sx={{ mb: 1 }}>
          {translate(hint)}
        </Typography>
      )}
      {children}
    </Stack>
  );
}

export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack
      direction={{ xs: 'column', md: 'row' }}
      sx={{ columnGap: 2, width: '100%', '& > *': { flex: 1, minWidth: 0 } }}
    >
      {children}
    </Stack>
  );
}

/** A resource's create and edit pages, from its fields. */
export function formPages(
  Fields: () => ReactElement,
  fresh: () => Values,
  below?: ReactNode,
): Record<'create' | 'edit', () => ReactElement> {
  return {
    create: () => (
      <RecordPage fresh={fresh()}>
        <Fields />
      </RecordPage>
    ),
    edit: () => (
      <RecordPage below={below}>
        <Fields />
      </RecordPage>
    ),
  };
}
