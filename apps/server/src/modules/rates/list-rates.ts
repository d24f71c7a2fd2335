import type { Rate } from '@flexshift/contract/rates';
import { overtakingWage, rateInForce } from '@flexshift/rules/pay-rate';
import { addDays } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { loadPayTables } from './pay-tables';

const WARNING_DAYS = 8 * 7;

/** Each role's rates that are in force or to come. */
export async function listRates(ctx: Context): Promise<Rate[]> {
  const today = ukDateOf(ctx.now);
  const tables = await loadPayTables(ctx);
  const roles = await ctx.db
    .selectFrom('role')
    .select(['id', 'name'])
    .where('tenantId', '=', ctx.tenantId)
    .orderBy('name')
    .execute();
  return roles.flatMap((role) => {
    const rates = tables.rates.filter((rate) => rate.roleId === role.id);
    return rates
      .filter(
        (rate) =>
          rate.effectiveFrom > today || rateInForce(rates, role.id, rate.band, today) === rate,
      )
      .sort((a, b) => (a.band + a.effectiveFrom).localeCompare(b.band + b.effectiveFrom))
      .map((rate) => ({
        ...rate,
        roleName: role.name,
        warning: overtakingWage({ ...tables, rates }, rate, today, addDays(today, WARNING_DAYS)),
      }));
  });
}

/** Rates that the minimum wage has reached, or will within eight weeks. */
export async function rateWarnings(ctx: Context): Promise<(Rate & NonNullable<Rate['warning']>)[]> {
  return (await listRates(ctx)).flatMap((rate) =>
    rate.warning ? [{ ...rate, ...rate.warning }] : [],
  );
}
