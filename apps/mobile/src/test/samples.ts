import type { ReplyOf, Route } from '@flexshift/contract/core/route';
import type { Schema } from 'yup';

/** Any text in a reply may be a date or an instant, and this reads as both. */
const ANY_TEXT = '2027-01-14';

/** A value with a schema's shape and no meaning: one item in each list, the first of each choice. */
function sampleOf(schema: Schema, name = ''): unknown {
  const [choice] = schema.describe().oneOf;
  if (choice !== undefined) return choice;
  if (name === 'nextCursor') return null;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.fields).map(([key, field]) => [key, sampleOf(field, key)]),
      );
    case 'array':
      return [sampleOf(schema.innerType)];
    case 'number':
      return 1;
    case 'boolean':
      return false;
    default:
      return ANY_TEXT;
  }
}

export function sampleReply<R extends Route>(route: R, fields?: Partial<ReplyOf<R>>): ReplyOf<R> {
  return { ...sampleOf(route.reply), ...fields };
}
