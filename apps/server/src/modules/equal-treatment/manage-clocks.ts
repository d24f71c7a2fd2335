import { id as anId, slug, wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { EqualClock, equalTreatmentRoutes } from '@flexshift/contract/equal-treatment';
import { comparableExtraCharge, recordedBreakNames } from '@flexshift/rules/equal-treatment';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { basePayFor, type PayTables } from '@flexshift/rules/pay-rate';
import { addDays, daysBetween } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { loadPayTables } from '#modules/rates/pay-tables';
import { requireAboveMinimumWage } from '#modules/rates/set-rate';
import { requireRole } from '#modules/roles/require-role';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { invalid, notFound } from '#platform/refusal';
import { runClocks } from './run-clocks';
import type { Engagement } from './tables';

type Input<Name extends keyof typeof equalTreatmentRoutes> = InputOf<
  (typeof equalTreatmentRoutes)[Name]
>;

// The longest pause for sickness, and the six weeks allowed on top.
const LISTED_FOR_DAYS = (28 + 6) * 7;
const MAX_BREAK_DAYS = 366;

function adultPay(ctx: Context, tables: PayTables, roleId: string): number {
  return basePayFor(tables, { dob: '1900-01-01', ownPayPence: null }, roleId, ukDateOf(ctx.now));
}

export async function listClocks(ctx: SignedIn, paging: Input<'list'>): Promise<Page<EqualClock>> {
  const { actor } = ctx;
  const isSeeker = actor.role === 'seeker';
  const after = readCursor(paging, [wholeNumber(0, 9999), anId, anId, slug]);
  const conditions = [
    sql`c.tenant_id = ${ctx.tenantId} and c.last_worked_on > ${addDays(ukDateOf(ctx.now), -LISTED_FOR_DAYS)}`,
    isSeeker && sql`c.worker_id = ${actor.id}`,
    actor.orgId && sql`c.provider_id = ${actor.orgId}`,
    after && sql`(c.weeks, c.worker_id, c.provider_id, c.role_id) < (${sql.join(after)})`,
  ].filter(Boolean);
  const charge = isSeeker
    ? sql`null::int`
    : sql`coalesce(own.all_in_rate_pence, p.all_in_rate_pence)`;
  const { rows } = await sql<Omit<EqualClock, 'basePayPence'>>`
    select c.worker_id, w.name, c.provider_id, p.company_name, c.role_id, ro.name as role_name, c.weeks, c.last_worked_on,
      ${charge} as charge_pence, r.pay_pence as comparable_pay_pence, ${charge} + r.extra_charge_pence as comparable_charge_pence,
      array(select json_build_object('id', id, 'reason', reason, 'firstDate', first_date, 'lastDate', last_date)
        from clock_break b where (b.worker_id, b.provider_id, b.role_id) = (c.worker_id, c.provider_id, c.role_id)
        order by first_date) as breaks
    from equal_clock c left join comparable_rate r using (provider_id, role_id)
    left join provider_role_rate own using (provider_id, role_id)
    join worker w on w.id = c.worker_id and w.deleted_at is null join provider p on p.id = c.provider_id
    join role ro on ro.tenant_id = c.tenant_id and ro.id = c.role_id
    where ${sql.join(conditions, sql` and `)}
    order by c.weeks desc, c.worker_id desc, c.provider_id desc, c.role_id desc limit ${fetchSize(paging)}`.execute(
    ctx.db,
  );
  const tables = await loadPayTables(ctx);
  return pageOf(
    rows.map((row) => ({ ...row, basePayPence: adultPay(ctx, tables, row.roleId) })),
    paging,
    (row) => [row.weeks, row.workerId, row.providerId, row.roleId],
  );
}

export function setComparableRate(
  ctx: SignedIn,
  input: Input<'setRate'>,
): Promise<{ extraChargePence: number }> {
  const { providerId, payPence } = input;
  return inTransaction(ctx, async (tx) => {
    const { db, tenantId, actor } = tx;
    const provider = await db
      .selectFrom('provider')
      .select('id')
      .where((row) => row.and({ id: providerId, tenantId }))
      .executeTakeFirst();
    if (!provider || (actor.orgId && actor.orgId !== providerId)) throw notFound('provider');
    const { id: roleId, name } = await requireRole(tx, input.role);
    await requireAboveMinimumWage(tx, payPence + 1, 'all', ukDateOf(tx.now), 'payPence');

    const extraChargePence = comparableExtraCharge(
      payPence,
      adultPay(tx, await loadPayTables(tx), roleId),
    );
    await db
      .insertInto('comparableRate')
      .values({ tenantId, providerId, roleId, payPence, extraChargePence })
      .onConflict((existing) =>
        existing.columns(['providerId', 'roleId']).doUpdateSet({ payPence, extraChargePence }),
      )
      .execute();
    const summary = `Comparable pay for ${name} set to ${formatPence(payPence)}, adding ${formatPence(extraChargePence)} to the all-inclusive rate`;
    await recordAudit(tx, { subject: 'provider', subjectId: providerId, summary });
    await runClocks(
      tx,
      sql`select worker_id, provider_id, role_id from equal_clock where provider_id = ${providerId} and role_id = ${roleId}`,
    );
    return { extraChargePence };
  });
}

async function rerun(
  ctx: Context,
  { workerId, providerId, roleId }: Engagement,
  summary: string,
): Promise<{ ok: true }> {
  await recordAudit(ctx, { subject: 'worker', subjectId: workerId, summary });
  await runClocks(
    ctx,
    sql`select ${workerId}::uuid as worker_id, ${providerId}::uuid as provider_id, ${roleId}::text as role_id`,
  );
  return { ok: true };
}

export function addBreak(
  ctx: Context,
  { role: roleId, ...input }: Input<'addBreak'>,
): Promise<{ ok: true }> {
  const { workerId, providerId, reason, firstDate, lastDate } = input;
  if (lastDate < firstDate || daysBetween(firstDate, lastDate) > MAX_BREAK_DAYS)
    throw invalid('bad_dates', 'The last day must be within a year after the first', 'lastDate');
  return inTransaction(ctx, async (tx) => {
    const engagement = { tenantId: tx.tenantId, workerId, providerId, roleId };
    await tx.db
      .selectFrom('equalClock')
      .select('weeks')
      .where((row) => row.and(engagement))
      .executeTakeFirstOrThrow(() => notFound('clock'));
    await tx.db
      .insertInto('clockBreak')
      .values({ ...input, ...engagement })
      .execute();
    return rerun(
      tx,
      engagement,
      `12-week clock: ${recordedBreakNames[reason].toLowerCase()}, ${formatDate(firstDate)} to ${formatDate(lastDate)}`,
    );
  });
}

export function removeBreak(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const removed = await tx.db
      .deleteFrom('clockBreak')
      .where((row) => row.and({ id, tenantId: tx.tenantId }))
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('break'));
    return rerun(
      tx,
      removed,
      `12-week clock: the break from ${formatDate(removed.firstDate)} was removed`,
    );
  });
}
