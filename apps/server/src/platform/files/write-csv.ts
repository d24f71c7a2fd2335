import type { FileReply } from '@flexshift/contract/core/route';
import { stringify } from 'csv-stringify/sync';

/** Numbers are written as numbers, and money as pounds to two places. Only text is guarded. */
export type Cell = string | number | { pence: number } | null;

/** A heading, and how to get its cell from a row. */
export type CsvColumn<Row> = [heading: string, cellOf: (row: Row) => Cell];

// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function textOf(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  return typeof cell === 'number' ? String(cell) : (cell.pence / 100).toFixed(2);
}

function linesOf(records: Cell[][]): Buffer {
  const rows = records.map((cells) => cells.map(textOf));
  // Quoting semicolons and tabs keeps a cell whole where Excel splits on those.
  return Buffer.from(stringify(rows, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ }));
}

/** A CSV file that opens correctly in Excel. Give the rows in batches where there are many. */
export async function writeCsv<Row>(
  fileName: string,
  columns: CsvColumn<Row>[],
  rows: Row[] | AsyncIterable<Row[]>,
): Promise<FileReply> {
  // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
  const parts = [Buffer.from('\uFEFF'), linesOf([columns.map(([heading]) => heading)])];
  for await (const batch of Array.isArray(rows) ? [rows] : rows) {
    parts.push(linesOf(batch.map((row) => columns.map(([, cellOf]) => cellOf(row)))));
  }
  return { fileName, contentType: 'text/csv; charset=utf-8', bytes: Buffer.concat(parts) };
}
