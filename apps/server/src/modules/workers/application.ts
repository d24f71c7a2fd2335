import type { InputOf } from '@flexshift/contract/core/route';
import type { applicationRoutes, Seeker } from '@flexshift/contract/workers';
import { lockAccount } from '#modules/accounts/lock-account';
import { recordAudit } from '#modules/audit/record-audit';
import { requireRole } from '#modules/roles/require-role';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { checkAge } from './check-age';
import { createWorker } from './create-worker';
import { describeSeeker } from './describe-seeker';
import { lockWorker } from './find-worker';
import { keepCheckedFacts } from './keep-checked-facts';
import { updateWorker } from './update-worker';

async function knownRoles(ctx: Context, roleIds: string[]): Promise<string[]> {
  const distinct = [...new Set(roleIds)];
  for (const roleId of distinct) await requireRole(ctx, roleId);
  return distinct;
}

export function submitApplication(
  ctx: SignedIn,
  input: InputOf<typeof applicationRoutes.submit>,
): Promise<Seeker> {
  const { id } = ctx.actor;
  checkAge(ctx, input.dob);
  return inTransaction(ctx, async (tx) => {
    await lockAccount(tx, id);
    await tx.db.updateTable('account').set({ name: input.name }).where('id', '=', id).execute();
    if (await tx.db.selectFrom('worker').select('id').where('id', '=', id).executeTakeFirst())
      throw conflict('already_applied', 'You have already applied');
    const skills = await knownRoles(tx, input.skills);
    await createWorker(tx, { ...input, id, skills, status: 'submitted' });
    return describeSeeker(tx, { id });
  });
}

export function updateProfile(
  ctx: SignedIn,
  input: InputOf<typeof applicationRoutes.update>,
): Promise<Seeker> {
  const { id } = ctx.actor;
  return inTransaction(ctx, async (tx) => {
    const before = await lockWorker(tx, id);
    keepCheckedFacts(before, input);
    if (input.dob) checkAge(tx, input.dob);
    await updateWorker(tx, id, { ...input, skills: await knownRoles(tx, input.skills) });
    if (input.name !== before.name)
      await recordAudit(tx, { subject: 'worker', subjectId: id, summary: 'Changed their name' });
    return describeSeeker(tx, { id });
  });
}

export function acceptTerms(ctx: SignedIn): Promise<{ ok: true }> {
  const { id } = ctx.actor;
  return inTransaction(ctx, async (tx) => {
    if (!(await lockWorker(tx, id)).termsAcceptedAt) {
      await updateWorker(tx, id, { termsAcceptedAt: tx.now });
      const summary = 'Accepted the terms, after seeing the Key Information Document';
      await recordAudit(tx, { subject: 'worker', subjectId: id, summary });
    }
    return { ok: true };
  });
}
