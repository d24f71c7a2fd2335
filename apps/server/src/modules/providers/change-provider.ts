import type { InputOf } from '@flexshift/contract/core/route';
import type { Provider, providerRoutes } from '@flexshift/contract/providers';
import { formatPence } from '@flexshift/rules/format';
import { minimumWageOn } from '@flexshift/rules/pay-rate';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { Updateable } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import { loadPayTables } from '#modules/rates/pay-tables';
import { requireRole } from '#modules/roles/require-role';
import { AGENCY_ID, type Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';
import { findProvider, lockProvider } from './find-provider';

type Input<Name extends keyof typeof providerRoutes> = InputOf<(typeof providerRoutes)[Name]>;

interface Change {
  columns?: Updateable<Tables['provider']>;
  summary: string;
  notice?: { title: string; body: string };
}

function changeProvider(
  ctx: Context,
  id: string,
  decide: (tx: Context, before: Provider) => Change | Promise<Change>,
): Promise<Provider> {
  return inTransaction(ctx, async (tx) => {
    const { columns, summary, notice } = await decide(tx, await lockProvider(tx, id));
    if (columns) await tx.db.updateTable('provider').set(columns).where('id', '=', id).execute();
    await recordAudit(tx, { subject: 'provider', subjectId: id, summary });
    if (notice)
      await notify(tx, { providerId: id }, { ...notice, kind: 'account', link: '/business' });
    return findProvider(tx, { id });
  });
}

/** A rate is fixed on every shift posted under it, so a slip such as £1.95 is caught here. */
async function requireCoversPay(ctx: Context, ratePence: number): Promise<void> {
  if (ctx.tenantId !== AGENCY_ID) return;
  const wage = minimumWageOn((await loadPayTables(ctx)).minimumWages, 'all', ukDateOf(ctx.now));
  if (ratePence > wage) return;
  const message = `The rate has to cover pay, so it must be above ${formatPence(wage)}`;
  throw invalid('rate_too_low', message, 'allInRatePence');
}

export function updateProvider(
  ctx: Context,
  { id, ...details }: Input<'update'>,
): Promise<Provider> {
  const isOwn = ctx.actor?.orgId === id;
  return changeProvider(ctx, id, (_tx, before) => {
    const needed = ['companyNumber', 'contactName', 'billingEmail', 'billingAddress'] as const;
    const missing = ctx.tenantId === AGENCY_ID && needed.find((field) => !details[field]);
    if (missing) throw invalid('invalid_input', 'A provider needs this filled in', missing);
    const identity = (['companyName', 'companyNumber'] as const).find(
      (field) => details[field] !== before[field],
    );
    if (identity && isOwn && before.approved) {
      const message = 'Your business has been approved, so ask a coordinator to change this';
      throw invalid('already_verified', message, identity);
    }
    const { contactName = '', contactPhone = '', billingEmail = '', billingAddress = '' } = details;
    return {
      columns: {
        ...{ ...details, contactName, contactPhone, billingEmail, billingAddress },
        // A declined business that corrects its details goes back into the queue.
        declinedReason: isOwn ? null : undefined,
      },
      summary: 'Business details changed',
    };
  });
}

export function approveProvider(
  ctx: Context,
  { id, allInRatePence }: Input<'approve'>,
): Promise<Provider> {
  const rate = `${formatPence(allInRatePence)} an hour`;
  return changeProvider(ctx, id, async (tx) => {
    await requireCoversPay(tx, allInRatePence);
    return {
      columns: { approved: true, declinedReason: null, allInRatePence },
      summary: `Approved at ${rate}`,
      notice: { title: 'You can post shifts now', body: `Your all-inclusive rate is ${rate}.` },
    };
  });
}

export function declineProvider(ctx: Context, { id, reason }: Input<'decline'>): Promise<Provider> {
  return changeProvider(ctx, id, (_tx, before) => ({
    columns: { approved: false, declinedReason: reason },
    summary: before.approved ? 'Approval withdrawn' : 'Declined',
    notice: { title: 'Your business cannot post shifts', body: reason },
  }));
}

function rateChange(subject: string, ratePence: number): Change {
  const summary = `${subject} set to ${formatPence(ratePence)} an hour`;
  return { summary, notice: { title: summary, body: 'Shifts already posted keep their rate.' } };
}

export function setChargeRate(
  ctx: Context,
  { id, role, allInRatePence }: Input<'setRate'>,
): Promise<Provider> {
  return changeProvider(ctx, id, async (tx) => {
    await requireCoversPay(tx, allInRatePence);
    if (!role)
      return { columns: { allInRatePence }, ...rateChange('All-inclusive rate', allInRatePence) };
    const { name } = await requireRole(tx, role);
    await tx.db
      .insertInto('providerRoleRate')
      .values({ tenantId: tx.tenantId, providerId: id, roleId: role, allInRatePence })
      .onConflict((clash) =>
        clash.columns(['providerId', 'roleId']).doUpdateSet({ allInRatePence }),
      )
      .execute();
    return rateChange(`${name} rate`, allInRatePence);
  });
}

export function removeChargeRate(
  ctx: Context,
  { id, role }: Input<'removeRate'>,
): Promise<Provider> {
  return changeProvider(ctx, id, async (tx, before) => {
    const { name } = await requireRole(tx, role);
    await tx.db
      .deleteFrom('providerRoleRate')
      .where((row) => row.and({ providerId: id, roleId: role }))
      .execute();
    return rateChange(`${name} rate`, before.allInRatePence);
  });
}
