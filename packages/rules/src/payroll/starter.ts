import type { PlainDate } from '../time/dates';
import { regimePrefixOf, type TaxBasis } from './tax-code';
import { taxYearOf, type TaxTable } from './tax-year';

/** HMRC's three starter statements, or a P45 in place of one. */
export const starterKinds = ['A', 'B', 'C', 'P45'] as const;
export type StarterKind = (typeof starterKinds)[number];

/** Pay and tax in earlier jobs, in one tax year. */
export interface EarlierPay {
  payPence: number;
  taxPence: number;
}

export interface Starter {
  kind: StarterKind;
  /** The tax year in which it was given. */
  taxYear: number;
  p45: (TaxBasis & EarlierPay & { leftOn: PlainDate }) | null;
}

/** A code that HMRC has sent the employer. */
export interface CodeNotice extends TaxBasis {
  effectiveFrom: PlainDate;
}

export interface TaxPosition {
  starter: Starter | null;
  /** The latest in force on the payday. */
  notice: CodeNotice | null;
  isPaidAfterLeaving: boolean;
}

/** A week 1 marker lasts only for the tax year in which it was given. */
function codeInForce(table: TaxTable, { starter, notice }: TaxPosition, year: number): TaxBasis {
  if (notice) {
    const week1 = notice.week1 && taxYearOf(notice.effectiveFrom) === year;
    return { taxCode: notice.taxCode, week1 };
  }
  if (!starter) return { taxCode: '0T', week1: true };
  if (starter.kind === 'C') return { taxCode: 'BR', week1: false };
  return {
    taxCode: starter.p45?.taxCode ?? `${table.standardCode}L`,
    // Figures given just after 5 April say nothing of the year before, which a late run may pay.
    week1:
      starter.taxYear > year ||
      (starter.taxYear === year && (starter.p45?.week1 ?? starter.kind === 'B')),
  };
}

export function taxBasisFor(table: TaxTable, position: TaxPosition, year: number): TaxBasis {
  const basis = codeInForce(table, position, year);
  return position.isPaidAfterLeaving
    ? { taxCode: `${regimePrefixOf(basis.taxCode)}0T`, week1: true }
    : basis;
}

/** HMRC's figures for the year, or else a P45's, which count only in their own. */
export function earlierJobIn(
  starter: Starter | null,
  year: number,
  notifiedPay: EarlierPay | null = null,
): EarlierPay {
  if (notifiedPay) return notifiedPay;
  return starter?.p45 && starter.taxYear === year ? starter.p45 : { payPence: 0, taxPence: 0 };
}
