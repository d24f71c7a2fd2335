import type { ImportReply, ImportRow } from '@flexshift/contract/core/import';
import { formatCount } from '@flexshift/rules/format';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { invalid, type Refusal } from '../refusal';
import type { CellReader } from './cells';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 20;
const COLUMNS_SEARCHED_FOR_UNREAD = 100;
const ROWS_LISTED_PER_STATE = 200;

export interface Column<Value = unknown> {
  /** Headings that it goes by, in any case or spacing. Messages use the first, and the earliest found wins. */
  names: [string, ...string[]];
  read: CellReader<Value>;
  /** The column may be missing, and its cells empty. */
  optional?: boolean;
}

type Columns = Record<string, Column>;

export type ValuesOf<Wanted extends Columns> = {
  [Key in keyof Wanted]: Wanted[Key] extends Column<infer Value>
    ? Value | (Wanted[Key] extends { optional: boolean } ? undefined : never)
    : never;
};

type Place = Pick<ImportRow, 'row' | 'line'>;

export interface Sheet<Wanted extends Columns> {
  rows: (Place & { values: ValuesOf<Wanted> })[];
  errors: (Place & { message: string })[];
  /** The headings of other columns that hold something. */
  unread: string[];
}

function unreadable(message: string): Refusal {
  return invalid('unreadable_file', message);
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable('That is not a UTF-8 text file. In your spreadsheet, save it as "CSV UTF-8".');
  }
}

function recordsOf(text: string, delimiter: string, options: Options): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

function tidy(cell = ''): string {
  return cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

function keyOf(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\d£]/gu, '');
}

/** Where a column's heading is in a row. A note in brackets after it is allowed. */
function placesOf({ names }: Column, record: string[]): number[] {
  for (const headings of [record, record.map((heading) => heading.replace(/[([].*/s, ''))]) {
    const keys = headings.map(keyOf);
    const found = names.map(keyOf).find((name) => keys.includes(name));
    if (found) return keys.flatMap((key, index) => (key === found ? [index] : []));
  }
  return [];
}

interface Header {
  separator: string;
  /** Rows above it. */
  above: number;
  record: string[];
}

/** The first row, under any separator, that names the most columns. */
function findHeader(text: string, columns: Column[]): Header {
  let best = { separator: ',', above: 0, record: [] as string[], found: 0 };
  for (const separator of SEPARATORS) {
    const top = recordsOf(text, separator, {
      to: ROWS_SEARCHED_FOR_HEADER,
      skip_records_with_error: true,
    });
    for (const [above, record] of top.entries()) {
      const found = columns.filter((column) => placesOf(column, record).length > 0).length;
      if (found > best.found) best = { separator, above, record, found };
    }
  }
  const missing = columns.filter(
    (column) => !column.optional && placesOf(column, best.record).length === 0,
  );
  if (missing.length > 0) {
    const names = missing.map((column) => `"${column.names[0]}"`).join(', ');
    throw unreadable(
      `The file has no column headed ${names}. Add a header row that names ${missing.length > 1 ? 'them' : 'it'}.`,
    );
  }
  const repeated = columns.find((column) => placesOf(column, best.record).length > 1);
  if (repeated) throw unreadable(`The file has two "${repeated.names[0]}" columns. Remove one.`);
  return best;
}

/** The rows under the header that are not empty, with their line numbers. */
function bodyOf(
  text: string,
  header: Header,
  maxRows: number,
): { line: number; record: string[] }[] {
  const body: { line: number; record: string[] }[] = [];
  const headings = header.record.map(keyOf).join();
  let line = 0;
  const keep = (cells: string[]): null => {
    line++;
    if (line <= header.above || !cells.some((cell) => /\S/.test(cell))) return null;
    if (cells.map(keyOf).join() === headings) return null;
    if (body.push({ line, record: cells.map(tidy) }) > maxRows) {
      throw unreadable(
        `The file has more than ${formatCount(maxRows)} rows. Split it into smaller files.`,
      );
    }
    return null;
  };
  try {
    recordsOf(text, header.separator, { on_record: keep });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Line ${line + 1} opens a quotation mark that is never closed.`);
  }
  if (body.length === 0) throw unreadable('The file has no rows under its header.');
  return body;
}

/** Reads an uploaded CSV file as spreadsheets save it. A bad row is listed, and a bad file is refused. */
export function readCsv<const Wanted extends Columns>(
  bytes: Uint8Array,
  { columns, maxRows }: { columns: Wanted; maxRows: number },
): Sheet<Wanted> {
  const text = textOf(bytes);
  if (text.trim() === '') throw unreadable('The file is empty.');
  const header = findHeader(text, Object.values(columns));
  const width = header.record.findLastIndex((heading) => tidy(heading) !== '') + 1;
  const placed = Object.entries(columns).map(([key, column]) => ({
    key,
    ...column,
    index: placesOf(column, header.record)[0] ?? -1,
  }));

  const body = bodyOf(text, header, maxRows);
  const unread = header.record
    .slice(0, COLUMNS_SEARCHED_FOR_UNREAD)
    .filter(
      (heading, index) =>
        tidy(heading) &&
        !placed.some((column) => column.index === index) &&
        body.some(({ record }) => record[index]),
    )
    .map((heading) => tidy(heading).slice(0, 40));

  const sheet: Sheet<Wanted> = { rows: [], errors: [], unread };
  for (const [before, { line, record }] of body.entries()) {
    const values: Record<string, unknown> = {};
    const faults: string[] = [];
    if (record.slice(width).some(Boolean)) {
      faults.push(
        'It has more cells than the header has names. Put quotation marks around a value that holds the separator',
      );
    }
    for (const {
      key,
      names: [name],
      read,
      optional,
      index,
    } of placed) {
      const cell = record[index];
      values[key] = cell ? read.read(cell) : undefined;
      if (!cell && !optional) faults.push(`${name} is empty`);
      if (cell && values[key] === undefined)
        faults.push(`${name} "${cell.slice(0, 40)}" is not ${read.expects}`);
    }
    const row = before + 1;
    if (faults.length > 0) sheet.errors.push({ row, line, message: faults.join('. ') });
    else sheet.rows.push({ row, line, values: values as ValuesOf<Wanted> });
  }
  return sheet;
}

/** An upload's reply, from what became of each row that was read and the errors of those that were not. */
export function importReplyOf(
  outcomes: ImportRow[],
  errors: Sheet<Columns>['errors'],
  committed: boolean | undefined,
): ImportReply {
  const all = [
    ...outcomes.map(({ row, line, state, summary }) => ({ row, line, state, summary })),
    ...errors.map(({ row, line, message }) => ({
      row,
      line,
      state: 'error' as const,
      summary: message,
    })),
  ].sort((a, b) => a.row - b.row);
  const inState = (state: ImportRow['state']): ImportRow[] =>
    all.filter((row) => row.state === state);
  const [failed, ready, skipped] = [inState('error'), inState('ready'), inState('skipped')];
  return {
    ready: ready.length,
    skipped: skipped.length,
    errors: failed.length,
    imported: committed ? ready.length : 0,
    rows: [failed, ready, skipped].flatMap((rows) => rows.slice(0, ROWS_LISTED_PER_STATE)),
  };
}
