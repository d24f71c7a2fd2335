import type { RequestInput } from '@flexshift/contract/requests';
import { formatDay, formatDayTime } from '@flexshift/rules/format';
import { notify } from '#modules/notices/notify';
import { startStaffing } from '#modules/staffing/start-staffing';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { createRequest, isUrgent, type CreatedRequest } from './create-request';
import { findRequest, titleOf } from './own-request';
import { planRequest } from './plan-request';

async function favouritesOf(ctx: Context, siteId: string): Promise<string[]> {
  const favourites = await ctx.db
    .selectFrom('providerWorker')
    .innerJoin('site', 'site.providerId', 'providerWorker.providerId')
    .innerJoin('worker', 'worker.id', 'workerId')
    .select('workerId')
    .where('site.id', '=', siteId)
    .where('standing', '=', 'favourite')
    .where('worker.status', '=', 'active')
    .execute();
  return favourites.map(({ workerId }) => workerId);
}

export function postRequest(ctx: Context, input: RequestInput): Promise<CreatedRequest> {
  const plan = planRequest(ctx.now, input);
  return inTransaction(ctx, async (tx) => {
    const waits = plan.favouritesUntil && !isUrgent(tx.now, plan);
    const favourites = waits ? await favouritesOf(tx, plan.siteId) : [];
    // With no favourites, first refusal would only keep everybody waiting.
    const favouritesUntil = favourites.length > 0 ? plan.favouritesUntil : undefined;
    const created = await createRequest(tx, { ...plan, favouritesUntil });
    await startStaffing(tx, [created.id], input);
    if (favouritesUntil) {
      await notify(tx, favourites, {
        kind: 'offer',
        title: `First choice: ${titleOf(await findRequest(tx, created.id))}`,
        body: `Work from ${formatDay(input.start)} is open only to this provider's favourites until ${formatDayTime(favouritesUntil)}.`,
        link: plan.pattern ? `/long-term/${created.id}` : `/shifts/${created.shifts[0]?.id}`,
      });
    }
    return created;
  });
}
