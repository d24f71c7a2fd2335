import type { InvoiceSummary } from '@flexshift/contract/invoices';
import { formatDate } from '@flexshift/rules/format';
import { invoiceKindNames, type InvoiceKind, type InvoiceState } from '@flexshift/rules/invoice';
import type { Tone } from '@/theme';

interface Status {
  label: string;
  tone: Tone;
}

const states: Record<InvoiceState, Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  credited: { label: 'Credited', tone: 'success' },
};

const labels: Record<InvoiceKind, Partial<Record<InvoiceState, string>>> = {
  invoice: {},
  creditNote: { sent: 'Refund due', paid: 'Refunded', credited: 'Taken off invoice' },
};

export function statusOf({ kind, state }: InvoiceSummary): Status {
  return { ...states[state], label: labels[kind][state] ?? states[state].label };
}

export function nameOf({ kind, number }: InvoiceSummary): string {
  return number ?? `Draft ${invoiceKindNames[kind].toLowerCase()}`;
}

export function periodOf({ kind, weekStart, createdAt }: InvoiceSummary): string {
  return weekStart
    ? `Week of ${formatDate(weekStart)}`
    : `${invoiceKindNames[kind]} of ${formatDate(createdAt)}`;
}
