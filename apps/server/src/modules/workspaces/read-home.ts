import type { ReplyOf } from '@flexshift/contract/core/route';
import type { rotaRoutes } from '@flexshift/contract/rota';
import { addDays } from '@flexshift/rules/time/dates';
import { ukDateOf, ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { summariseInvoices } from '#modules/invoices/summarise-invoices';
import { countRunsToDo } from '#modules/payroll/count-runs';
import type { Context } from '#platform/context';
import { countCandidates } from './candidates';
import { loadPublished } from './rota/read-rota';

type Home = ReplyOf<typeof rotaRoutes.home>;
type Counts = Pick<Home, 'employees' | 'sites' | 'interviews' | 'timesheets' | 'exceptions'>;

export async function readHome(ctx: Context): Promise<Home> {
  const own = sql`tenant_id = ${ctx.tenantId}`;
  const { rows } = await sql<Counts>`select
    (select count(*) from worker where ${own} and status = 'active') as employees,
    (select count(*) from site where ${own}) as sites,
    (select count(*) from appointment where ${own} and state = 'booked') as interviews,
    (select count(*) from timesheet where ${own} and state = 'pending') as timesheets,
    (select count(*) from attendance_case where ${own} and state = 'open') as exceptions`.execute(
    ctx.db,
  );
  const { applied, interview, offer } = await countCandidates(ctx);
  const { toApprove, toPay } = await countRunsToDo(ctx);
  const { drafts, overdue } = await summariseInvoices(ctx);
  const today = ukDateOf(ctx.now);
  const midnight = ukInstant(today);
  const shifts = await loadPublished(ctx, {
    from: ukInstant(addDays(today, -1)),
    to: ukInstant(addDays(today, 1)),
  });
  return {
    ...(rows[0] as Counts),
    candidates: applied + interview + offer,
    payRuns: toApprove + toPay,
    invoices: drafts + overdue,
    today: shifts.filter(({ startsAt, endsAt }) => startsAt >= midnight || endsAt > ctx.now),
  };
}
