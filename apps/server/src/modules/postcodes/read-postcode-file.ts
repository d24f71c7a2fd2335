import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Point } from '@flexshift/rules/distance';
import type { Nation } from '@flexshift/rules/vocabulary';
import { parse } from 'csv-parse';
import { SetupError } from '#platform/refusal';
import { placeByDistrict } from './districts';
import { parsePostcode } from './parse-postcode';

export interface ExactPostcode extends Point {
  postcode: string;
  nation: Nation;
}

const HEADER_WITHIN_ROWS = 20;
const headings = {
  postcode: /^(pcds|pcd[278]?|postcode)$/,
  lat: /^(lat|latitude)$/,
  lng: /^(lng|lon|long|longitude)$/,
  country: /^(ctry(\d\dcd)?|country)$/,
};
type Columns = Record<keyof typeof headings, number>;

/** The first letter of a nation's name is also that of its ONS code. */
const nationsByLetter: Record<string, Nation> = {
  E: 'england',
  S: 'scotland',
  W: 'wales',
  N: 'northernIreland',
};

/** The ONS directory's latitude for a postcode that has no place. */
const NO_LATITUDE = 99.999999;

function columnsIn(row: string[]): Columns | undefined {
  const names = row.map((cell) => cell.toLowerCase().replace(/[^a-z\d]/g, ''));
  const at = (heading: RegExp): number => names.findIndex((name) => heading.test(name));
  const needed = { postcode: at(headings.postcode), lat: at(headings.lat), lng: at(headings.lng) };
  return Object.values(needed).includes(-1)
    ? undefined
    : { ...needed, country: at(headings.country) };
}

function rowsIn(path: string, delimiter: string, to?: number): Readable {
  const parser = parse({
    delimiter,
    to,
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
  const file = createReadStream(path);
  // A failure at any stage reaches the reader through the parser.
  const ignore = (): void => {};
  return path.endsWith('.gz')
    ? pipeline(file, createGunzip(), parser, ignore)
    : pipeline(file, parser, ignore);
}

async function layoutOf(
  path: string,
): Promise<{ delimiter: string; headerRow: number; columns: Columns }> {
  for (const delimiter of [',', ';', '\t', '|']) {
    const rows: string[][] = await rowsIn(path, delimiter, HEADER_WITHIN_ROWS).toArray();
    for (const [index, row] of rows.entries()) {
      const columns = columnsIn(row);
      if (columns) return { delimiter, headerRow: index + 1, columns };
    }
  }
  throw new Error('The file needs a header row with postcode, latitude and longitude columns');
}

/** Null for a postcode that the directory lists but cannot place, or that is outside the UK. */
function readRow(row: string[], columns: Columns): ExactPostcode | null {
  const [text = '', latText = '', lngText = ''] = [
    row[columns.postcode],
    row[columns.lat],
    row[columns.lng],
  ];
  const [lat = NaN, lng = NaN] = [latText, lngText].map((cell) =>
    Number(cell.replace(',', '.').replace('−', '-') || NaN),
  );
  if (lat === NO_LATITUDE || latText + lngText === '') return null;
  // The ONS directory keeps Girobank's code and Newport's old ones, which fit no pattern.
  if (/^\s*(GIR|NPT)/i.test(text)) return null;
  if (!parsePostcode(text)?.isFull) throw new Error(`"${text}" is not a full postcode`);
  const place = placeByDistrict(text);
  if (!place) return null;
  if (!(lat > 49 && lat < 61.5 && lng > -9 && lng < 2.5)) {
    throw new Error(`latitude "${latText}" and longitude "${lngText}" are not a point in the UK`);
  }
  const nation = nationsByLetter[row[columns.country]?.[0]?.toUpperCase() ?? ''] ?? place.nation;
  return { postcode: place.postcode, lat, lng, nation };
}

/** Streams a CSV of postcodes, plain or gzipped, giving null for each row that is left out. */
export async function* readPostcodeFile(path: string): AsyncGenerator<ExactPostcode | null> {
  let rowNumber = 0;
  try {
    const { delimiter, headerRow, columns } = await layoutOf(path);
    for await (const row of rowsIn(path, delimiter) as AsyncIterable<string[]>) {
      if (++rowNumber > headerRow && row.some((cell) => cell !== '')) yield readRow(row, columns);
    }
  } catch (error) {
    const where = rowNumber > 0 ? `Stopped at row ${rowNumber}: ` : '';
    throw new SetupError(`${where}${(error as Error).message}. Nothing was imported.`);
  }
}
