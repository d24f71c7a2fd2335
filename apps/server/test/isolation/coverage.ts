import { pathFieldsOf, type Route } from '@flexshift/contract/core/route';
import { sampleInput } from '#test/sample-input';

/**
 * The table behind each id: by the field's name or, for a path's `:id`, the part before it.
 * A route with an id that is not here fails the isolation test. Null is for an id that is nobody's.
 */
const TABLES: Record<string, string | null> = {
  workerId: 'worker',
  employeeId: 'worker',
  subjectId: 'worker',
  providerId: 'provider',
  siteId: 'site',
  slotId: 'slot',
  shiftIds: 'shift',
  '/timesheets/approve': 'timesheet',
  '/appointments': 'appointment',
  '/bookings': 'booking',
  '/equal-treatment/breaks': 'clock_break',
  '/exceptions': 'attendance_case',
  '/holiday/absences': 'absence',
  '/holiday/leave': 'leave_day',
  '/hub-trips': 'request',
  '/invitations': 'invitation',
  '/invoices': 'invoice',
  '/long-term': 'request',
  '/notices': 'notice',
  '/offers': 'offer',
  '/payroll/adjustments': 'pay_adjustment',
  '/payroll/runs': 'payroll_run',
  '/payroll/unsent-payments': 'unsent_payment',
  '/payslips': 'payroll_run',
  '/people': 'worker',
  '/placements': 'placement',
  '/providers': 'provider',
  '/requests': 'request',
  '/roles': null,
  '/saved-searches': 'saved_search',
  '/seekers': 'worker',
  '/shifts': 'shift',
  '/sites': 'site',
  '/slots': 'slot',
  '/team': 'account',
  '/timesheets': 'timesheet',
  '/trips': 'request',
  '/workspace/candidates': 'worker',
  '/workspace/channels': 'channel',
  '/workspace/employees': 'worker',
  '/workspace/people': 'worker',
  '/workspace/rota/shifts': 'shift rota_draft',
};

export const nameOf = (route: Route) => `${route.method} ${route.path}`;

/** Undefined when the id is not covered. */
export function tablesBehind(route: Route, field: string) {
  const key = /^ids?$/.test(field) ? route.path.split('/:id')[0]! : field;
  return TABLES[key] === null ? [] : TABLES[key]?.split(' ');
}

const topLevelIds = (route: Route) =>
  Object.keys(route.input?.fields ?? {}).filter((name) => /^id$|Id$/.test(name));

/** Every field of a route's input that holds an id, however deep. */
export function idFieldsOf(route: Route, now: string) {
  const fields = new Set(topLevelIds(route));
  sampleInput(route, { now, optionals: true, idFor: (field) => (fields.add(field), '') });
  return [...fields];
}

/** An input with these ids. An id that may be left out is, unless `withEveryId`. */
export function inputFor(
  route: Route,
  ids: Record<string, unknown>,
  { withEveryId, ...sampling }: { now: string; optionals: boolean; withEveryId: boolean },
) {
  const input = sampleInput(route, { ...sampling, idFor: (field) => String(ids[field]) });
  for (const field of topLevelIds(route))
    if (field in ids && (withEveryId || pathFieldsOf(route).includes(field)))
      input[field] = ids[field];
  return input;
}
