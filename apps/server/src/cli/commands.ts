import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { newPassword } from '@flexshift/contract/auth';
import { email, text } from '@flexshift/contract/core/fields';
import { accountByEmail, createResetLink } from '#modules/accounts/reset-password';
import { createAccount, type Account } from '#modules/auth/create-account';
import { hashNewPassword } from '#modules/auth/new-password';
import { removeSecondFactor } from '#modules/auth/second-factor';
import { endSessions } from '#modules/auth/sessions';
import { modules } from '#modules/index';
import { importPostcodes } from '#modules/postcodes/import-postcodes';
import type { Progress } from '#platform/backup/format';
import { writeBackup } from '#platform/backup/write-backup';
import type { Context } from '#platform/context';
import { holdsDemo } from '#platform/database/instance';
import type { Db } from '#platform/database/schema';
import { brokenInvariants } from '#platform/invariants';
import { SetupError } from '#platform/refusal';

export type Options = Record<string, string | undefined>;

/** Works on a database that may be live, and gives what to print. File paths are absolute. */
type Command = (ctx: Context, options: Options, progress: Progress) => Promise<string>;

export type CommandName =
  | 'createCoordinator'
  | 'resetPassword'
  | 'removeSecondFactor'
  | 'signOut'
  | 'importPostcodes'
  | 'backup'
  | 'check';

async function accountIn(ctx: Context, options: Options): Promise<Account> {
  const account = await accountByEmail(ctx, email.validateSync(options.email));
  if (!account) throw new SetupError(`Nobody signs in as ${options.email}`);
  return account;
}

export async function backUp(db: Db, { file = '' }: Options, progress: Progress): Promise<string> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  await writeBackup(db, file, progress);
  return `Backed up to ${file}${(await holdsDemo(db)) ? '' : '\nThe encryption key is not in it. Keep a copy of that somewhere else.'}`;
}

export const commands: Record<CommandName, Command> = {
  async createCoordinator(ctx, options) {
    const address = email.validateSync(options.email);
    const name = text(120)
      .label('Name')
      .validateSync(options.name ?? address);
    const password = newPassword.validateSync(
      options.password ?? randomBytes(15).toString('base64url'),
    );
    await createAccount(ctx, {
      role: 'coordinator',
      email: address,
      name,
      passwordHash: await hashNewPassword(password, address),
    });
    return `${address} is now a coordinator.${options.password ? '' : `\nTheir password is ${password}\nChange it in the app, under More.`}`;
  },

  importPostcodes: (ctx, { file = '' }, progress) => importPostcodes(ctx, file, progress),

  async resetPassword(ctx, options) {
    const { link } = await createResetLink(ctx, await accountIn(ctx, options));
    return `Open this ${link.startsWith('/') ? "path on the server's address" : 'link'} within a day. It works once.\n${link}`;
  },

  async removeSecondFactor(ctx, options) {
    if (!(await removeSecondFactor(ctx, (await accountIn(ctx, options)).id)))
      throw new SetupError(`${options.email} does not use two-step sign-in`);
    return `${options.email} is signed out everywhere, and now signs in with the password alone.`;
  },

  async signOut(ctx, options) {
    await endSessions(ctx, (await accountIn(ctx, options)).id);
    return `${options.email} is signed out everywhere.`;
  },

  backup: (ctx, options, progress) => backUp(ctx.db, options, progress),

  async check(ctx) {
    const broken = await brokenInvariants(ctx.db, modules);
    if (broken.length > 0) throw new SetupError(broken.join('\n'));
    return `All ${modules.flatMap((module) => module.invariants ?? []).length} invariants hold.`;
  },
};
