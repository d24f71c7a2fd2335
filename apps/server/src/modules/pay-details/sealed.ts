import type { EarlierPay, Starter } from '@flexshift/rules/payroll/starter';
import type { Context } from '#platform/context';

export interface BankAccount {
  holder: string;
  sortCode: string;
  accountNumber: string;
}

/** What is stored encrypted. Each opens only for its own worker and purpose. */
interface Secret {
  bank: BankAccount;
  niNumber: string;
  starter: Starter;
  earlierPay: EarlierPay;
}

export function seal<Name extends keyof Secret>(
  ctx: Context,
  name: Name,
  workerId: string,
  value: Secret[Name],
): string {
  return ctx.services.secrets.seal(JSON.stringify(value), `${name} ${workerId}`);
}

export function unseal<Name extends keyof Secret>(
  ctx: Context,
  name: Name,
  workerId: string,
  sealed: string | null | undefined,
): Secret[Name] | null {
  return sealed ? JSON.parse(ctx.services.secrets.open(sealed, `${name} ${workerId}`)) : null;
}
