import type { invitationRoutes, IssuedLink } from '@flexshift/contract/accounts';
import type { Tokens } from '@flexshift/contract/auth';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import { formatDayTime } from '@flexshift/rules/format';
import { addMinutes, DAY } from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import { createAccount } from '#modules/auth/create-account';
import { hashNewPassword } from '#modules/auth/new-password';
import { startSession } from '#modules/auth/sessions';
import { lockWorker, type Worker } from '#modules/workers/find-worker';
import { AGENCY_ID, type Context, type SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, notFound } from '#platform/refusal';
import { digestOf } from '#platform/secrets';
import { throttle } from '#platform/throttle';
import { badLink, newLink } from './links';
import { canEmail, queueMail } from './mail';
import { readTenant } from './settings';

type Input<Name extends keyof typeof invitationRoutes> = InputOf<(typeof invitationRoutes)[Name]>;

const LIFE_MINUTES = 7 * DAY;

/** A leaver may, to read their payslips. */
function mayHaveAccount({ status, deletedAt }: Worker): boolean {
  return status === 'active' || (status === 'left' && !deletedAt);
}

async function requireInvitable(ctx: Context, { email, workerId }: Input<'create'>): Promise<void> {
  const accounts = ctx.db.selectFrom('account').select('id').where('tenantId', '=', ctx.tenantId);
  if (workerId) {
    if (ctx.tenantId === AGENCY_ID) throw notFound('employee');
    if (!mayHaveAccount(await lockWorker(ctx, workerId)))
      throw conflict('wrong_status', 'Only an employee or a leaver can be invited');
    if (await accounts.where('id', '=', workerId).executeTakeFirst())
      throw conflict('has_account', 'They already have an account');
  }
  if (await accounts.where('email', '=', email).executeTakeFirst())
    throw invalid('email_taken', 'That email already has an account', 'email');
}

/** A new invitation replaces any earlier one to the same person. */
export function createInvitation(ctx: SignedIn, input: Input<'create'>): Promise<IssuedLink> {
  const { email, name, workerId = null } = input;
  const { tenantId, actor } = ctx;
  return inTransaction(ctx, async (tx) => {
    await requireInvitable(tx, input);
    // Anyone can open a workspace, so this must not be a way to send mail in bulk.
    await throttle(tx, [{ key: `invite ${tenantId}`, attempts: 100 }]);
    await tx.db
      .deleteFrom('invitation')
      .where('tenantId', '=', tenantId)
      .where((row) => row('email', '=', email).or('workerId', '=', workerId))
      .execute();
    const { link, digest } = newLink(tx, 'accept-invitation');
    const expiresAt = addMinutes(tx.now, LIFE_MINUTES);
    const role = workerId ? 'wsEmployee' : actor.role;
    await tx.db
      .insertInto('invitation')
      .values({ tenantId, digest, role, workerId, email, name, expiresAt, issuedBy: actor.id })
      .execute();
    if (!workerId)
      await recordAudit(tx, {
        subject: 'settings',
        subjectId: tenantId,
        summary: 'Invited a colleague',
      });
    if (canEmail(tx)) {
      const organisation = (await readTenant(tx)).name;
      await queueMail(tx, {
        to: email,
        subject: `Join ${organisation}`,
        text: `${organisation} has invited you to its staffing app. Choose a password here:\n\n${link}\n\nThe link works once, until ${formatDayTime(expiresAt)}.`,
      });
    }
    return { link, expiresAt, emailed: canEmail(tx) };
  });
}

export async function revokeInvitations(
  ctx: Context,
  which: { id: string } | { workerId: string },
): Promise<number> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('invitation')
    .where((row) => row.and({ ...which, tenantId: ctx.tenantId }))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export function readInvitation(
  ctx: Context,
  { token }: Input<'read'>,
): Promise<ReplyOf<typeof invitationRoutes.read>> {
  return ctx.db
    .selectFrom('invitation')
    .innerJoin('tenant', 'tenant.id', 'invitation.tenantId')
    .select(['tenant.name as tenantName', 'role', 'invitation.name', 'email'])
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirstOrThrow(badLink);
}

export async function acceptInvitation(ctx: Context, input: Input<'accept'>): Promise<Tokens> {
  // Hashing is slow by design, so a stranger's guess is turned away before it.
  await readInvitation(ctx, input);
  const passwordHash = await hashNewPassword(input.password, input.email);
  return inTransaction(ctx, async (tx) => {
    const { tenantId, role, workerId, name } = await tx.db
      .deleteFrom('invitation')
      .where('digest', '=', digestOf(input.token))
      .returningAll()
      .executeTakeFirstOrThrow(badLink);
    const theirs = { ...tx, tenantId };
    const worker = workerId ? await lockWorker(theirs, workerId) : undefined;
    if (worker && !mayHaveAccount(worker)) throw badLink();
    const account = await createAccount(theirs, {
      ...{ role, passwordHash, email: input.email },
      id: worker?.id,
      name: worker?.name ?? name,
    });
    return startSession(theirs, account);
  });
}
