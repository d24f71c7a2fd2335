import { describe, expect, test } from 'vitest';
import { cells } from './cells';
import { importReplyOf, readCsv } from './read-csv';

const read = (text: string | Uint8Array, maxRows = 10) =>
  readCsv(typeof text === 'string' ? Buffer.from(text) : text, {
    maxRows,
    columns: {
      site: { names: ['Site', 'Site name'], read: cells.text },
      date: { names: ['Date'], read: cells.date },
      pence: { names: ['Pay'], read: cells.pence, optional: true },
    },
  });

describe('reading a CSV file', () => {
  test.each([
    ['commas', 'Site,Date,Pay\n"Łąka, North",03/02/2027,"1,040.50"'],
    ['a byte order mark and CRLF', '\uFEFFSite,Date,Pay\r\n"Łąka, North",03/02/2027,1040.5\r\n'],
    ['semicolons and decimal commas', 'sep=;\nSite;Date;Pay\nŁąka, North;03.02.2027;1.040,50'],
    ['tabs', 'Site\tDate\tPay\nŁąka, North\t3 Feb 2027\t£1,040.50'],
    [
      'a title and empty rows',
      'Rota, by site\n\n,,\nSite,Date,Pay\n,,\n"Łąka, North",2027-02-03,1040.50\n\n',
    ],
    ['other headings', 'Note, PAY (£) ,site_name,date\nx, 1040.50 , "Łąka, North", 03-Feb-27'],
  ])('with %s gives the same values', (_, text) => {
    const { rows, errors } = read(text);
    expect(errors).toEqual([]);
    expect(rows.map((row) => row.values)).toEqual([
      { site: 'Łąka, North', date: '2027-02-03', pence: 104050 },
    ]);
  });

  test('reports each bad row by number, and reads the rest', () => {
    const { rows, errors } = read(
      'Title\nSite,Date,Pay\nA,13/02/2027\n\n,31/02/2027\nB,3/2/2027,1,040.50',
    );
    expect(rows).toEqual([
      { row: 1, line: 3, values: { site: 'A', date: '2027-02-13', pence: undefined } },
    ]);
    expect(errors).toEqual([
      {
        row: 2,
        line: 5,
        message: expect.stringMatching(/^Site is empty\. Date "31\/02\/2027" is not a real date/),
      },
      { row: 3, line: 6, message: expect.stringContaining('more cells than the header') },
    ]);
    const reply = importReplyOf([{ row: 1, line: 3, state: 'ready', summary: 'A' }], errors, false);
    expect(reply).toMatchObject({
      ready: 1,
      errors: 2,
      imported: 0,
      rows: [{ row: 2 }, { row: 3 }, { row: 1 }],
    });
  });

  test.each([
    [' \n', 'The file is empty'],
    ['Site,Date\n', 'no rows'],
    ['Site,When\nA,03/02/2027', 'no column headed "Date"'],
    ['Site,Date,date\nA,1,2', 'two "Date" columns'],
    ['Site,Date\nA,03/02/2027\n"B,04/02/2027', 'Line 3 opens a quotation mark'],
    [`Site,Date\n${'A,03/02/2027\n'.repeat(11)}`, 'more than 10 rows'],
    [new Uint8Array([0x50, 0x4b, 0xa3, 0xff]), 'save it as "CSV UTF-8"'],
  ])('refuses a file that it cannot read, naming the cause (%#)', (file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });
});

test.each([
  ['date', 'Wed 3rd February 2027', '2027-02-03'],
  ['date', 'February 3, 2027', '2027-02-03'],
  ['date', '2027/02/03 00:00:00', '2027-02-03'],
  ['date', '3/2/27', '2027-02-03'],
  ['date', '02/13/2027', undefined],
  ['date', '46421', undefined],
  ['time', '8:00:00 PM', '20:00'],
  ['time', '24:00', '00:00'],
  ['time', '25:00', undefined],
  ['pence', '(£2.68)', -268],
  ['pence', '1 040,5', 104050],
  ['pence', '1.250', undefined],
  ['pence', '12.7451', undefined],
  ['minutes', '37:30:00', 2250],
  ['minutes', '7 h 5 min', 425],
  ['minutes', '7,25 hrs', 435],
  ['count', '3.0', 3],
  ['count', '3.5', undefined],
  ['yesNo', 'TRUE', true],
  ['yesNo', 'maybe', undefined],
  ['text', "'+44 Depot", '+44 Depot'],
] as const)('the %s cell %j is %j', (kind, text, value) => {
  expect(cells[kind].read(text)).toBe(value);
});
