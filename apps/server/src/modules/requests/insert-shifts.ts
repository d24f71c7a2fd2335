import type { Scheduled } from '@flexshift/rules/attendance';
import type { Instant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';

interface NewShift extends Scheduled {
  id?: string;
  requestId: string;
  blocksUntil?: Instant;
  chargePence: number;
}

/** Any number in one statement. Each takes its site, role and headcount from its request. */
export async function insertShifts(ctx: Context, shifts: NewShift[]): Promise<void> {
  await sql`
    insert into shift (id, tenant_id, request_id, provider_id, site_id, role_id, kind, headcount,
      starts_at, ends_at, blocks_until, break_minutes, charge_pence)
    select coalesce(n.id, gen_random_uuid()), q.tenant_id, q.id, q.provider_id, q.site_id, q.role_id, q.kind, q.headcount,
      n."startsAt", n."endsAt", coalesce(n."blocksUntil", n."endsAt"), n."breakMinutes", n."chargePence"
    from json_to_recordset(${JSON.stringify(shifts)}) n (id uuid, "requestId" uuid, "startsAt" timestamptz,
      "endsAt" timestamptz, "blocksUntil" timestamptz, "breakMinutes" int, "chargePence" int)
    join request q on q.id = n."requestId"`.execute(ctx.db);
}
