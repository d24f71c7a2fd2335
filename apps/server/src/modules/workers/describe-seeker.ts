import type { Seeker } from '@flexshift/contract/workers';
import { hasPayDetails } from '#modules/pay-details/read-pay-details';
import type { Context } from '#platform/context';
import { notFound } from '#platform/refusal';

export async function describeSeeker(ctx: Context, { id }: { id: string }): Promise<Seeker> {
  const seeker = await ctx.db
    .selectFrom('worker')
    .leftJoin('account', 'account.id', 'worker.id')
    .select(['worker.id', 'worker.name', 'status', 'phone', 'postcode', 'mode', 'email', 'dob'])
    .select(['skills', 'rtwType', 'rtwExpiresOn', 'weeklyCapMinutes', 'statusReason'])
    .select(['idVerifiedAt', 'trainedAt', 'vettedAt', 'termsAcceptedAt', 'worker.createdAt'])
    .where('worker.id', '=', id)
    .where('worker.tenantId', '=', ctx.tenantId)
    // What is kept of a former user appears only in statutory exports.
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('seeker'));
  return { ...seeker, hasPayDetails: await hasPayDetails(ctx, id) };
}
