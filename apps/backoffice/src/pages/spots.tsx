import { CATEGORIES } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { BooleanInput, DataTable, NumberInput, SelectField, SelectInput, TextArrayInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ContentList, WIDE_ONLY } from '../components/ContentList';
import { ExportButton } from '../components/ExportButton';
import { choicesOf, CityTime, NameLink } from '../components/fields';
import { HazardsInput } from '../components/inputs/HazardsInput';
import { PhotosInput } from '../components/inputs/PhotosInput';
import { PositionInput } from '../components/inputs/PositionInput';
import { BilingualText, CityTimeInput, Text } from '../components/inputs/text';
import { Section, SideBySide } from '../components/layout';
import { formPages } from '../components/RecordPage';

export const CATEGORY_CHOICES = choicesOf('categories', CATEGORIES);

/** What only some categories have. A value that is set stays in view, whatever the category. */
function CategoryFields(): ReactElement {
  const [category, start, end, hazards, issues] = useWatch({
    name: ['category', 'eventStart', 'eventEnd', 'hazards', 'issuesFreeParking'],
  });
  return (
    <>
      {(category === 'event' || start || end) && (
        <Section title="sections.eventDates" hint="hints.cityTime">
          <SideBySide>
            <CityTimeInput source="eventStart" />
            <CityTimeInput source="eventEnd" helperText="hints.eventEnd" />
          </SideBySide>
        </Section>
      )}
      {(category === 'shelter' || hazards) && (
        <Section title="sections.hazards" hint="hints.hazards">
          <HazardsInput />
        </Section>
      )}
      {category === 'parking' && <NumberInput source="parkingCapacity" label="fields.parkingCapacity" />}
      {(category === 'shop' || issues) && (
        <BooleanInput source="issuesFreeParking" label="fields.issuesFreeParking" />
      )}
    </>
  );
}

function SpotFields(): ReactElement {
  return (
    <>
      <Section title="sections.basics" hint="hints.english">
        <SelectInput source="category" label="fields.category" choices={CATEGORY_CHOICES} isRequired />
        <BilingualText source="name" isRequired />
        <SideBySide>
          <Text source="nameKana" helperText="hints.nameKana" />
          <TextArrayInput source="aliases" label="fields.aliases" helperText="hints.aliases" autoSelect />
        </SideBySide>
        <BilingualText source="description" multiline minRows={3} />
      </Section>
      <CategoryFields />
      <Section title="sections.place" hint="hints.place">
        <PositionInput />
        <Text source="address" />
      </Section>
      <Section title="sections.entrance" hint="hints.entrance">
        <PositionInput within="entrance" folded />
      </Section>
      <Section title="sections.visiting">
        <SideBySide>
          <Text source="hours" multiline />
          <Text source="phone" type="tel" />
        </SideBySide>
      </Section>
      <Section title="fields.photos" hint="hints.photos">
        <PhotosInput />
      </Section>
    </>
  );
}

function SpotList(): ReactElement {
  const filter = (
    <SelectInput
      key="category"
      source="category"
      label="fields.category"
      choices={CATEGORY_CHOICES}
      alwaysOn
    />
  );
  return (
    <ContentList filter={filter} actions={<ExportButton />}>
      <DataTable.Col source="name" label="fields.name" field={NameLink} />
      <DataTable.Col source="category" label="fields.category">
        <SelectField source="category" choices={CATEGORY_CHOICES} noWrap />
      </DataTable.Col>
      <DataTable.Col source="address" label="fields.address" disableSort sx={WIDE_ONLY} />
      <DataTable.Col source="updatedAt" label="fields.updatedAt" sx={WIDE_ONLY} field={CityTime} />
    </ContentList>
  );
}

function EventList(): ReactElement {
  return (
    <ContentList actions={<ExportButton />} sort={{ field: 'startsAt', order: 'DESC' }}>
      <DataTable.Col source="name" label="fields.name" field={NameLink} />
      <DataTable.Col source="startsAt" label="fields.eventStart">
        <CityTime source="eventStart" />
      </DataTable.Col>
      <DataTable.Col source="eventEnd" label="fields.eventEnd" sx={WIDE_ONLY} field={CityTime} disableSort />
    </ContentList>
  );
}

export const spotPages = { list: SpotList, ...formPages(SpotFields, () => ({})) };
export const eventPages = { list: EventList, ...formPages(SpotFields, () => ({ category: 'event' })) };
