import type { Page } from '@flexshift/contract/core/fields';
import { tuple, type ISchema } from 'yup';
import { invalid } from './refusal';

const DEFAULT_PAGE_SIZE = 30;

export interface PageRequest {
  cursor?: string | undefined;
  limit?: number | undefined;
}

/** How many rows to fetch: one more than the page, to learn whether another follows. */
export function fetchSize({ limit = DEFAULT_PAGE_SIZE }: PageRequest): number {
  return limit + 1;
}

export function cursorOf(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Cuts rows fetched with `fetchSize` to a page, whose cursor is its last row's sort key. */
export function pageOf<Row>(
  rows: Row[],
  request: PageRequest,
  keyOf: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, fetchSize(request) - 1);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? cursorOf(keyOf(last)) : null,
  };
}

export function wholeList<Row>(items: Row[]): Page<Row> {
  return { items, nextCursor: null };
}

/** The sort key in a cursor, checked against contract fields: `readCursor(input, [date, id])`. */
export function readCursor<Key extends [unknown, ...unknown[]]>(
  { cursor }: PageRequest,
  fields: { [Index in keyof Key]: ISchema<Key[Index]> },
): Key | null {
  if (!cursor) return null;
  try {
    return tuple<Key>(fields)
      .required()
      .validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString())) as Key;
  } catch {
    throw invalid('invalid_input', 'That cursor does not belong to this list', 'cursor');
  }
}
