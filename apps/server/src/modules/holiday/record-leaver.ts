import { changeStatus } from '#modules/workers/change-status';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { findHolder, LEAVER_STATUSES, type Whose } from './holder';

/** The pay-out follows from the status: each run pays whatever its leavers have left. */
export function recordLeaver(ctx: SignedIn, input: Whose): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const { id, status } = await findHolder(tx, input, { lock: true });
    if (status !== 'active' && !LEAVER_STATUSES.includes(status)) {
      throw conflict('not_active', 'Only someone who has been active can be marked as left');
    }
    if (status !== 'left') await changeStatus(tx, id, 'left', { summary: 'Marked as left' });
    return { ok: true };
  });
}
