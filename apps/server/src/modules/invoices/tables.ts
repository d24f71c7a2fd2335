import type { Invoice } from '@flexshift/contract/invoices';
import type { InvoiceKind, InvoiceLine, InvoiceState } from '@flexshift/rules/invoice';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { ColumnType, Generated } from 'kysely';

export type Parties = Pick<Invoice, 'supplier' | 'customerName' | 'customerAddress'>;

declare module '#platform/database/schema' {
  interface Tables {
    /** An invoice, or a credit note, whose sums are negative. */
    invoice: {
      id: Generated<string>;
      tenantId: string;
      providerId: string;
      kind: InvoiceKind;
      weekStart: PlainDate | null;
      creditsInvoiceId: string | null;
      typed: Generated<boolean>;
      state: Generated<Exclude<InvoiceState, 'overdue'>>;
      serial: number | null;
      lines: ColumnType<InvoiceLine[], string, string>;
      totalPence: number;
      parties: ColumnType<Parties | null, never, string>;
      vatPercent: number | null;
      vatPence: Generated<number>;
      offsetPence: Generated<number>;
      createdAt: Instant;
      sentAt: Instant | null;
      dueAt: Instant | null;
      reminded: Generated<boolean>;
      paidAt: Instant | null;
      paymentRef: string | null;
    };
    invoiceDrafting: { tenantId: string; weekStart: PlainDate; draftedAt: Instant };
    payment: {
      id: Generated<string>;
      tenantId: string;
      invoiceId: string;
      attempt: number;
      amountPence: number;
      state: Generated<'pending' | 'succeeded' | 'declined'>;
      attemptedAt: Instant;
    };
  }
}
