import { divideRounded } from '../money';
import { addMonths, ageOn, type PlainDate } from '../time/dates';
import { isOverStatePensionAge } from './national-insurance';
import type { TaxTable } from './tax-year';

export const pensionStatuses = ['none', 'postponed', 'member', 'optedOut'] as const;
export type PensionStatus = (typeof pensionStatuses)[number];

export const pensionMethods = ['reliefAtSource', 'netPay'] as const;
export type PensionMethod = (typeof pensionMethods)[number];

export const EMPLOYER_PENSION_PERCENT = 3;
const RE_ENROLMENT_MONTHS = 36;
const OLDEST_MEMBER = 74;

export interface PensionScheme {
  pensionMethod: PensionMethod;
  postponementMonths: number;
}

/** What is the same for everyone who is assessed on one payday. */
export interface Assessment {
  payDate: PlainDate;
  table: TaxTable;
  scheme: PensionScheme;
  /** When a postponement that starts on this payday ends. */
  postponedUntil: PlainDate;
}

export interface PensionStanding {
  pensionStatus: PensionStatus;
  /** When that status began. While postponed, when the postponement ends. */
  pensionDate: PlainDate | null;
}

export interface Contributions {
  pensionPence: number;
  employerPensionPence: number;
}

/** The standing is that of the last payslip. */
export interface Saver extends PensionStanding {
  dob: PlainDate;
  /** Set for a leaver's last pay, and any after it. */
  leftOn: PlainDate | null;
  pensionChoice: 'in' | 'out' | null;
  pensionChosenOn: PlainDate | null;
  /** Since enrolling. Needed only for a member who has chosen to leave. */
  paidIn: Contributions | null;
}

/** Of the 5%, relief at source has the scheme claim a fifth from HMRC. */
export function workerPensionPercent(method: PensionMethod): number {
  return method === 'netPay' ? 5 : 4;
}

/** The last day on which opting out brings back what was paid in. */
export function refundDeadline(enrolledOn: PlainDate): PlainDate {
  return addMonths(enrolledOn, 1);
}

/** Whether a member leaves on the next payday. A choice from before re-enrolment has lapsed. */
export function isOptingOut({
  pensionStatus,
  pensionDate,
  pensionChoice,
  pensionChosenOn,
}: Saver): boolean {
  return (
    pensionStatus === 'member' &&
    pensionChoice === 'out' &&
    pensionChosenOn !== null &&
    addMonths(pensionChosenOn, RE_ENROLMENT_MONTHS) > (pensionDate ?? '')
  );
}

function standingOn(
  { payDate, table, postponedUntil }: Assessment,
  saver: Saver,
  grossPence: number,
): PensionStanding {
  const { dob, pensionStatus, pensionDate, pensionChoice, pensionChosenOn } = saver;
  const unchanged = { pensionStatus, pensionDate };
  const enrolled = { pensionStatus: 'member', pensionDate: payDate } as const;
  const age = ageOn(dob, payDate);
  if (age > OLDEST_MEMBER) return { pensionStatus: 'none', pensionDate: null };
  if (isOptingOut(saver)) return { pensionStatus: 'optedOut', pensionDate: pensionChosenOn };
  if (pensionStatus === 'member') return unchanged;
  if (pensionChoice === 'in') return enrolled;

  const mustBeEnrolled =
    grossPence > table.pension.triggerPence && age >= 22 && !isOverStatePensionAge(dob, payDate);
  if (!mustBeEnrolled || saver.leftOn) return unchanged;
  if (pensionStatus === 'none') {
    return postponedUntil > payDate
      ? { pensionStatus: 'postponed', pensionDate: postponedUntil }
      : enrolled;
  }
  const dueOn =
    pensionStatus === 'optedOut'
      ? addMonths(pensionChosenOn ?? pensionDate ?? payDate, RE_ENROLMENT_MONTHS)
      : (pensionDate ?? payDate);
  return payDate >= dueOn ? enrolled : unchanged;
}

/** Assesses a worker for auto-enrolment on a payday. Contributions are negative for a refund. */
export function pensionFor(
  assessment: Assessment,
  saver: Saver,
  grossPence: number,
): PensionStanding & Contributions {
  const { payDate, table, scheme } = assessment;
  const { pensionStatus, pensionDate } = standingOn(assessment, saver, grossPence);
  if (pensionStatus === 'member') {
    const { lowerPence, upperPence } = table.pension;
    const qualifying = Math.max(Math.min(grossPence, upperPence) - lowerPence, 0);
    return {
      pensionStatus,
      pensionDate,
      pensionPence: divideRounded(qualifying * workerPensionPercent(scheme.pensionMethod), 100),
      employerPensionPence: divideRounded(qualifying * EMPLOYER_PENSION_PERCENT, 100),
    };
  }
  const leftInTime =
    saver.pensionStatus === 'member' &&
    pensionStatus === 'optedOut' &&
    (pensionDate ?? '') <= refundDeadline(saver.pensionDate ?? payDate);
  const refund = leftInTime ? saver.paidIn : null;
  return {
    pensionStatus,
    pensionDate,
    pensionPence: 0 - (refund?.pensionPence ?? 0),
    employerPensionPence: 0 - (refund?.employerPensionPence ?? 0),
  };
}
