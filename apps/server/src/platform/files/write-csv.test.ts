import { expect, test } from 'vitest';
import { writeCsv, type Cell } from './write-csv';

test.for<[Cell, string]>([
  ["Zoë Łąka-O'Test, Jr", `"Zoë Łąka-O'Test, Jr"`],
  ['+44 Depot', "'+44 Depot"],
  [' =SUM(A1)', "' =SUM(A1)"],
  ['@home', "'@home"],
  ['a;=b', '"a;=b"'],
  ['two\nlines', '"two\nlines"'],
  [-3, '-3'],
  [{ pence: -268 }, '-2.68'],
  [{ pence: 1_040_000_00 }, '1040000.00'],
])('%j is written as %s', async ([cell, written]) => {
  const { bytes } = await writeCsv('a.csv', [['Cell', () => cell]], [null]);
  expect(Buffer.from(bytes).toString()).toBe(`\uFEFFCell\r\n${written}\r\n`);
});
