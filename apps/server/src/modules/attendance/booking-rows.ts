import type { Context } from '#platform/context';

/** Bookings, as `b`, with the names that describe them. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
export function namedBookings(ctx: Context) {
  return ctx.db
    .selectFrom('booking as b')
    .innerJoin('shift as s', 's.id', 'b.shiftId')
    .innerJoin('site', 'site.id', 's.siteId')
    .innerJoin('worker as w', 'w.id', 'b.workerId')
    .innerJoin('role', (join) =>
      join.onRef('role.id', '=', 'b.roleId').onRef('role.tenantId', '=', 'b.tenantId'),
    )
    .select(['role.name as roleName', 'site.name as siteName', 'b.startsAt', 'b.endsAt'])
    .where('b.tenantId', '=', ctx.tenantId);
}
