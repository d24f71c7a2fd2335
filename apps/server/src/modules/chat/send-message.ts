import type { Message, NewMessage } from '@flexshift/contract/chat';
import type { SignedIn } from '#platform/context';
import { notFound } from '#platform/refusal';
import { markRead } from './channels';
import { findMessages } from './read-messages';

declare module '#platform/database/events' {
  interface Topics {
    /** The body may not fit in an event, so each process reads it. */
    messageSent: { tenantId: string; id: string };
  }
}

/** Call it in a transaction. A repeat saves and announces nothing, and gives the first message. */
export async function sendMessage(
  ctx: SignedIn,
  { channelId, body, clientId }: NewMessage,
): Promise<Message | undefined> {
  const { db, tenantId, actor } = ctx;
  const { lastPosition } = await db
    .selectFrom('channel')
    .select('lastPosition')
    .where('id', '=', channelId)
    .where('tenantId', '=', tenantId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('channel'));
  const first =
    clientId &&
    (await db
      .selectFrom('message')
      .select('id')
      .where('senderId', '=', actor.id)
      .where('clientId', '=', clientId)
      .executeTakeFirst());
  if (first) return (await findMessages(ctx, [first.id]))[0];

  const position = lastPosition + 1;
  const { id } = await db
    .insertInto('message')
    .values({ tenantId, channelId, position, senderId: actor.id, clientId, body, sentAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('channel')
    .set({ lastPosition: position })
    .where('id', '=', channelId)
    .execute();
  await markRead(ctx, { id: channelId, position });
  await ctx.services.events.publish(db, 'messageSent', { tenantId, id });
}
