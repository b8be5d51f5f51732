import { type ReactElement, type ReactNode, useState } from 'react';
import { Create, Edit, type HttpError, SimpleForm, useResourceContext } from 'react-admin';
import { kindOf } from '../api/dataProvider';
import { findErrors, toEdit, type Values } from '../formValues';
import { useCity } from '../hooks/useCity';
import { FormFooter } from './FormFooter';

const PAGE = { maxWidth: 960, mb: 4, '& .MuiCard-root': { overflow: 'visible' } };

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
    <SimpleForm
      defaultValues={defaultValues}
      validate={(values) => findErrors(kind, values, city)}
      toolbar={<FormFooter error={error} />}
      warnWhenUnsavedChanges
    >
      {children}
    </SimpleForm>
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
