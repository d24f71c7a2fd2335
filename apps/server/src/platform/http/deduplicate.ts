import { createHash } from 'node:crypto';
import type { SignedIn } from '../context';
import { inTransaction } from '../database/transaction';
import { invalid } from '../refusal';

/** Keeps the reply in the same transaction as the work, so a retry after a lost reply doubles nothing. */
export function once(
  ctx: SignedIn,
  key: string,
  request: object,
  work: (ctx: SignedIn) => unknown,
): Promise<unknown> {
  if (key.length > 100)
    throw invalid('invalid_input', 'Idempotency-Key must be 100 characters or fewer');
  const identity = { accountId: ctx.actor.id, key };
  const digest = createHash('sha256').update(JSON.stringify(request)).digest('base64url');
  return inTransaction(ctx, async (inner) => {
    const first = await inner.db
      .insertInto('firstReply')
      .values({ ...identity, request: digest })
      .onConflict((conflict) => conflict.columns(['accountId', 'key']).doUpdateSet({ key }))
      .returning(['request', 'reply'])
      .executeTakeFirstOrThrow();
    if (first.request !== digest)
      throw invalid('invalid_input', 'That Idempotency-Key was used for another request');
    if (first.reply !== null) return JSON.parse(ctx.services.secrets.open(first.reply, key));

    const reply = await work(inner);
    await inner.db
      .updateTable('firstReply')
      .set({ reply: ctx.services.secrets.seal(JSON.stringify(reply), key) })
      .where((row) => row.and(identity))
      .execute();
    return reply;
  });
}
