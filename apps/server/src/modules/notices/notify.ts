import { managers } from '@flexshift/contract/core/route';
import type { NoticeKind } from '@flexshift/contract/notices';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';

/** Account ids (a worker's id is their account's), a provider's accounts, or the tenant's managers. */
export type Audience = readonly string[] | { providerId: string } | 'managers';

export interface Notice {
  kind: NoticeKind;
  title: string;
  body: string;
  /** The app path that it opens, such as `/payslips/<id>`. */
  link?: string;
  /** An account gets only one notice with this key, so a sweep can repeat itself. */
  onceKey?: string;
}

function within(audience: Audience): RawBuilder<boolean> {
  if (audience === 'managers') return sql`role = any(${managers})`;
  return 'providerId' in audience
    ? sql`org_id = ${audience.providerId}`
    : sql`id = any(${audience})`;
}

/** Puts one notice in each inbox of an audience, in the caller's transaction. Gives how many were new. */
export async function notify(ctx: Context, audience: Audience, notice: Notice): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into notice (tenant_id, account_id, kind, title, body, link, once_key, created_at)
    select tenant_id, id, ${notice.kind}, ${notice.title}, ${notice.body}, ${notice.link ?? null}, ${notice.onceKey ?? null}, ${ctx.now}
    from account where tenant_id = ${ctx.tenantId} and ${within(audience)}
    on conflict do nothing`.execute(ctx.db);
  return Number(numAffectedRows);
}

/** Many notices, each to its own account, in one statement. */
export async function notifyEach(
  ctx: Context,
  notices: (Notice & { accountId: string })[],
): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    insert into notice (tenant_id, account_id, kind, title, body, link, once_key, created_at)
    select a.tenant_id, a.id, n.kind, n.title, n.body, n.link, n."onceKey", ${ctx.now}
    from json_to_recordset(${JSON.stringify(notices)})
      n ("accountId" uuid, kind text, title text, body text, link text, "onceKey" text)
    join account a on a.id = n."accountId" and a.tenant_id = ${ctx.tenantId}
    on conflict do nothing`.execute(ctx.db);
}
