import { LRUCache } from 'lru-cache';
import type { AnyObjectSchema, Schema } from 'yup';

const MAX_NARROWED = 50;

/** Left out, the field passes, has no default, and cannot be made required by another. */
function needsNoCheckIfAbsent(field: Schema): boolean {
  return (
    field.deps.length === 0 && field.isValidSync(undefined) && field.cast(undefined) === undefined
  );
}

/**
 * Gives the schema without the optional fields that an input leaves out. yup takes as long over
 * those as over the rest, and a search has fifteen.
 */
export function narrowing(schema: AnyObjectSchema): (input: object) => AnyObjectSchema {
  const optional = Object.entries(schema.fields as Record<string, Schema>)
    .filter(([, field]) => needsNoCheckIfAbsent(field))
    .map(([name]) => name);
  const narrowed = new LRUCache<string, AnyObjectSchema, string[]>({
    max: MAX_NARROWED,
    memoMethod: (_key, _stale, { context: absent }) => schema.omit(absent),
  });
  return (input) => {
    const absent = optional.filter((name) => !(name in input));
    return absent.length === 0 ? schema : narrowed.memo(absent.join(), { context: absent });
  };
}
