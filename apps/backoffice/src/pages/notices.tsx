import { toIso } from '@city-guide/core/time';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  DataTable,
  RadioButtonGroupInput,
  type RaRecord,
  SelectField,
  SelectInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ContentList, WIDE_ONLY } from '../components/ContentList';
import { choicesOf, CityTime, NameLink } from '../components/fields';
import { BilingualText, CityTimeInput, FormattedText, SpotsInput, Text } from '../components/inputs/text';
import { Section, SideBySide } from '../components/layout';
import { formPages } from '../components/RecordPage';
import { Redemptions } from './Redemptions';

const TYPES = choicesOf('noticeTypes', ['news', 'coupon']);

function NoticeFields(): ReactElement {
  const isCoupon = useWatch({ name: 'type' }) === 'coupon';
  return (
    <>
      <Section title="sections.basics" hint="hints.english">
        <RadioButtonGroupInput source="type" label="fields.type" choices={TYPES} helperText={false} />
        <BilingualText source="title" isRequired />
      </Section>
      {isCoupon && (
        <Section title="noticeTypes.coupon" hint="hints.cityTime">
          <Text source="couponCode" helperText="hints.couponCode" isRequired />
          <BilingualText source="couponTerms" multiline minRows={2} />
          <SideBySide>
            <CityTimeInput source="couponValidFrom" helperText="hints.couponWindow" />
            <CityTimeInput source="couponValidTo" helperText="hints.couponWindow" />
          </SideBySide>
          <BooleanInput source="oneTimeUse" label="fields.oneTimeUse" />
        </Section>
      )}
      <Section title="fields.body">
        <FormattedText source="body" />
        <FormattedText source="bodyEn" />
        <SpotsInput source="spotIds" />
      </Section>
      <Section title="sections.schedule" hint="hints.cityTime">
        <SideBySide>
          <CityTimeInput source="publishAt" helperText="hints.publishAt" isRequired />
          <CityTimeInput source="expireAt" helperText="hints.expireAt" />
        </SideBySide>
      </Section>
    </>
  );
}

const couponCount = (status: string) => (notice: RaRecord) =>
  notice.type === 'coupon' ? notice.redemptions?.[status] : null;

function NoticeList(): ReactElement {
  const filter = (
    <SelectInput key="category" source="category" label="fields.type" choices={TYPES} alwaysOn />
  );
  return (
    <ContentList filter={filter} sort={{ field: 'startsAt', order: 'DESC' }}>
      <DataTable.Col source="name" label="fields.title" field={NameLink} />
      <DataTable.Col source="category" label="fields.type">
        <SelectField source="type" choices={TYPES} noWrap />
      </DataTable.Col>
      <DataTable.Col source="startsAt" label="fields.publishAt" sx={WIDE_ONLY}>
        <CityTime source="publishAt" />
      </DataTable.Col>
      <DataTable.Col
        label="redemptions.accepted"
        sx={WIDE_ONLY}
        align="right"
        render={couponCount('accepted')}
      />
      <DataTable.Col
        label="redemptions.duplicate"
        sx={WIDE_ONLY}
        align="right"
        render={couponCount('duplicate')}
      />
    </ContentList>
  );
}

export const noticePages = {
  list: NoticeList,
  ...formPages(NoticeFields, () => ({ type: 'news', publishAt: toIso(Date.now()) }), <Redemptions />),
};
