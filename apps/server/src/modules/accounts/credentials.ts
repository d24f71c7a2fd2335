import type { accountRoutes } from '@flexshift/contract/accounts';
import type { InputOf } from '@flexshift/contract/core/route';
import { hashPassword, passwordMatches } from '#modules/auth/passwords';
import { endSessions } from '#modules/auth/sessions';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction, isDatabaseError } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';
import { forgive, throttle } from '#platform/throttle';

const ALREADY_EXISTS = '23505';

/** Call it outside any transaction, or a refusal would undo the count of wrong guesses. */
export async function confirmPassword(ctx: SignedIn, password: string): Promise<void> {
  const limits = [{ key: `confirm ${ctx.actor.id}`, attempts: 10 }];
  await throttle(ctx, limits);
  const account = await ctx.db
    .selectFrom('account')
    .select('passwordHash')
    .where('id', '=', ctx.actor.id)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)))
    throw invalid('wrong_password', 'That is not your current password', 'password');
  await forgive(ctx, limits);
}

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
  await changeCredentials(ctx, ctx.actor.id, { passwordHash: await hashPassword(newPassword) });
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
