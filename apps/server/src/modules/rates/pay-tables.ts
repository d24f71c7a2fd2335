import type { PayTables } from '@flexshift/rules/pay-rate';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';

/** SQL for a tenant's `PayTables`. `rateFilter` narrows the rates, as `r`. */
export function payTablesSql(tenantId: string, rateFilter = 'true'): string {
  return `json_build_object(
    'minimumWages', (select json_agg(json_build_object('effectiveFrom', effective_from, 'youthPence', youth_pence,
      'youngAdultPence', young_adult_pence, 'adultPence', adult_pence) order by effective_from desc) from minimum_wage),
    'rates', (select coalesce(json_agg(json_build_object('roleId', role_id, 'band', band, 'effectiveFrom', effective_from,
      'basePayPence', base_pay_pence) order by effective_from desc), '[]')
      from pay_rate r where r.tenant_id = ${tenantId} and ${rateFilter}))`;
}

const ALL_TABLES = `select ${payTablesSql('$1')} as tables`;

export async function loadPayTables(ctx: Context): Promise<PayTables> {
  const [row] = await queryPrepared<{ tables: PayTables }>(ctx.db, ALL_TABLES, [ctx.tenantId]);
  return (row as { tables: PayTables }).tables;
}
