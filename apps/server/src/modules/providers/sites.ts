import { freeText, id, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { Site, siteRoutes } from '@flexshift/contract/providers';
import { sql, type SelectQueryBuilder } from 'kysely';
import { resolvePostcode } from '#modules/postcodes/resolve-postcode';
import type { Context } from '#platform/context';
import { containing } from '#platform/database/containing';
import type { Tables } from '#platform/database/schema';
import { inTransaction, isDatabaseError } from '#platform/database/transaction';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { conflict, invalid, notFound } from '#platform/refusal';
import { addSite } from './add-site';
import { lockProvider } from './find-provider';

type Input<Name extends keyof typeof siteRoutes> = InputOf<(typeof siteRoutes)[Name]>;

const STILL_REFERENCED = '23503';

function visibleSites(ctx: Context): SelectQueryBuilder<Tables, 'site' | 'provider', Site> {
  const sites = ctx.db
    .selectFrom('site')
    .innerJoin('provider', 'provider.id', 'site.providerId')
    .select(['site.id', 'name', 'address', 'postcode', 'locality', 'providerId'])
    .select('companyName as providerName')
    .where('site.tenantId', '=', ctx.tenantId)
    .where('deletedAt', 'is', null);
  return ctx.actor?.orgId ? sites.where('providerId', '=', ctx.actor.orgId) : sites;
}

function findSite(ctx: Context, siteId: string): Promise<Site> {
  return visibleSites(ctx)
    .where('site.id', '=', siteId)
    .executeTakeFirstOrThrow(() => notFound('site'));
}

export async function listSites(ctx: Context, input: Input<'list'>): Promise<Page<Site>> {
  const after = readCursor(input, [freeText(120), id]);
  let query = visibleSites(ctx);
  if (input.providerId) query = query.where('providerId', '=', input.providerId);
  const searched = sql`concat_ws(' ', name, company_name, locality, postcode, replace(postcode, ' ', ''))`;
  for (const word of input.q?.split(/\s+/) ?? [])
    query = query.where(searched, 'ilike', containing(word));
  if (after) query = query.where(sql<boolean>`(name, site.id) > (${after[0]}, ${after[1]})`);
  const rows = await query.orderBy('name').orderBy('site.id').limit(fetchSize(input)).execute();
  return pageOf(rows, input, (site) => [site.name, site.id]);
}

/** An upload names its sites, so one business cannot have two alike. */
export async function requireFreeName(
  ctx: Context,
  site: { id?: string; providerId: string; name: string },
  field = 'name',
): Promise<void> {
  const namesakes = await visibleSites(ctx)
    .where('providerId', '=', site.providerId)
    .where(sql<boolean>`lower(name) = lower(${site.name})`)
    .execute();
  if (namesakes.some((other) => other.id !== site.id))
    throw invalid('site_name_taken', `There is already a site called ${site.name}`, field);
}

export function createSite(ctx: Context, input: Input<'add'>): Promise<Site> {
  const providerId = input.providerId ?? ctx.actor?.orgId;
  if (!providerId) throw invalid('invalid_input', 'Say whose site this is', 'providerId');
  return inTransaction(ctx, async (tx) => {
    await lockProvider(tx, providerId);
    await requireFreeName(tx, { providerId, name: input.name });
    return findSite(tx, await addSite(tx, providerId, input));
  });
}

/** People choose work by where it is, so a site does not move from under them. */
async function requireNoWorkToCome(ctx: Context, site: Site): Promise<void> {
  const request = await ctx.db
    .selectFrom('request')
    .select('id')
    .where((row) => row.and({ providerId: site.providerId, siteId: site.id }))
    .where('endsAt', '>', ctx.now)
    .where('cancelledAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  const message = 'This site has work to come. Cancel that first, or add a new site.';
  if (request) throw invalid('site_in_use', message, 'postcode');
}

export function updateSite(ctx: Context, input: Input<'update'>): Promise<Site> {
  return inTransaction(ctx, async (tx) => {
    const site = await findSite(tx, input.id);
    await lockProvider(tx, site.providerId);
    const { name, address = '' } = input;
    await requireFreeName(tx, { ...site, name });
    const update = tx.db.updateTable('site').set({ name, address }).where('id', '=', site.id);
    if (input.postcode === site.postcode) await update.execute();
    else {
      const { postcode, locality, nation, lat, lng } = await resolvePostcode(tx, input.postcode);
      await requireNoWorkToCome(tx, site);
      await update.set({ postcode, locality, nation, lat, lng }).execute();
    }
    return findSite(tx, site.id);
  });
}

export async function removeSite(ctx: Context, input: Input<'remove'>): Promise<{ ok: true }> {
  const site = await findSite(ctx, input.id);
  try {
    await ctx.db.deleteFrom('site').where('id', '=', site.id).execute();
  } catch (error) {
    if (!isDatabaseError(error, STILL_REFERENCED)) throw error;
    throw conflict('site_in_use', 'Work has been posted at this site, so its records need it');
  }
  return { ok: true };
}
