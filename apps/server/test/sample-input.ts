import type { Route } from '@flexshift/contract/core/route';
import { addDays, weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

export interface Sampling {
  now: string;
  /** The id to put in a field, such as `id`, `siteId` or `ids`. */
  idFor(field: string): string;
  /** Also fill the fields that may be left out. */
  optionals?: boolean;
}

const TEXT_BY_NAME: [RegExp, string][] = [
  [/newPassword/, 'another-demo-password'],
  [/password/i, 'demo-password'],
  [/email/i, 'somebody-new@demo.example'],
  [/postcode/i, 'LS1 4AP'],
  [/phone/i, '07700 900123'],
  [/^(roles?|roleId|skills)$/, 'warehouse-operative'],
  [/^q$/, 'warehouse'],
  [/companyNumber/, '09876543'],
  [/vatNumber/, 'GB123456789'],
  [/sortCode/, '089999'],
  [/accountNumber/, '66374958'],
  [/niNumber/i, 'AB123456C'],
  [/taxCode/i, '1257L'],
  [/socCode/, '9252'],
];

const IS_END = /^(end|ends|to$|until|last|expires)|(End|To|Until|ExpiresOn)$/;

function sampleText(name: string, field: SchemaDescription, sampling: Sampling) {
  const has = (test: string) => field.tests.some((it) => it.name === test);
  const accepts = (text: string) =>
    field.tests.some(({ params }) => params?.regex instanceof RegExp && params.regex.test(text));
  const today = ukDateOf(sampling.now);
  const monday = addDays(weekStartOf(today), 70);
  if (accepts('00000000-0000-4000-8000-000000000000') && !accepts('text'))
    return sampling.idFor(name);
  if (has('instant')) return `${monday}T${IS_END.test(name) ? '17:00' : '09:00'}`;
  if (has('date'))
    return name === 'dob'
      ? '1990-05-05'
      : /week/i.test(name)
        ? weekStartOf(today)
        : addDays(monday, IS_END.test(name) ? 13 : 0);
  if (accepts('09:00')) return IS_END.test(name) ? '17:00' : '09:00';
  return TEXT_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'Sample';
}

function sampleNumber(name: string, field: SchemaDescription, sampling: Sampling) {
  const bound = (which: string) =>
    field.tests.find((test) => test.name === which)?.params?.[which] as number | undefined;
  const usual = /Pence$/.test(name)
    ? 1500
    : /minutes$/i.test(name)
      ? 60
      : /year/i.test(name)
        ? Number(sampling.now.slice(0, 4)) - 1
        : 1;
  return Math.min(Math.max(usual, bound('min') ?? -Infinity), bound('max') ?? Infinity);
}

function sample(name: string, description: SchemaFieldDescription, sampling: Sampling): unknown {
  const field = description as SchemaDescription;
  if (field.oneOf?.length) return field.oneOf[0];
  if (field.type === 'boolean') return true;
  if (field.type === 'number') return sampleNumber(name, field, sampling);
  if (field.type === 'string') return sampleText(name, field, sampling);
  if (field.type === 'array')
    return [
      sample(
        name,
        (field as SchemaInnerTypeDescription).innerType as SchemaFieldDescription,
        sampling,
      ),
    ];
  const fields = Object.entries((field as SchemaObjectDescription).fields ?? {}) as [
    string,
    SchemaDescription,
  ][];
  return Object.fromEntries(
    fields
      .filter(
        ([key, child]) =>
          !child.optional || (sampling.optionals && key !== 'cursor' && key !== 'limit'),
      )
      .map(([key, child]) => [key, sample(key, child, sampling)]),
  );
}

/** A plausible input for any route, from its schema and its fields' names. */
export function sampleInput(route: Route, sampling: Sampling) {
  const input = (route.input ? sample('', route.input.describe(), sampling) : {}) as Record<
    string,
    unknown
  >;
  return route.upload ? { ...input, file: Buffer.from('a,b\n1,2\n') } : input;
}
