import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { NumberInput, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { BilingualText } from '../components/inputs/text';
import { Section } from '../components/layout';
import { RecordPage } from '../components/RecordPage';

const listOf = (category: string): string =>
  `/spots?filter=${encodeURIComponent(JSON.stringify({ category }))}`;

export function ParkingPage(): ReactElement {
  const translate = useTranslate();
  return (
    <RecordPage single={{ resource: 'parkingProgram', id: 'parking', title: translate('parking.title') }}>
      <Section title="parking.ticket" hint="parking.hint">
        <NumberInput source="freeMinutes" label="fields.freeMinutes" isRequired sx={{ maxWidth: 240 }} />
        <BilingualText source="rule" multiline minRows={4} isRequired />
      </Section>
      <Section title="parking.members" hint="parking.membersHint">
        <Stack direction="row" sx={{ gap: 1 }}>
          {['parking', 'issuing_shop'].map((category) => (
            <Button key={category} variant="outlined" component={Link} to={listOf(category)}>
              {translate(`categories.${category}`)}
            </Button>
          ))}
        </Stack>
      </Section>
    </RecordPage>
  );
}
