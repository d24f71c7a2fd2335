import { formatHours } from './format';
import { groupBy } from './group';
import { divideRounded, payFor, sumOf } from './money';
import { addDays } from './time/dates';
import { ukDateOf, ukInstant, ukTimeOf, type Instant } from './time/instants';

export const STANDARD_VAT_PERCENT = 20;
export const DAYS_TO_PAY = 14;

export const invoiceKinds = ['invoice', 'creditNote'] as const;
export type InvoiceKind = (typeof invoiceKinds)[number];

/** `credited` means that a credit note and its invoice have cancelled each other out. */
export const invoiceStates = ['draft', 'sent', 'paid', 'overdue', 'credited'] as const;
export type InvoiceState = (typeof invoiceStates)[number];

export const invoiceKindNames: Record<InvoiceKind, string> = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
};

export function invoiceNumber(kind: InvoiceKind, serial: number): string {
  return `${kind === 'invoice' ? 'INV' : 'CN'}-${String(serial).padStart(6, '0')}`;
}

export function vatOn(netPence: number, percent: number): number {
  return divideRounded(netPence * percent, 100);
}

/** For a typed line, whose quantity has two decimal places at most. */
export function amountFor(quantity: number, ratePence: number): number {
  return divideRounded(Math.round(quantity * 100) * ratePence, 100);
}

export function dueAtOf(sentAt: Instant): Instant {
  return ukInstant(addDays(ukDateOf(sentAt), DAYS_TO_PAY), ukTimeOf(sentAt));
}

interface Charge {
  description: string;
  minutes: number;
  ratePence: number;
}

export interface InvoiceLine {
  description: string;
  quantity: number;
  unit: 'hour' | 'item';
  ratePence: number;
  amountPence: number;
}

/** One line for each description and rate, rounded once. */
export function linesFor(charges: Charge[]): InvoiceLine[] {
  return [...groupBy(charges, (charge) => `${charge.ratePence} ${charge.description}`).values()]
    .map((alike) => ({
      ...(alike[0] as Charge),
      minutes: sumOf(alike, (charge) => charge.minutes),
    }))
    .filter(({ minutes }) => minutes !== 0)
    .sort((a, b) => a.description.localeCompare(b.description) || a.ratePence - b.ratePence)
    .map(({ description, minutes, ratePence }) => ({
      description,
      quantity: minutes / 60,
      unit: 'hour',
      ratePence,
      amountPence: payFor(minutes, ratePence),
    }));
}

export function formatQuantity({ quantity, unit }: InvoiceLine): string {
  return unit === 'hour' ? formatHours(quantity * 60) : String(quantity).replace('-', '−');
}
