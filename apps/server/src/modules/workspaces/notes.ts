import type { Note } from '@flexshift/contract/staff';
import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { sql } from 'kysely';
import { lockWorker } from '#modules/workers/find-worker';
import type { Context } from '#platform/context';
import { notFound } from '#platform/refusal';

const NOTES_SHOWN = 100;

/** With no actor, the note is part of the candidate's own application. */
export async function addNote(
  ctx: Context,
  { id, body }: { id: string; body: string },
): Promise<{ ok: true }> {
  if ((await lockWorker(ctx, id)).deletedAt) throw notFound('person');
  await ctx.db
    .insertInto('staffNote')
    .values({
      tenantId: ctx.tenantId,
      workerId: id,
      authorId: ctx.actor?.id,
      body,
      createdAt: ctx.now,
    })
    .execute();
  return { ok: true };
}

/** Newest first. */
export function notesOn(ctx: Context, workerId: string): Promise<Note[]> {
  return ctx.db
    .selectFrom('staffNote')
    .leftJoin('account', 'account.id', 'authorId')
    .select(['staffNote.id', 'body', 'staffNote.createdAt'])
    .select(
      sql<string>`case when author_id is null then 'From their application'
        else coalesce(account.name, ${FORMER_USER}) end`.as('author'),
    )
    .where('workerId', '=', workerId)
    .where('staffNote.tenantId', '=', ctx.tenantId)
    .orderBy('staffNote.createdAt', 'desc')
    .limit(NOTES_SHOWN)
    .execute();
}
