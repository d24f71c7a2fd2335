import type { TaxRegime } from './tax-year';

/** A code as HMRC writes it, such as `S1257L`, and whether each week is taxed on its own. */
export interface TaxBasis {
  taxCode: string;
  week1: boolean;
}

export type TaxCode = { regime: TaxRegime } & (
  | { kind: 'none' }
  /** BR is 0 steps above the basic rate, D0 is 1, and so on. */
  | { kind: 'flat'; stepsAboveBasic: number }
  /** Negative for a K code, which adds to taxable pay. */
  | { kind: 'allowance'; number: number }
);

// A letter O stands for the zero in 0T and D0.
const CODE = String.raw`NT|SD[O0-3]|[SC]?(?:BR|OT|D[O01]|K0*[1-9]\d{0,4}|\d{1,5}[LMNT])`;
const WEEK_1 = '(?:(?:W|WK|WEEK|M|MTH|MONTH)1){1,2}|X|NONCUM(?:UL|ULATIVE)?';
const TYPED = new RegExp(`^(${CODE})(?:(${WEEK_1})|CUM(?:UL|ULATIVE)?)?$`);

/** Reads a code as people copy it: any case, spaces, and a week 1 marker. Null if it is no code. */
export function readTaxCode(typed: string): TaxBasis | null {
  // Some payslips end a code with /1 for week 1, or /0. Joined up, K475/1 would be K4751.
  const marked = typed.replace(/\/\s*1\s*$/, 'X').replace(/\/\s*0\s*$/, '');
  if (/\d[\s/()-]+\d/.test(marked)) return null;
  const [, code, marker] = TYPED.exec(marked.toUpperCase().replace(/[\s/()-]/g, '')) ?? [];
  if (!code) return null;
  return {
    taxCode: code.replace('O', '0').replace(/^(\D*)0+(?=\d)/, '$1'),
    week1: marker !== undefined,
  };
}

/** For a code that has passed validation, beside a separate week 1 box. */
export function basisOf(typed: string, week1 = false): TaxBasis {
  const read = readTaxCode(typed);
  if (!read) throw new Error('A tax code was not validated');
  return { taxCode: read.taxCode, week1: week1 || read.week1 };
}

export function regimePrefixOf(taxCode: string): string {
  return /^[SC]/.exec(taxCode)?.[0] ?? '';
}

export function meaningOf(taxCode: string): TaxCode {
  const prefix = regimePrefixOf(taxCode);
  const regime = prefix === 'S' ? 'scotland' : prefix === 'C' ? 'wales' : 'uk';
  const code = taxCode.slice(prefix.length);
  if (code === 'NT') return { regime, kind: 'none' };
  if (code === 'BR') return { regime, kind: 'flat', stepsAboveBasic: 0 };
  if (code.startsWith('D')) return { regime, kind: 'flat', stepsAboveBasic: Number(code[1]) + 1 };
  const number = code.startsWith('K') ? -Number(code.slice(1)) : Number.parseInt(code, 10);
  return { regime, kind: 'allowance', number };
}

export function formatTaxCode({ taxCode, week1 }: TaxBasis): string {
  return week1 ? `${taxCode} W1` : taxCode;
}
