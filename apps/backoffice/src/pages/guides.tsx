import { TRANSPORT_MODES } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { ArrayInput, DataTable, SelectField, SelectInput, SimpleFormIterator } from 'react-admin';
import { ContentList, WIDE_ONLY } from '../components/ContentList';
import { choicesOf, CityTime, NameLink } from '../components/fields';
import { PositionInput } from '../components/inputs/PositionInput';
import { BilingualText, FormattedText } from '../components/inputs/text';
import { Section } from '../components/layout';
import { formPages } from '../components/RecordPage';

const MODES = choicesOf('modes', TRANSPORT_MODES);

function GuideFields(): ReactElement {
  return (
    <>
      <Section title="sections.basics" hint="hints.english">
        <SelectInput source="mode" label="fields.mode" choices={MODES} isRequired />
        <BilingualText source="title" isRequired />
        <BilingualText source="serviceNotice" multiline helperText="hints.serviceNotice" />
        <FormattedText source="howTo" />
        <FormattedText source="howToEn" />
        <BilingualText source="fares" multiline minRows={2} />
      </Section>
      <Section title="sections.stops">
        <ArrayInput source="stops" label={false}>
          <SimpleFormIterator getItemLabel={(index) => String(index + 1)} disableClear>
            <BilingualText source="name" isRequired />
            <PositionInput folded />
          </SimpleFormIterator>
        </ArrayInput>
      </Section>
    </>
  );
}

function GuideList(): ReactElement {
  return (
    <ContentList>
      <DataTable.Col source="name" label="fields.title" field={NameLink} />
      <DataTable.Col source="category" label="fields.mode">
        <SelectField source="mode" choices={MODES} noWrap />
      </DataTable.Col>
      <DataTable.Col source="updatedAt" label="fields.updatedAt" sx={WIDE_ONLY} field={CityTime} />
    </ContentList>
  );
}

export const guidePages = { list: GuideList, ...formPages(GuideFields, () => ({})) };
