import { invoiceKinds, invoiceStates } from '@flexshift/rules/invoice';
import type { InferType } from 'yup';
import {
  byId,
  done,
  flag,
  freeText,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { managers, route } from './core/route';

const readers = ['provider', ...managers] as const;

/** A credit note's sums are negative. */
const invoiceSummary = object({
  id: string,
  kind: oneOf(invoiceKinds),
  state: oneOf(invoiceStates),
  /** Given when it is sent. */
  number: string.nullable(),
  providerId: string,
  customerName: string,
  /** Null for typed lines and credit notes. */
  weekStart: string.nullable(),
  /** Before VAT. */
  totalPence: number,
  vatPence: number,
  /** Still to change hands, with VAT and after any credit. */
  duePence: number,
  createdAt: string,
  sentAt: string.nullable(),
  dueAt: string.nullable(),
  paidAt: string.nullable(),
  paymentRef: string.nullable(),
});
export type InvoiceSummary = InferType<typeof invoiceSummary>;

const invoice = invoiceSummary.shape({
  supplier: object({ name: string, address: string, vatNumber: string.nullable() }),
  customerAddress: string,
  lines: list(
    object({
      description: string,
      quantity: number,
      unit: oneOf(['hour', 'item']),
      ratePence: number,
      amountPence: number,
    }),
  ),
  vatPercent: number,
  /** How much of it a credit note, or its invoice, has cancelled out. */
  offsetPence: number,
  /** An invoice's credit notes, or a credit note's invoice. */
  related: list(object({ id: string, number: string })),
  /** Made of typed lines, so a draft of it can be deleted. */
  typed: flag,
  paymentMethod: oneOf(['gateway', 'simulator', 'transfer']),
  paymentInstructions: string,
  /** The last attempt to pay, unless it worked. */
  lastPayment: oneOf(['pending', 'declined']).nullable(),
});
export type Invoice = InferType<typeof invoice>;

const MAX_PRICE_PENCE = 100_000_000;

const typedLine = object({
  description: text(200).label('Description'),
  quantity: number
    .min(0.01)
    .max(100_000)
    .test(
      'hundredths',
      '${path} can have two decimal places at most',
      (value) => value == null || Number(value.toFixed(2)) === value,
    )
    .label('Quantity'),
  ratePence: wholeNumber(1, MAX_PRICE_PENCE).label('Price'),
}).required();

export const invoiceViews = ['draft', 'unpaid', 'overdue', 'paid'] as const;

export const invoiceRoutes = {
  list: route({
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices and credit notes, newest first. A provider sees no drafts',
    access: readers,
    input: object({ view: oneOf(invoiceViews).optional(), providerId: id.optional(), ...paging }),
    reply: page(invoiceSummary),
  }),
  summary: route({
    method: 'GET',
    path: '/invoices/summary',
    summary: 'How many invoices wait to be sent or paid',
    access: readers,
    reply: object({
      drafts: number,
      unpaid: number,
      overdue: number,
      duePence: number,
      overduePence: number,
    }),
  }),
  customers: route({
    method: 'GET',
    path: '/invoices/customers',
    summary: 'The first 50 businesses that can be invoiced, by name',
    access: managers,
    input: object({ q: freeText(100).optional() }),
    reply: page(object({ id: string, name: string })),
  }),
  get: route({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'An invoice or credit note, with its lines',
    access: readers,
    input: byId,
    reply: invoice,
  }),
  pdf: route({
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'An invoice or credit note as a PDF',
    access: readers,
    input: byId,
    reply: 'file',
  }),
  hours: route({
    method: 'GET',
    path: '/invoices/:id/hours',
    summary: 'The shifts that an invoice bills or a credit note credits, as CSV',
    access: readers,
    input: byId,
    reply: 'file',
  }),
  draft: route({
    method: 'POST',
    path: '/invoices/draft',
    summary: 'Bring the drafts up to date with the approved hours of every week that has ended',
    access: managers,
    reply: object({ drafts: number }),
    slow: true,
  }),
  create: route({
    method: 'POST',
    path: '/invoices',
    summary: 'Draft an invoice from typed lines',
    access: managers,
    input: object({
      providerId: id.label('Customer'),
      lines: list(typedLine, 50).min(1).label('Lines'),
    }),
    reply: invoice,
    deduplicated: true,
  }),
  remove: route({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Delete a draft of typed lines',
    access: managers,
    input: byId,
    reply: done,
    refusals: ['not_deletable'],
  }),
  send: route({
    method: 'POST',
    path: '/invoices/:id/send',
    summary: 'Bring a draft up to date, number it and send it. A repeat changes nothing',
    access: managers,
    input: byId,
    reply: invoice,
    refusals: ['address_missing', 'nothing_to_bill'],
  }),
  sendAll: route({
    method: 'POST',
    path: '/invoices/send',
    summary: 'Send the 200 oldest drafts',
    access: managers,
    reply: object({ sent: number }),
    refusals: ['address_missing'],
    slow: true,
  }),
  credit: route({
    method: 'POST',
    path: '/invoices/:id/credit',
    summary: 'Issue a credit note against a sent invoice',
    access: managers,
    input: object({
      id,
      amountPence: wholeNumber(1, 100 * MAX_PRICE_PENCE).label('Amount'),
      reason: text(200).label('Reason'),
    }),
    reply: invoice,
    refusals: ['not_sent', 'credit_too_large', 'address_missing'],
    deduplicated: true,
  }),
  pay: route({
    method: 'POST',
    path: '/invoices/:id/pay',
    summary: 'Pay through the gateway. A retry never charges twice',
    access: ['provider'],
    input: object({
      id,
      /** Only the demo's simulator reads this. */
      simulate: oneOf(['succeed', 'decline']).optional(),
    }),
    reply: invoice,
    refusals: ['nothing_due', 'no_gateway', 'payment_declined', 'payment_unconfirmed'],
  }),
  recordPayment: route({
    method: 'POST',
    path: '/invoices/:id/receipt',
    summary: "Record that an invoice's money has arrived, or that a credit note has been refunded",
    access: managers,
    input: object({ id, reference: text(100).label('Reference') }),
    reply: invoice,
    refusals: ['not_sent', 'nothing_due', 'payment_unconfirmed'],
  }),
};
