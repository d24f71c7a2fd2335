import type { Selectable } from 'kysely';
import { addDays, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukInstant, type Instant } from '@flexshift/rules/time/instants';
import type { Qualification } from '@flexshift/rules/vocabulary';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction, lockNamed } from '#platform/database/transaction';

export interface Period {
  from: Instant;
  to: Instant;
}

export interface Draft extends Selectable<Tables['rotaDraft']> {
  employeeName: string | null;
  providerId: string;
  siteName: string;
  roleName: string;
  qualifications: Qualification[];
  compensatoryRest: boolean;
}

export function weekOf(date: PlainDate): Period {
  const monday = weekStartOf(date);
  return { from: ukInstant(monday), to: ukInstant(addDays(monday, 7)) };
}

/** One change to a workspace's rota at a time, so that two admins cannot publish a draft twice. */
export function withRotaLocked<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, `rota ${tx.tenantId}`);
    return work(tx);
  });
}

/** In date order: those that start in a period, or one employee's. */
export function loadDrafts(ctx: Context, which: Period | { workerId: string }): Promise<Draft[]> {
  return ctx.db
    .selectFrom('rotaDraft as d')
    .innerJoin('site', 'site.id', 'd.siteId')
    .innerJoin('role', (join) =>
      join.onRef('role.tenantId', '=', 'd.tenantId').onRef('role.id', '=', 'd.roleId'),
    )
    .leftJoin('worker', 'worker.id', 'd.workerId')
    .selectAll('d')
    .select(['worker.name as employeeName', 'site.providerId', 'site.name as siteName'])
    .select(['role.name as roleName', 'role.qualifications', 'role.compensatoryRest'])
    .where('d.tenantId', '=', ctx.tenantId)
    .where((row) =>
      'workerId' in which
        ? row('d.workerId', '=', which.workerId)
        : row.and([row('d.startsAt', '>=', which.from), row('d.startsAt', '<', which.to)]),
    )
    .orderBy('d.startsAt')
    .orderBy('d.id')
    .execute();
}

export async function unassignDrafts(ctx: Context, workerId: string): Promise<void> {
  await ctx.db
    .updateTable('rotaDraft')
    .set({ workerId: null })
    .where('workerId', '=', workerId)
    .execute();
}
