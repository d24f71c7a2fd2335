import { formatDuration, formatPence } from '../format';
import { sumOf } from '../money';
import { addDays, type PlainDate } from '../time/dates';
import { HOUR } from '../time/instants';
import type { Nation } from '../vocabulary';
import { absenceAccruals, type Absence, type WorkHistory } from './absence';
import { accrueExtra, type Extra } from './accrual';
import { averagePay, payAtAverage, priceLeave, type AveragePay } from './average-pay';
import { availableIn, post, timeOn, type Books } from './books';

/** A line on a payslip. */
export interface HolidayItem {
  kind: 'leave' | 'topUp' | 'rolledUp' | 'absence' | 'payOut' | 'leftover';
  label: string;
  working: string;
  minutes: number;
  pence: number;
}

export interface RunHoliday {
  items: HolidayItem[];
  paidPence: number;
  /** Accrued on top-ups, adjustments and absence, besides what the timesheets accrued. */
  extraAccruedPence: number;
  /** Available once the run is approved. */
  balancePence: number;
  balanceMinutes: number;
}

export interface PayHistory extends WorkHistory {
  nation: Nation;
  fallbackHourlyPence: number;
}

/** What only a worker with leave, an absence or a pay-out needs. */
export interface Owed {
  leave: { leaveId: string; minutes: number; prepaid: boolean }[];
  absences: Absence[];
  isLeaver: boolean;
  history: PayHistory;
}

interface Run {
  books: Books;
  weekStart: PlainDate;
  items: HolidayItem[];
}

const labels = { leave: 'Holiday pay', payOut: 'Holiday paid out on leaving' };

function payForTime(
  { books, weekStart, items }: Run,
  kind: 'leave' | 'payOut',
  minutes: number,
  average: AveragePay,
  sourceId: string | null,
): void {
  if (minutes === 0) return;
  const available = availableIn(books);
  const { sharePence, averagePence, topUpPence } = priceLeave(minutes, available, average);
  const time = formatDuration(minutes);
  const share = `${formatPence(available.pence)} × ${time} ÷ ${formatDuration(available.minutes)} = ${formatPence(sharePence)}`;
  const floor = `${time} × ${formatPence(payAtAverage(HOUR, average))} average pay = ${formatPence(averagePence)}`;

  items.push({ kind, label: labels[kind], working: share, minutes, pence: sharePence });
  if (topUpPence > 0) {
    const working = `${floor}, less ${formatPence(sharePence)}`;
    items.push({ kind: 'topUp', label: 'Holiday top-up', working, minutes: 0, pence: topUpPence });
  }
  const outcome = topUpPence > 0 ? `so ${formatPence(topUpPence)} is added` : 'which is no higher';
  const working = `${share}\n${floor}, ${outcome}`;
  post(books, {
    kind,
    weekStart,
    pence: -sharePence,
    minutes: -minutes,
    topUpPence,
    working,
    sourceId,
  });
}

function payLeave(run: Run, leave: Owed['leave'], average: AveragePay): void {
  const paid = leave.filter((day) => !day.prepaid);
  const prepaid = leave.filter((day) => day.prepaid);
  const minutes = sumOf(paid, (day) => day.minutes);
  const prepaidMinutes = sumOf(prepaid, (day) => day.minutes);
  payForTime(run, 'leave', minutes, average, paid[0]?.leaveId ?? null);
  post(run.books, {
    kind: 'timeOff',
    weekStart: run.weekStart,
    prepaidMinutes: -prepaidMinutes,
    sourceId: prepaid[0]?.leaveId ?? null,
    working: 'Paid for with earlier wages',
  });
}

/** Makes the run's weeks available, and pays those that are rolled up. */
function releaseWeeks({ books, weekStart: runWeek, items }: Run): void {
  for (const week of books.weeks) {
    if (week.weekStart > runWeek) continue;
    const { weekStart, pendingPence: pence } = week;
    week.pendingPence = 0;
    week.pendingMinutes = 0;
    if (!week.rolledUp || pence === 0) continue;
    const working =
      weekStart === runWeek ? '12.07% of pay for work' : '12.07% of pay for an earlier week';
    items.push({ kind: 'rolledUp', label: 'Rolled-up holiday pay', working, minutes: 0, pence });
    post(books, { kind: 'rolledUp', weekStart, pence: -pence, working });
  }
}

/** Gives the money accrued. */
function accrueAbsence(
  run: Run,
  absence: Absence,
  history: WorkHistory,
  average: AveragePay,
): number {
  const { books, items } = run;
  const { rolledUp } = books;
  const sunday = addDays(run.weekStart, 6);
  const accruals = absenceAccruals(absence, sunday, history, { rolledUp, average });
  for (const { minutes, ...accrual } of accruals) {
    post(books, {
      ...accrual,
      kind: 'absence',
      sourceId: absence.id,
      ...timeOn(rolledUp, minutes),
    });
    if (!rolledUp || accrual.pence === 0) continue;
    const working = 'Average weekly holiday pay, during sick or family leave';
    const { pence, weekStart } = accrual;
    items.push({ kind: 'absence', label: 'Rolled-up holiday pay', working, minutes: 0, pence });
    post(books, { kind: 'rolledUp', weekStart, pence: -pence, sourceId: absence.id, working });
  }
  return sumOf(accruals, (accrual) => accrual.pence);
}

function payOut(run: Run, average: AveragePay): void {
  const { minutes, prepaidMinutes } = availableIn(run.books);
  payForTime(run, 'payOut', minutes, average, null);
  post(run.books, {
    kind: 'timeOff',
    weekStart: run.weekStart,
    prepaidMinutes: -prepaidMinutes,
    working: 'Closed on leaving. It was paid for with earlier wages',
  });
}

function payLeftover({ books, weekStart, items }: Run): void {
  const { pence, minutes } = availableIn(books);
  if (minutes > 0 || pence === 0) return;
  const working = 'No leave time was left to pay it with';
  items.push({ kind: 'leftover', label: 'Remaining holiday pay', working, minutes: 0, pence });
  post(books, { kind: 'leftover', weekStart, pence: -pence, working });
}

/** The books' own weeks stand in for their saved copies, since this run may have added to them. */
export function withWeeksOf(books: Books, history: PayHistory): PayHistory {
  const own = new Set(books.weeks.map((week) => week.weekStart));
  const others = history.weeks.filter((week) => !own.has(week.weekStart));
  return { ...history, weeks: [...others, ...books.weeks] };
}

/** Everything that one pay run does to one worker's holiday. */
export function runHoliday(
  books: Books,
  weekStart: PlainDate,
  extras: Extra[],
  owed?: Owed,
): RunHoliday {
  const run: Run = { books, weekStart, items: [] };
  let extraAccruedPence = sumOf(extras, (extra) => accrueExtra(books, extra));
  if (owed) {
    const history = withWeeksOf(books, owed.history);
    const average = averagePay(
      history.weeks,
      weekStart,
      history.nation,
      history.fallbackHourlyPence,
    );
    // Leave draws on what was available before this run, which is what it was booked against.
    payLeave(run, owed.leave, average);
    releaseWeeks(run);
    extraAccruedPence += sumOf(owed.absences, (absence) =>
      accrueAbsence(run, absence, history, average),
    );
    if (owed.isLeaver) payOut(run, average);
  } else {
    releaseWeeks(run);
  }
  payLeftover(run);

  const available = availableIn(books);
  return {
    items: run.items,
    paidPence: sumOf(run.items, (item) => item.pence),
    extraAccruedPence,
    balancePence: available.pence,
    balanceMinutes: available.minutes,
  };
}
