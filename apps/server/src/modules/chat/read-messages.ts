import type { chatRoutes, Message } from '@flexshift/contract/chat';
import { wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import type { Context, SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { notFound } from '#platform/refusal';
import { requireMember } from './require-member';

export function findChannel(ctx: Context, id: string): Promise<{ lastPosition: number }> {
  return ctx.db
    .selectFrom('channel')
    .select('lastPosition')
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirstOrThrow(() => notFound('channel'));
}

/** Newest first. An employee whose access was removed has no account, but still has a name. */
async function selectMessages(
  ctx: Context,
  which: RawBuilder<unknown>,
  limit: number,
): Promise<Message[]> {
  const { rows } = await sql<Message>`
    select m.id, channel_id, position, sender_id, client_id, body, sent_at, coalesce(
      (select name from worker where id = sender_id), (select name from account where id = sender_id),
      ${FORMER_USER}) as sender_name
    from message m where tenant_id = ${ctx.tenantId} and ${which}
    order by position desc limit ${limit}`.execute(ctx.db);
  return rows;
}

export function findMessages(ctx: Context, ids: string[]): Promise<Message[]> {
  return selectMessages(ctx, sql`id = any(${ids})`, ids.length);
}

export async function listMessages(
  ctx: SignedIn,
  input: InputOf<typeof chatRoutes.messages>,
): Promise<Page<Message>> {
  await requireMember(ctx);
  const { lastPosition } = await findChannel(ctx, input.id);
  const [before] = readCursor(input, [wholeNumber(1, 2 ** 31 - 1)]) ?? [lastPosition + 1];
  const rows = await selectMessages(
    ctx,
    sql`channel_id = ${input.id} and position < ${before}`,
    fetchSize(input),
  );
  return pageOf(rows, input, ({ position }) => [position]);
}
