import { type EditableKind, editSchemas } from '@city-guide/core/admin';
import { isWithin, type LatLng } from '@city-guide/core/geo';
import type { City } from '@city-guide/core/wire';
import { set } from 'react-hook-form';

export type Values = Record<string, unknown>;
type Issue = NonNullable<
  ReturnType<(typeof editSchemas)[EditableKind]['safeParse']>['error']
>['issues'][number];

/** What the wire needs although a form may leave it empty. */
const BLANKS: Record<EditableKind, Values> = {
  spots: { description: '', address: '', photos: [], issuesFreeParking: false },
  notices: { body: '', oneTimeUse: false },
  transportGuides: { howTo: '', stops: [] },
  trialPrograms: { body: '', zoneSpotIds: [] },
  parkingProgram: {},
};

const COUPON_FIELDS = [
  'couponCode',
  'couponTerms',
  'couponTermsEn',
  'couponValidFrom',
  'couponValidTo',
  'oneTimeUse',
];

/** A form holds null or blank text where the wire has nothing. */
function withoutBlanks(value: unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => withoutBlanks(item) ?? {});
  if (typeof value === 'string') return value.trim() ? value : undefined;
  if (typeof value !== 'object' || value === null) return value ?? undefined;
  const filled = Object.entries(value)
    .map(([name, inner]) => [name, withoutBlanks(inner)])
    .filter(([, inner]) => inner !== undefined);
  return filled.length > 0 ? Object.fromEntries(filled) : undefined;
}

/** What is sent for a form's values. A coupon turned into news must not keep its code in the public feed. */
export function toEdit(kind: EditableKind, values: Values): Values {
  const edit = { ...(withoutBlanks(values) as Values) };
  if (kind === 'notices' && edit.type !== 'coupon') for (const field of COUPON_FIELDS) delete edit[field];
  return { ...BLANKS[kind], ...edit };
}

function toMessage(issue: Issue): string | { message: string; args: object } {
  if (issue.code === 'custom') return `rules.${issue.params?.rule}`;
  if (issue.code === 'invalid_type') return issue.expected === 'int' ? 'rules.whole' : 'rules.required';
  if (issue.code === 'too_big')
    return {
      message: `rules.most_${issue.origin === 'string' ? 'text' : 'number'}`,
      args: { max: issue.maximum },
    };
  if (issue.code === 'too_small') return { message: 'rules.least', args: { min: issue.minimum } };
  return issue.code === 'invalid_value' ? 'rules.choose' : 'rules.invalid';
}

/** Each field's error, by the rules that the server applies. */
export function findErrors(kind: EditableKind, values: Values, city?: City): Values {
  const edit = toEdit(kind, values);
  const errors: Values = {};
  const stops = Array.isArray(edit.stops) ? edit.stops.map((stop, index) => [`stops.${index}.`, stop]) : [];
  for (const [prefix, point] of [['', edit], ['entrance.', edit.entrance], ...stops] as [string, LatLng?][]) {
    if (city && point?.lat !== undefined && point.lng !== undefined && !isWithin(point, city.bounds))
      set(errors, `${prefix}lat`, 'rules.outside');
  }
  for (const issue of editSchemas[kind].safeParse(edit).error?.issues ?? [])
    set(errors, issue.path.join('.'), toMessage(issue));
  return errors;
}
