// A backup is gzipped JSON Lines: a header, batches of each table's rows, and an end mark.

export const FORMAT = 'flexshift-backup/1';

export interface Header {
  format: typeof FORMAT;
  version: string;
  /** The schema that the rows are in. */
  migrations: string[];
  tables: string[];
  /** Tasks that were still queued. */
  tasks: object[];
}

/** Rows stay JSON text, so only the database reads their numbers. */
export interface Batch {
  table: string;
  rows: string;
}

export interface EndMark {
  totalRows: number;
}

export type Progress = (line: string) => void;
