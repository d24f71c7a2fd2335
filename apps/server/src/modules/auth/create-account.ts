import { randomUUID } from 'node:crypto';
import type { AccountRole } from '@flexshift/contract/core/route';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/refusal';

export interface NewAccount {
  /** An existing worker's id, when an employee accepts an invitation. */
  id?: string;
  role: AccountRole;
  email: string;
  name: string;
  passwordHash: string;
}

export interface Account {
  id: string;
  tenantId: string;
  orgId: string | null;
}

/** Creates an account in the context's tenant. */
export async function createAccount(ctx: Context, account: NewAccount): Promise<Account> {
  const created = await ctx.db
    .insertInto('account')
    .values({
      ...account,
      tenantId: ctx.tenantId,
      orgId: account.role === 'provider' ? randomUUID() : null,
      createdAt: ctx.now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'tenantId', 'orgId'])
    .executeTakeFirst();
  const message = 'That email already has an account';
  if (!created) throw new Refusal(409, 'email_taken', message, { email: message });
  return created;
}
