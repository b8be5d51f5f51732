import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
  DataTable,
  Pagination,
  ReferenceManyField,
  SelectField,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { choicesOf, CityTime } from '../components/fields';
import { Section } from '../components/layout';

const STATUSES = choicesOf('redemptions', ['accepted', 'duplicate', 'invalid']);

/** Each use of a coupon, newest first. */
export function Redemptions(): ReactNode {
  const [notice, translate] = [useRecordContext(), useTranslate()];
  if (notice?.type !== 'coupon' || !notice.redemptions) return null;
  return (
    <Box sx={{ p: 2 }}>
      <Section title="redemptions.title" hint="redemptions.hint">
        <Typography sx={{ mb: 1, fontWeight: 600 }}>
          {translate('redemptions.counts', notice.redemptions)}
        </Typography>
        <ReferenceManyField
          reference="redemptions"
          target="noticeId"
          perPage={10}
          pagination={<Pagination />}
          empty={<></>}
        >
          <DataTable bulkActionButtons={false} rowClick={false}>
            <DataTable.Col source="redeemedAt" label="redemptions.redeemedAt" field={CityTime} disableSort />
            <DataTable.Col source="receivedAt" label="redemptions.receivedAt" field={CityTime} disableSort />
            <DataTable.Col source="device" label="redemptions.device" disableSort />
            <DataTable.Col label="redemptions.result">
              <SelectField source="status" choices={STATUSES} />
            </DataTable.Col>
          </DataTable>
        </ReferenceManyField>
      </Section>
    </Box>
  );
}
