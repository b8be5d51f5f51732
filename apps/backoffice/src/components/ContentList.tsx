import Visibility from '@mui/icons-material/VisibilityOutlined';
import VisibilityOff from '@mui/icons-material/VisibilityOffOutlined';
import type { ReactElement, ReactNode } from 'react';
import {
  BulkUpdateButton,
  CreateButton,
  DataTable,
  List,
  SearchInput,
  SelectInput,
  type SortPayload,
  TopToolbar,
  useTranslate,
} from 'react-admin';
import { StatusChip } from './fields';

interface Props {
  /** The columns before the status. */
  children: ReactNode;
  filter?: ReactElement;
  actions?: ReactNode;
  sort?: SortPayload;
}

/** For a column that gives way in a narrow window, so that the name and the status stay in view. */
export const WIDE_ONLY = { display: { xs: 'none', md: 'table-cell' } };

const STATES = [
  { id: 'true', name: 'status.published' },
  { id: 'false', name: 'status.draft' },
];

function PublishButtons(): ReactElement {
  const translate = useTranslate();
  const button = (published: boolean, action: string, icon: ReactElement): ReactElement => (
    <BulkUpdateButton
      label={`list.${action}`}
      data={{ published }}
      icon={icon}
      mutationMode="pessimistic"
      confirmTitle={translate(`list.${action}`)}
      confirmContent={translate(`list.${action}Question`)}
    />
  );
  return (
    <>
      {button(true, 'publish', <Visibility />)}
      {button(false, 'unpublish', <VisibilityOff />)}
    </>
  );
}

/** The list that every kind of content has: search, a status, and publishing several at once. */
export function ContentList({ children, filter, actions, sort }: Props): ReactElement {
  const filters = [
    <SearchInput key="q" source="q" alwaysOn />,
    ...(filter ? [filter] : []),
    <SelectInput key="published" source="published" label="fields.status" choices={STATES} alwaysOn />,
  ];
  return (
    <List
      filters={filters}
      sort={sort ?? { field: 'updatedAt', order: 'DESC' }}
      perPage={25}
      exporter={false}
      empty={false}
      actions={
        <TopToolbar>
          {actions}
          <CreateButton variant="contained" />
        </TopToolbar>
      }
    >
      <DataTable rowClick="edit" bulkActionButtons={<PublishButtons />}>
        {children}
        <DataTable.Col source="published" label="fields.status" field={StatusChip} />
      </DataTable>
    </List>
  );
}
