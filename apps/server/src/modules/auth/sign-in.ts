import type { authRoutes, Tokens } from '@flexshift/contract/auth';
import type { InputOf } from '@flexshift/contract/core/route';
import { createWorkspace } from '#modules/tenants/create-workspace';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import type { Caller } from '#platform/module';
import { unauthenticated, type Refusal } from '#platform/refusal';
import { forgive, throttle } from '#platform/throttle';
import { createAccount } from './create-account';
import { hashNewPassword } from './new-password';
import { passwordMatches } from './passwords';
import { requireSecondFactor } from './second-factor';
import { startSession } from './sessions';

export async function register(
  ctx: Context,
  input: InputOf<typeof authRoutes.register>,
  caller: Caller,
): Promise<Tokens> {
  await throttle(ctx, [{ key: `register ${caller.address}`, attempts: 500 }]);
  const { role, email, name = email, workspaceName = '' } = input;
  const passwordHash = await hashNewPassword(input.password, email);
  return inTransaction(ctx, async (tx) => {
    const tenantId = role === 'wsAdmin' ? await createWorkspace(tx, workspaceName) : tx.tenantId;
    return startSession(
      tx,
      await createAccount({ ...tx, tenantId }, { role, email, name, passwordHash }),
    );
  });
}

function wrongDetails(): Refusal {
  return unauthenticated('Wrong email or password');
}

export async function logIn(
  ctx: Context,
  { email, password, code }: InputOf<typeof authRoutes.login>,
  caller: Caller,
): Promise<Tokens> {
  // Only failures count, and mostly against one email: a whole warehouse can share an address.
  const limits = [
    { key: `login ${email} ${caller.address}`, attempts: 10 },
    { key: `login ${email}`, attempts: 50 },
    { key: `login ${caller.address}`, attempts: 2000 },
  ];
  await throttle(ctx, limits);
  const account = await ctx.db
    .selectFrom('account')
    .select(['id', 'tenantId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)) || !account) throw wrongDetails();
  await forgive(ctx, limits);
  const gaveCode = await requireSecondFactor(ctx, account.id, code);
  return inTransaction(ctx, async (tx) => {
    // A change to how they sign in either waits and ends this session, or is seen here.
    await tx.db
      .selectFrom('account')
      .select('id')
      .where((row) => row.and({ ...account, email }))
      .forShare()
      .executeTakeFirstOrThrow(wrongDetails);
    if (!gaveCode) await requireSecondFactor(tx, account.id, undefined);
    return startSession(tx, account);
  });
}
