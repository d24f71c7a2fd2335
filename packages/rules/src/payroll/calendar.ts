import { addDays, weekStartOf, type PlainDate } from '../time/dates';
import { ukDateOf, ukInstant, type Instant } from '../time/instants';

export function lastEndedWeek(now: Instant): PlainDate {
  return addDays(weekStartOf(ukDateOf(now)), -7);
}

/** The latest week whose run should have drafted itself, which it does on Monday at 12:00. */
export function lastWeekDue(now: Instant): PlainDate {
  const week = lastEndedWeek(now);
  return now >= ukInstant(addDays(week, 7), '12:00') ? week : addDays(week, -7);
}

/** The Tuesday after a pay week. */
export function approvalDayOf(weekStart: PlainDate): PlainDate {
  return addDays(weekStart, 8);
}
