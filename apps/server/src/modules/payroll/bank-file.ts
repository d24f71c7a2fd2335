import type { FileReply } from '@flexshift/contract/core/route';
import { formatAs } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { unseal, type BankAccount } from '#modules/pay-details/sealed';
import type { Context } from '#platform/context';
import { writeCsv } from '#platform/files/write-csv';

export interface Payment {
  workerId: string;
  name: string;
  sealedBank: string | null;
  netPence: number;
  weekStart: PlainDate;
}

type Opened = Payment & { bank: BankAccount | null };

/** A bank cannot pay on a day that has gone. */
export function dayToSend(ctx: Context, weekStart: PlainDate): PlainDate {
  const [today, payday] = [ukDateOf(ctx.now), paydayOf(weekStart)];
  return today > payday ? today : payday;
}

export function writeBankFile(
  ctx: Context,
  fileName: string,
  payOn: PlainDate,
  batches: AsyncIterable<Payment[]> | Payment[][],
): Promise<FileReply> {
  async function* opened(): AsyncIterable<Opened[]> {
    for await (const payments of batches) {
      yield payments.map((payment) => ({
        ...payment,
        bank: unseal(ctx, 'bank', payment.workerId, payment.sealedBank),
      }));
    }
  }
  return writeCsv<Opened>(
    fileName,
    [
      ['Name', ({ bank, name }) => bank?.holder ?? name],
      ['Sort code', ({ bank }) => bank?.sortCode ?? null],
      ['Account number', ({ bank }) => bank?.accountNumber ?? null],
      ['Amount', ({ netPence }) => ({ pence: netPence })],
      // Bacs allows 18 characters.
      ['Reference', ({ weekStart }) => `WAGES ${weekStart}`],
      ['Payment date', () => formatAs(payOn, 'dd/LL/yyyy')],
    ],
    opened(),
  );
}
