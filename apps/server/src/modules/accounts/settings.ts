import type { TenantSettings } from '@flexshift/contract/accounts';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

const fieldNames: Record<keyof TenantSettings, string> = {
  name: 'name',
  address: 'address',
  contactEmail: 'contact email',
  vatNumber: 'VAT number',
  paymentInstructions: 'bank transfer details',
};
const fields = Object.keys(fieldNames) as (keyof TenantSettings)[];

export async function readTenant(ctx: Context): Promise<TenantSettings> {
  const tenant = await ctx.db
    .selectFrom('tenant')
    .select(fields)
    .where('id', '=', ctx.tenantId)
    .executeTakeFirstOrThrow();
  return { ...tenant, contactEmail: tenant.contactEmail || undefined };
}

export function updateTenant(ctx: Context, settings: TenantSettings): Promise<TenantSettings> {
  return inTransaction(ctx, async (tx) => {
    const before = await readTenant(tx);
    const changed = fields.filter((field) => settings[field] !== before[field]);
    if (changed.length === 0) return before;
    await tx.db
      .updateTable('tenant')
      .set({ ...settings, contactEmail: settings.contactEmail ?? '' })
      .where('id', '=', tx.tenantId)
      .execute();
    const summary = `Changed the ${changed.map((field) => fieldNames[field]).join(', ')}`;
    await recordAudit(tx, { subject: 'settings', subjectId: tx.tenantId, summary });
    return readTenant(tx);
  });
}
