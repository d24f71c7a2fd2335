import type { FileReply } from '@flexshift/contract/core/route';
import type { Invoice } from '@flexshift/contract/invoices';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { formatQuantity, invoiceKindNames } from '@flexshift/rules/invoice';
import { addDays } from '@flexshift/rules/time/dates';
import type { Context } from '#platform/context';
import { writePdf, type PdfBlock, type PdfTable } from '#platform/files/pdf';
import { getInvoice } from './read-invoices';

function factsOf(invoice: Invoice): PdfBlock {
  const { supplier, weekStart, sentAt, dueAt, paidAt } = invoice;
  const facts = {
    From: `${supplier.name}\n${supplier.address}`.trim(),
    'VAT number': supplier.vatNumber,
    To: `${invoice.customerName}\n${invoice.customerAddress}`.trim(),
    'Date and tax point': sentAt && formatDate(sentAt),
    'Work supplied':
      weekStart && `${formatDate(weekStart)} to ${formatDate(addDays(weekStart, 6))}`,
    Credits: invoice.kind === 'creditNote' && invoice.related[0]?.number,
    'Due by': dueAt && formatDate(dueAt),
    Paid: paidAt && `${formatDate(paidAt)}, reference ${invoice.paymentRef}`,
  };
  return { facts: Object.entries(facts).filter((fact): fact is [string, string] => !!fact[1]) };
}

function tableOf({
  lines,
  totalPence,
  vatPence,
  vatPercent,
  offsetPence,
  kind,
}: Invoice): PdfTable {
  const sum = (label: string, pence: number): string[] => [label, '', '', '', formatPence(pence)];
  return {
    columns: [
      { title: 'Description', share: 4 },
      { title: 'Quantity', align: 'right', share: 1.1 },
      { title: 'Unit price', align: 'right', share: 1.3 },
      { title: vatPercent ? 'VAT' : '', align: 'right', share: 0.6 },
      { title: 'Amount', align: 'right', share: 1.6 },
    ],
    rows: lines.map((line) => [
      line.description,
      formatQuantity(line),
      formatPence(line.ratePence),
      vatPercent ? `${vatPercent}%` : '',
      formatPence(line.amountPence),
    ]),
    totals: [
      ...(vatPercent
        ? [sum('Total before VAT', totalPence), sum(`VAT at ${vatPercent}%`, vatPence)]
        : []),
      sum('Total', totalPence + vatPence),
      ...(kind === 'invoice' && offsetPence
        ? [
            sum('Credit notes', -offsetPence),
            sum('Total after credit', totalPence + vatPence - offsetPence),
          ]
        : []),
    ],
  };
}

export async function invoicePdf(ctx: Context, input: { id: string }): Promise<FileReply> {
  const invoice = await getInvoice(ctx, input);
  const { number, kind, vatPercent, duePence, paymentInstructions } = invoice;
  const name = invoiceKindNames[kind];
  const howToPay = [
    { heading: 'How to pay' },
    { text: `${paymentInstructions}\nPlease quote ${number}.` },
  ];
  return writePdf({
    fileName: `${number ?? 'draft'}.pdf`,
    title: number && vatPercent ? `VAT ${name.toLowerCase()}` : name,
    subtitle: number ?? 'Draft: not yet issued, and not a request for payment',
    blocks: [
      factsOf(invoice),
      { table: tableOf(invoice) },
      ...(number && duePence > 0 && paymentInstructions ? howToPay : []),
    ],
  });
}
