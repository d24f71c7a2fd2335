import { invoiceRoutes } from '@flexshift/contract/invoices';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { seedWorkedWeek } from '#test/worked-week';
import { startWorld } from '#test/world';
import { draftDueInvoices } from './draft-invoices';

test('a draft of 10,000 timesheets that fails at its last entry leaves nothing, and is billed once after', async () => {
  const world = await startWorld('2027-01-18T12:00');
  const { coordinator, db } = world;
  const ctx = world.context();
  await sql`insert into worker (tenant_id, name, dob, status, created_at)
    select ${ctx.tenantId}, 'Seeker ' || n, '1990-05-05', 'active', ${ctx.now} from generate_series(1, 2000) n`.execute(
    db,
  );
  await seedWorkedWeek(ctx, world.provider.siteId, '2027-01-11');

  const last = await db
    .selectFrom('workEntry')
    .select('id')
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  await sql`alter table work_entry add constraint crash check (id <> ${sql.lit(last.id)} or invoice_id is null)`.execute(
    db,
  );
  await expect(draftDueInvoices(ctx)).rejects.toThrow('crash');
  expect((await coordinator.call(invoiceRoutes.list)).items).toEqual([]);

  await sql`alter table work_entry drop constraint crash`.execute(db);
  await Promise.all([draftDueInvoices(ctx), coordinator.call(invoiceRoutes.draft)]);
  await coordinator.call(invoiceRoutes.sendAll);
  expect((await coordinator.call(invoiceRoutes.list)).items).toMatchObject([
    { number: 'INV-000001', totalPence: 1_560_000_00 },
  ]);
});
