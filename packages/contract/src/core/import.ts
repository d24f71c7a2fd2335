import type { InferType } from 'yup';
import { flag, list, number, object, oneOf, string } from './fields';

// What every CSV upload takes and gives, so that one component can preview and import any of them.

/** Spread into the route's input. Without `commit`, nothing is saved. */
export const importInput = { commit: flag.optional() };

export const importRefusals = ['unreadable_file'] as const;

const importRow = object({
  /** Counted from the first row under the header, empty rows left out. */
  row: number,
  /** As a spreadsheet numbers it. */
  line: number,
  state: oneOf(['ready', 'skipped', 'error']),
  summary: string,
});
export type ImportRow = InferType<typeof importRow>;

export const importReply = object({
  ready: number,
  skipped: number,
  errors: number,
  imported: number,
  /** Errors first. Only the first few hundred of each state are listed. */
  rows: list(importRow),
  /** The headings of columns that hold something and are not read. */
  unread: list(string).optional(),
});
export type ImportReply = InferType<typeof importReply>;
