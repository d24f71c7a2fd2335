import { readDate, readHours, readNumber, readPounds, readTime } from '@flexshift/rules/notation';

/** Reads a cell that is not empty. It gives undefined for text that is not what it `expects`. */
export interface CellReader<Value> {
  read(text: string): Value | undefined;
  /** Ends the sentence: `Date "31/02/2027" is not …` */
  expects: string;
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const MIDNIGHT = /[t ]0?0:00(:00(\.0+)?)?z?$/;

/** Spreadsheets add weekdays, month names, short years and a time of midnight. */
function readSheetDate(text: string): string {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(MIDNIGHT, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .split(/[\s/.,-]+/);
  if (parts.length !== 3) return '';
  const [first = '', second = '', third = ''] = parts;
  const [day, month, year] = /^\d{4}$/.test(first)
    ? [third, second, first]
    : /^[a-z]/.test(first)
      ? [second, first, third]
      : [first, second, third];
  const named = month.length >= 3 && MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  return readDate(`${day}/${named || month}/${year.length === 2 ? `20${year}` : year}`);
}

function withoutSeconds(text: string): string {
  return text.replace(/^(\d+:\d\d):00\b/, '$1');
}

/** Accounts write a negative in brackets, and other locales group thousands by space or point. */
function plainAmount(text: string): string {
  return text
    .replace(/£|GBP|\s/gi, '')
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/\.(?=\d{3}(\.\d{3})*,\d{1,2}$)/g, '')
    .replace(/^(-?\d+\.\d\d)0{2,}$/, '$1');
}

function readSheetPounds(text: string): number {
  const plain = plainAmount(text);
  // 1.250 is £1.25 here and £1,250 on the Continent.
  return /^-?[1-9]\d{0,2}\.\d{3}$/.test(plain) ? NaN : readPounds(plain);
}

function readSheetHours(text: string): number {
  const hours = text
    .toLowerCase()
    .replace(
      /^(\d+) ?h[a-z]* ?([0-5]?\d) ?m[a-z]*$/,
      (_, whole, rest: string) => `${whole}:${rest.padStart(2, '0')}`,
    )
    .replace(/ ?(h|hrs?|hours?)$/, '');
  return readHours(withoutSeconds(hours));
}

function numeric(read: (text: string) => number, expects: string): CellReader<number> {
  return {
    expects,
    read(text) {
      const value = read(text);
      return Number.isSafeInteger(value) ? value : undefined;
    },
  };
}

const ANSWERS = new Map([
  ...['yes', 'y', 'true', '1', 'x'].map((word) => [word, true] as const),
  ...['no', 'n', 'false', '0'].map((word) => [word, false] as const),
]);

export const cells = {
  text: {
    expects: 'text that can be saved',
    // Exports put an apostrophe before text that looks like a formula.
    read: (text: string) => (text.includes('\0') ? undefined : text.replace(/^'(?=[=+\-@])/, '')),
  },
  date: {
    expects: 'a real date with the day before the month, like 13/02/2027',
    read: (text: string) => readSheetDate(text) || undefined,
  },
  time: {
    expects: 'a time, like 20:00',
    read: (text: string) => readTime(withoutSeconds(text).replace(/^24:00$/, '00:00')) || undefined,
  },
  pence: numeric(readSheetPounds, 'an amount in pounds and pence, like 1,040.50'),
  /** Written in hours. */
  minutes: numeric(readSheetHours, 'a number of hours, like 7.5 or 7:30'),
  count: numeric(readNumber, 'a whole number'),
  yesNo: { expects: 'yes or no', read: (text: string) => ANSWERS.get(text.toLowerCase()) },
} satisfies Record<string, CellReader<unknown>>;
