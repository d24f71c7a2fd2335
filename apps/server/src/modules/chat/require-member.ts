import type { SignedIn } from '#platform/context';
import { forbidden } from '#platform/refusal';

/** A leaver keeps their account, for their payslips, but is no longer in the conversation. */
export async function requireMember({ db, actor }: Pick<SignedIn, 'db' | 'actor'>): Promise<void> {
  if (actor.role !== 'wsEmployee') return;
  await db
    .selectFrom('worker')
    .select('id')
    .where('id', '=', actor.id)
    .where('status', '<>', 'left')
    .executeTakeFirstOrThrow(() => forbidden('You have left this workspace'));
}
