import type { SignedIn } from '#platform/context';
import { invalid } from '#platform/refusal';
import { forgive, throttle } from '#platform/throttle';
import { passwordMatches } from './passwords';

/** Call it outside a transaction (`crossesTenants`), or a refusal rolls back the count of attempts. */
export async function confirmPassword(ctx: SignedIn, password: string): Promise<void> {
  const limits = [{ key: `password ${ctx.actor.id}`, attempts: 10 }];
  await throttle(ctx, limits);
  const account = await ctx.db
    .selectFrom('account')
    .select('passwordHash')
    .where('id', '=', ctx.actor.id)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)))
    throw invalid('wrong_password', "That isn't your password", 'password');
  await forgive(ctx, limits);
}
