import type { accountRoutes } from '@flexshift/contract/accounts';
import type { InputOf } from '@flexshift/contract/core/route';
import { confirmPassword } from '#modules/auth/confirm-password';
import { describeMe } from '#modules/auth/describe-me';
import { hashNewPassword } from '#modules/auth/new-password';
import { endSessions } from '#modules/auth/sessions';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction, isDatabaseError } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';

const ALREADY_EXISTS = '23505';

/** Whatever could open the account under the old details stops working. */
export function changeCredentials(
  ctx: Context,
  accountId: string,
  change: { email: string } | { passwordHash: string },
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await tx.db.updateTable('account').set(change).where('id', '=', accountId).execute();
    await tx.db.deleteFrom('passwordReset').where('accountId', '=', accountId).execute();
    await endSessions(tx, accountId, { except: tx.actor?.sessionId });
  });
}

export async function changePassword(
  ctx: SignedIn,
  { password, newPassword }: InputOf<typeof accountRoutes.changePassword>,
): Promise<{ ok: true }> {
  await confirmPassword(ctx, password);
  const { id, email } = await describeMe(ctx);
  const passwordHash = await hashNewPassword(newPassword, email, 'newPassword');
  await changeCredentials(ctx, id, { passwordHash });
  return { ok: true };
}

export async function changeEmail(
  ctx: SignedIn,
  { email, password }: InputOf<typeof accountRoutes.changeEmail>,
): Promise<{ ok: true }> {
  await confirmPassword(ctx, password);
  try {
    await changeCredentials(ctx, ctx.actor.id, { email });
  } catch (error) {
    if (!isDatabaseError(error, ALREADY_EXISTS)) throw error;
    throw invalid('email_taken', 'That email already has an account', 'email');
  }
  return { ok: true };
}
