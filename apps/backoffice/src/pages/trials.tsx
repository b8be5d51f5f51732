import type { ReactElement } from 'react';
import { DataTable, DateInput } from 'react-admin';
import { ContentList, WIDE_ONLY } from '../components/ContentList';
import { NameLink } from '../components/fields';
import { BilingualText, FormattedText, SpotsInput } from '../components/inputs/text';
import { Section, SideBySide } from '../components/layout';
import { formPages } from '../components/RecordPage';

function TrialFields(): ReactElement {
  return (
    <Section title="sections.basics" hint="hints.english">
      <BilingualText source="title" isRequired />
      <SideBySide>
        <DateInput source="startDate" label="fields.startDate" isRequired />
        <DateInput source="endDate" label="fields.endDate" isRequired />
      </SideBySide>
      <SpotsInput source="zoneSpotIds" category="trial_zone" />
      <FormattedText source="body" />
      <FormattedText source="bodyEn" />
    </Section>
  );
}

function TrialList(): ReactElement {
  return (
    <ContentList sort={{ field: 'startsAt', order: 'DESC' }}>
      <DataTable.Col source="name" label="fields.title" field={NameLink} />
      <DataTable.Col source="startsAt" label="fields.startDate" render={(program) => program.startDate} />
      <DataTable.Col source="endDate" label="fields.endDate" disableSort sx={WIDE_ONLY} />
    </ContentList>
  );
}

export const trialPages = { list: TrialList, ...formPages(TrialFields, () => ({})) };
