import { wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { InboxNotice, noticeRoutes } from '@flexshift/contract/notices';
import { sql } from 'kysely';
import type { SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';

const FEED_SIZE = 5;
const MAX_UNREAD_COUNTED = 100;

export async function listNotices(
  ctx: SignedIn,
  input: InputOf<typeof noticeRoutes.list>,
): Promise<Page<InboxNotice>> {
  const after = readCursor<[number]>(input, [wholeNumber(1, Number.MAX_SAFE_INTEGER)]);
  let notices = ctx.db
    .selectFrom('notice')
    .select(['id', 'kind', 'title', 'body', 'link', 'createdAt'])
    .select(sql<boolean>`read_at is not null`.as('isRead'))
    .where('tenantId', '=', ctx.tenantId)
    .where('accountId', '=', ctx.actor.id)
    .orderBy('id', 'desc')
    .limit(fetchSize(input));
  if (input.unread) notices = notices.where('readAt', 'is', null);
  if (after) notices = notices.where('id', '<', after[0]);
  return pageOf(await notices.execute(), input, (notice) => [notice.id]);
}

export async function readFeed(ctx: SignedIn): Promise<ReplyOf<typeof noticeRoutes.feed>> {
  const { items } = await listNotices(ctx, { unread: true, limit: MAX_UNREAD_COUNTED });
  return { items: items.slice(0, FEED_SIZE), unread: items.length };
}

export async function markRead(
  ctx: SignedIn,
  { id, andEarlier }: InputOf<typeof noticeRoutes.markRead>,
): Promise<{ ok: true }> {
  await ctx.db
    .updateTable('notice')
    .set({ readAt: ctx.now })
    .where('tenantId', '=', ctx.tenantId)
    .where('accountId', '=', ctx.actor.id)
    .where('readAt', 'is', null)
    .where('id', andEarlier ? '<=' : '=', id)
    .execute();
  return { ok: true };
}
