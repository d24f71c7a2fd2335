import { isPlainDate } from './time/dates';

// How people type amounts, dates and times. Each reader gives NaN or '' when it cannot be sure.

/** `1,040.5`, or `12,50` from a keypad whose decimal key is a comma. */
export function readNumber(text: string): number {
  const plain = text
    .trim()
    .replace('−', '-')
    .replace(/^(-?\d+),(\d{1,2})$/, '$1.$2')
    .replace(/(?<=\d),(?=\d{3}(\D|$))/g, '');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function readPounds(text: string): number {
  const pounds = readNumber(text.replace('£', ''));
  return Number(pounds.toFixed(2)) === pounds ? Math.round(pounds * 100) : NaN;
}

export function writePounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

/** `7.5` or `7:30`, as minutes. */
export function readHours(text: string): number {
  const [, hours, minutes] = /^\s*(\d+):([0-5]\d)\s*$/.exec(text) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : Math.round(readNumber(text) * 60);
}

export function writeHours(minutes: number): string {
  return String(Number((minutes / 60).toFixed(2)));
}

/** `6/1/2027`, `06.01.2027`, `06012027` or `2027-01-06`. The day comes before the month. */
export function readDate(text: string): string {
  const [, day = '', month = '', year] =
    /^(\d\d?)[/.\- ](\d\d?)[/.\- ](\d{4})$/.exec(text.trim()) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(text.trim()) ??
    [];
  const date = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text.trim();
  return isPlainDate(date) ? date : '';
}

export function writeDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** `20:00`, `20.00`, `2000`, `20` or `8pm`. */
export function readTime(text: string): string {
  const [, digits, minutes = '00', half] =
    /^(\d\d?)(?:[:.]?([0-5]\d))?\s*([ap]m)?$/.exec(text.trim().toLowerCase()) ?? [];
  if (!digits || Number(digits) > (half ? 12 : 23)) return '';
  const hour = half ? (Number(digits) % 12) + (half === 'pm' ? 12 : 0) : Number(digits);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
