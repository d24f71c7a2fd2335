import type { ReplyOf } from '@flexshift/contract/core/route';
import type { LeaveRequest, leaveRoutes } from '@flexshift/contract/holiday';
import { toQuarterHour } from '@flexshift/rules/attendance';
import { countOf, formatDay, formatDuration } from '@flexshift/rules/format';
import { freeMinutesIn, type Books } from '@flexshift/rules/holiday/books';
import { MAX_LEAVE_DAY_MINUTES, spreadMinutes } from '@flexshift/rules/holiday/leave-time';
import { addDays, datesThrough, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, HOUR, ukDateOf, ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context, SignedIn } from '#platform/context';
import { conflict, invalid } from '#platform/refusal';
import { booksOf, loadBooks } from './books';
import { findHolder, type Holder, type Whose } from './holder';

const DAYS_AHEAD = 366;
const RECENT_SHIFTS = 20;

type Options = ReplyOf<typeof leaveRoutes.options>;
type Diary = Pick<Options, 'firstDate' | 'lastDate' | 'workDates' | 'leaveDates'>;

export interface LeaveDay {
  date: PlainDate;
  minutes: number;
}

/** The dates that leave can be booked between, and those that are taken. A night takes both of its dates. */
async function loadDiary(ctx: Context, workerId: string): Promise<Diary> {
  const today = ukDateOf(ctx.now);
  const firstDate = weekStartOf(today);
  const bookings = await ctx.db
    .selectFrom('booking')
    .select(['startsAt', 'blocksUntil'])
    .where('workerId', '=', workerId)
    .where('state', 'in', ['booked', 'checkedIn', 'completed'])
    .where('startsAt', '>=', ukInstant(addDays(firstDate, -2)))
    .execute();
  const leave = await ctx.db
    .selectFrom('leaveDay')
    .select('date')
    .where('workerId', '=', workerId)
    .where('date', '>=', firstDate)
    .execute();
  const workDates = bookings.flatMap(({ startsAt, blocksUntil }) =>
    datesThrough(ukDateOf(startsAt), ukDateOf(addMinutes(blocksUntil, -1))),
  );
  return {
    firstDate,
    lastDate: addDays(today, DAYS_AHEAD),
    workDates: [...new Set(workDates)],
    leaveDates: leave.map((day) => day.date),
  };
}

export async function leaveOptions(ctx: SignedIn, input: Whose): Promise<Options> {
  const { id } = await findHolder(ctx, input);
  const books = booksOf(await loadBooks(ctx, [id]), id);
  const { rows } = await sql<{ minutes: number | null }>`
    select avg(paid_minutes) as minutes from (
      select paid_minutes from timesheet where worker_id = ${id} order by work_date desc limit ${RECENT_SHIFTS}
    ) recent`.execute(ctx.db);
  return {
    freeMinutes: freeMinutesIn(books, false),
    freePrepaidMinutes: freeMinutesIn(books, true),
    usualDayMinutes: Math.min(
      toQuarterHour(rows[0]?.minutes ?? 0) || 8 * HOUR,
      MAX_LEAVE_DAY_MINUTES,
    ),
    ...(await loadDiary(ctx, id)),
  };
}

function checkDate(date: PlainDate, diary: Diary): void {
  if (date < diary.firstDate)
    throw invalid('bad_dates', 'Leave must be in this pay week or later', 'dates');
  if (date > diary.lastDate)
    throw invalid('bad_dates', 'Leave can be booked up to 12 months ahead', 'dates');
  if (diary.workDates.includes(date))
    throw conflict('date_taken', `${formatDay(date)} has a shift booked`);
  if (diary.leaveDates.includes(date))
    throw conflict('date_taken', `${formatDay(date)} already has leave booked`);
}

/** The days that a request would book, or its refusal. */
export async function planLeave(
  ctx: Context,
  holder: Holder,
  books: Books,
  request: LeaveRequest,
): Promise<LeaveDay[]> {
  if (holder.status !== 'active') {
    throw conflict(
      'not_active',
      "Leave can be booked only on an active account. A leaver's balance is paid in their last pay run.",
    );
  }
  const { minutes } = request;
  const free = freeMinutesIn(books, request.prepaid ?? false);
  if (minutes > free) {
    throw conflict(
      'not_enough_leave',
      free > 0 ? `Only ${formatDuration(free)} of leave is available` : 'No leave is available yet',
    );
  }
  const dates = [...new Set(request.dates)].sort();
  const datesNeeded = Math.ceil(minutes / MAX_LEAVE_DAY_MINUTES);
  if (dates.length < datesNeeded) {
    throw invalid(
      'bad_dates',
      `A day holds up to 12 h of leave, so ${formatDuration(minutes)} needs ${countOf(datesNeeded, 'date')}`,
      'dates',
    );
  }
  if (dates.length > minutes)
    throw invalid('bad_dates', 'That is too little time for so many dates', 'dates');
  const diary = await loadDiary(ctx, holder.id);
  for (const date of dates) checkDate(date, diary);
  return spreadMinutes(minutes, dates.length).map((share, day) => ({
    date: dates[day] as PlainDate,
    minutes: share,
  }));
}
