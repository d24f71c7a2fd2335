import { invoiceRoutes } from '@flexshift/contract/invoices';
import { handle, type Module } from '#platform/module';
import { createInvoice, creditInvoice, deleteInvoice, listCustomers } from './create-invoice';
import { draftDueInvoices, draftInvoices } from './draft-invoices';
import { invoiceHours } from './invoice-hours';
import { invoicePdf } from './invoice-pdf';
import { payInvoice, reconcilePayments, recordPayment } from './pay-invoice';
import { getInvoice, listInvoices } from './read-invoices';
import { remindOverdue, sendAllInvoices, sendInvoice } from './send-invoices';
import { summariseInvoices } from './summarise-invoices';

export const invoices: Module = {
  handlers: [
    handle(invoiceRoutes.list, listInvoices),
    handle(invoiceRoutes.summary, summariseInvoices),
    handle(invoiceRoutes.customers, listCustomers),
    handle(invoiceRoutes.get, getInvoice),
    handle(invoiceRoutes.pdf, invoicePdf),
    handle(invoiceRoutes.hours, invoiceHours),
    handle(invoiceRoutes.draft, async (ctx) => {
      await draftInvoices(ctx);
      return { drafts: (await summariseInvoices(ctx)).drafts };
    }),
    handle(invoiceRoutes.create, createInvoice),
    handle(invoiceRoutes.remove, deleteInvoice),
    handle(invoiceRoutes.send, sendInvoice),
    handle(invoiceRoutes.sendAll, sendAllInvoices),
    handle(invoiceRoutes.credit, creditInvoice),
    handle(invoiceRoutes.pay, payInvoice),
    handle(invoiceRoutes.recordPayment, recordPayment),
  ],
  sweeps: [
    { name: 'draft invoices', run: draftDueInvoices },
    { name: 'reconcile payments', agencyOnly: true, run: reconcilePayments },
    { name: 'remind of overdue invoices', run: remindOverdue },
  ],
  invariants: [
    {
      name: "An invoice's total is the sum of its lines",
      query: `select count(*) as broken from invoice
        where total_pence <> (select sum((line->>'amountPence')::bigint) from jsonb_array_elements(lines) line)`,
    },
    {
      name: 'Invoice numbers run without gaps',
      query: `select count(*) as broken from (
          select from invoice where serial is not null group by tenant_id, kind having max(serial) <> count(*)
        ) gapped`,
    },
    {
      name: 'An invoice bills exactly the hours of its work entries',
      query: `select count(*) as broken from invoice i where not typed
        and (select round(sum((line->>'quantity')::numeric) * 60) from jsonb_array_elements(lines) line
            where line->>'unit' = 'hour')
          is distinct from (select sum(paid_minutes) from work_entry where invoice_id = i.id)`,
    },
    {
      name: 'A confirmed payment has paid its invoice in full',
      query: `select count(*) as broken from payment p join invoice i on i.id = p.invoice_id
        where p.state = 'succeeded' and (i.state <> 'paid' or p.amount_pence <> total_pence + vat_pence - offset_pence)`,
    },
    {
      name: 'Credit taken off invoices equals credit given',
      query: `select count(*) as broken from (select from invoice group by provider_id having sum(offset_pence) <> 0) unequal`,
    },
  ],
};
