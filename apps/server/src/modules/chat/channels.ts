import type { Channel } from '@flexshift/contract/chat';
import type { Page } from '@flexshift/contract/core/fields';
import { sql } from 'kysely';
import type { Context, SignedIn } from '#platform/context';
import { wholeList } from '#platform/paging';
import { conflict, invalid } from '#platform/refusal';
import { findChannel, findMessages } from './read-messages';
import { requireMember } from './require-member';

const MAX_CHANNELS = 100;

export async function addChannel(
  ctx: Context,
  { name }: { name: string },
): Promise<{ id: string }> {
  const { db, tenantId } = ctx;
  const others = await db
    .selectFrom('channel')
    .select('id')
    .where('tenantId', '=', tenantId)
    .execute();
  if (others.length >= MAX_CHANNELS)
    throw conflict('too_many_channels', `A workspace can have ${MAX_CHANNELS} channels at most`);
  return db
    .insertInto('channel')
    .values({ tenantId, name })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      invalid('name_taken', 'There is already a channel with that name', 'name'),
    );
}

export async function listChannels(ctx: SignedIn): Promise<Page<Channel>> {
  await requireMember(ctx);
  const channels = await ctx.db
    .selectFrom('channel')
    .leftJoin('channelReader as reader', (join) =>
      join.onRef('reader.channelId', '=', 'channel.id').on('reader.accountId', '=', ctx.actor.id),
    )
    .leftJoin('message', (join) =>
      join
        .onRef('message.channelId', '=', 'channel.id')
        .onRef('message.position', '=', 'lastPosition'),
    )
    .select(['channel.id', 'name', 'message.id as latestId'])
    .select(sql<number>`last_position - coalesce(reader.position, 0)`.as('unread'))
    .where('channel.tenantId', '=', ctx.tenantId)
    .orderBy(sql`sent_at desc nulls last`)
    .orderBy('name')
    .execute();
  const latest = await findMessages(
    ctx,
    channels.flatMap(({ latestId }) => latestId ?? []),
  );
  return wholeList(
    channels.map(({ latestId, ...channel }) => ({
      ...channel,
      latest: latest.find(({ id }) => id === latestId) ?? null,
    })),
  );
}

export async function markRead(
  ctx: SignedIn,
  { id, position }: { id: string; position: number },
): Promise<{ ok: true }> {
  await requireMember(ctx);
  const { lastPosition } = await findChannel(ctx, id);
  await ctx.db
    .insertInto('channelReader')
    .values({
      tenantId: ctx.tenantId,
      accountId: ctx.actor.id,
      channelId: id,
      position: Math.min(position, lastPosition),
    })
    .onConflict((clash) =>
      clash
        .columns(['accountId', 'channelId'])
        .doUpdateSet({ position: sql`greatest(channel_reader.position, excluded.position)` }),
    )
    .execute();
  return { ok: true };
}
