import './messages';
import { isPlainDate } from '@flexshift/rules/time/dates';
import { parseInstant } from '@flexshift/rules/time/instants';
import * as yup from 'yup';

// Every field is required; add `.optional()` or `.nullable()` to loosen one, and `.label()` to
// name it in messages. Input fields check and tidy what people type. `string`, `number`, `flag`
// and `page` describe replies.

type Text = yup.StringSchema<string>;
type Numeric = yup.NumberSchema<number>;

export const object = yup.object;
export const string: Text = yup.string().defined();
export const number: Numeric = yup.number().defined();
export const flag: yup.BooleanSchema<boolean> = yup.boolean().required();

/** A transform for text. yup's own, such as `trim()`, throw when they are sent a list or an object. */
export function tidy(change: (text: string) => string): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? change(value) : value);
}

const lowerCase = tidy((text) => text.toLowerCase());

/** Text that may be empty. PostgreSQL can store neither a NUL nor half a surrogate pair. */
export function freeText(maxLength: number): Text {
  return string
    .transform(tidy((text) => text.trim()))
    .max(maxLength)
    .test(
      'storable',
      '${path} has a character that cannot be saved',
      (value) => !/[\0\p{Cs}]/u.test(value ?? ''),
    );
}

export function text(maxLength: number): Text {
  return freeText(maxLength).test('filled', '${path} is required', (value) => value !== '');
}

export function wholeNumber(min: number, max: number): Numeric {
  return number.integer().min(min).max(max);
}

export function oneOf<const Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value> {
  return yup.string<Value>().defined().oneOf(values);
}

export function list<Item>(
  item: yup.ISchema<Item>,
  maxLength?: number,
): yup.ArraySchema<Item[], yup.AnyObject> {
  const items = yup.array(item).defined();
  return maxLength === undefined ? items : items.max(maxLength);
}

/** A list in a query string: `weekdays=1,2,3`. */
export function commaList<Item>(
  item: yup.ISchema<Item>,
  maxLength: number,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return list(item, maxLength).transform((value: unknown) =>
    typeof value === 'string' ? value.split(',') : value,
  );
}

export const id: Text = string
  .transform(lowerCase)
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, '${path} is not a valid id');

export const slug: Text = text(80)
  .transform(lowerCase)
  .matches(/^[a-z\d-]+$/, '${path} is not on the list');

export const email: Text = text(254).transform(lowerCase).email().label('Email');

export const date: Text = string.test(
  'date',
  '${path} must be a real date, like 2027-02-01',
  (value) => value == null || isPlainDate(value),
);

export const clockTime: Text = string.matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  '${path} must be a time, like 20:00',
);

/** A UK wall-clock time or a time with an offset, which comes out as an `Instant`. */
export const instant: Text = string
  .transform(tidy((text) => parseInstant(text) ?? text))
  .test(
    'instant',
    '${path} must be a real date and time, like 2027-02-01T20:00',
    (value) => value == null || parseInstant(value) !== null,
  );

/** Up to £1,000 an hour. */
export const hourlyPence: Numeric = wholeNumber(1, 100_000);

export const byId = object({ id });

/** A manager names the worker. A worker leaves it out, and sees only their own. */
export const whose = { workerId: id.label('Worker').optional() };

export const MAX_PAGE_SIZE = 200;

/** Spread into the input of a route that replies with a `page`. */
export const paging = {
  cursor: text(500).optional(),
  limit: wholeNumber(1, MAX_PAGE_SIZE).optional(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item>(item: yup.ISchema<Item>): yup.ObjectSchema<Page<Item>> {
  return object({ items: list(item), nextCursor: string.nullable() }) as yup.ObjectSchema<
    Page<Item>
  >;
}

/** The reply of a route with nothing to say. */
export const done = object({ ok: flag });
