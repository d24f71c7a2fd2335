import type { IssuedLink, resetRoutes } from '@flexshift/contract/accounts';
import type { Tokens } from '@flexshift/contract/auth';
import type { InputOf } from '@flexshift/contract/core/route';
import { addMinutes, DAY, HOUR } from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import type { Account } from '#modules/auth/create-account';
import { hashNewPassword } from '#modules/auth/new-password';
import { requireSecondFactor } from '#modules/auth/second-factor';
import { startSession } from '#modules/auth/sessions';
import { notify } from '#modules/notices/notify';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { queueTask } from '#platform/jobs';
import type { Caller, Task } from '#platform/module';
import { invalid } from '#platform/refusal';
import { digestOf } from '#platform/secrets';
import { throttle } from '#platform/throttle';
import { changeCredentials } from './credentials';
import { badLink, newLink } from './links';
import { canEmail, sendMail } from './mail';

export function accountByEmail(ctx: Context, email: string): Promise<Account | undefined> {
  return ctx.db
    .selectFrom('account')
    .select(['id', 'tenantId', 'orgId'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** One that is handed over in person lasts a day. */
export async function createResetLink(
  ctx: Context,
  { id: accountId, tenantId }: Account,
  lifeMinutes = DAY,
): Promise<IssuedLink> {
  const { link, digest } = newLink(ctx, 'reset-password');
  const expiresAt = addMinutes(ctx.now, lifeMinutes);
  await ctx.db
    .insertInto('passwordReset')
    .values({ digest, tenantId, accountId, expiresAt, issuedBy: ctx.actor?.id })
    .execute();
  return { link, expiresAt, emailed: false };
}

export const resetMailTask: Task<{ sealed: string }> = {
  name: 'email a reset link',
  async run(ctx, { sealed }) {
    const to = ctx.services.secrets.open(sealed, 'reset');
    const account = await accountByEmail(ctx, to);
    if (!account) return;
    const { link } = await createResetLink(ctx, account, HOUR);
    await sendMail(ctx, {
      to,
      subject: 'Choose a new password',
      text: `Choose a new password here:\n\n${link}\n\nThe link works once, for an hour. If you did not ask for it, do nothing: your password stays as it is.`,
    });
  },
};

/** The account is looked up later, so neither the reply nor its timing shows who has one. */
export async function requestReset(
  ctx: Context,
  { email }: InputOf<typeof resetRoutes.request>,
  caller: Caller,
): Promise<{ canEmail: boolean }> {
  if (!canEmail(ctx)) return { canEmail: false };
  await throttle(ctx, [
    { key: `reset ${email}`, attempts: 3 },
    { key: `reset ${caller.address}`, attempts: 100 },
  ]);
  await queueTask(ctx, resetMailTask, { sealed: ctx.services.secrets.seal(email, 'reset') });
  return { canEmail: true };
}

export function issueResetLink(
  ctx: SignedIn,
  { email }: InputOf<typeof resetRoutes.issue>,
): Promise<IssuedLink> {
  return inTransaction(ctx, async (tx) => {
    const account = await accountByEmail(tx, email);
    if (account?.tenantId !== tx.tenantId)
      throw invalid('no_account', 'Nobody in your organisation signs in with that email', 'email');
    await recordAudit(tx, {
      subject: account.orgId ? 'provider' : 'worker',
      subjectId: account.orgId ?? account.id,
      summary: 'Password reset link issued',
    });
    await notify(tx, [account.id], {
      kind: 'account',
      title: 'A password reset link was issued for you',
      body: 'If you did not ask for it, change your password now. That stops the link working.',
      link: '/account',
    });
    return createResetLink(tx, account);
  });
}

/** A link stands in for the password alone, and is kept until the second factor has passed too. */
export async function completeReset(
  ctx: Context,
  { token, newPassword, code }: InputOf<typeof resetRoutes.complete>,
): Promise<Tokens> {
  const account = await ctx.db
    .selectFrom('passwordReset')
    .innerJoin('account', 'account.id', 'accountId')
    .select(['account.id', 'account.tenantId', 'email'])
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirstOrThrow(badLink);
  const passwordHash = await hashNewPassword(newPassword, account.email, 'newPassword');
  await requireSecondFactor(ctx, account.id, code);
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .deleteFrom('passwordReset')
      .where('digest', '=', digestOf(token))
      .returningAll()
      .executeTakeFirstOrThrow(badLink);
    await changeCredentials(tx, account.id, { passwordHash });
    return startSession(tx, account);
  });
}
