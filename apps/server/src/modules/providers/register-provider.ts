import type { InputOf } from '@flexshift/contract/core/route';
import type { Provider, providerRoutes } from '@flexshift/contract/providers';
import { lockAccount } from '#modules/accounts/lock-account';
import { notify } from '#modules/notices/notify';
import { resolvePostcode } from '#modules/postcodes/resolve-postcode';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { addSite } from './add-site';
import { createProvider } from './create-provider';
import { findProvider } from './find-provider';
import { requireFreeName } from './sites';

export function onboardProvider(
  ctx: SignedIn,
  { sites, ...business }: InputOf<typeof providerRoutes.onboard>,
): Promise<Provider> {
  const id = ctx.actor.orgId as string;
  return inTransaction(ctx, async (tx) => {
    await lockAccount(tx, tx.actor.id);
    if (await tx.db.selectFrom('provider').select('id').where('id', '=', id).executeTakeFirst())
      throw conflict('already_registered', 'Your business is already registered');
    await createProvider(tx, { ...business, id });
    for (const [index, site] of sites.entries()) {
      // First, so that a refusal names the row at fault.
      await resolvePostcode(tx, site.postcode, `sites[${index}].postcode`);
      await requireFreeName(tx, { providerId: id, name: site.name }, `sites[${index}].name`);
      await addSite(tx, id, site);
    }
    await notify(tx, 'managers', {
      kind: 'account',
      title: 'A new provider is waiting for approval',
      body: `${business.companyName} cannot post until it has a rate.`,
      link: `/providers/${id}`,
    });
    return findProvider(tx, { id });
  });
}

export async function addClient(
  ctx: Context,
  client: InputOf<typeof providerRoutes.create>,
): Promise<Provider> {
  return findProvider(ctx, { id: await createProvider(ctx, { ...client, approved: true }) });
}
