import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { newPassword } from '@flexshift/contract/auth';
import { email, text } from '@flexshift/contract/core/fields';
import { accountByEmail, createResetLink } from '#modules/accounts/reset-password';
import { createAccount } from '#modules/auth/create-account';
import { hashPassword } from '#modules/auth/passwords';
import { modules } from '#modules/index';
import { importPostcodes } from '#modules/postcodes/import-postcodes';
import type { Progress } from '#platform/backup/format';
import { writeBackup } from '#platform/backup/write-backup';
import type { Context } from '#platform/context';
import { brokenInvariants } from '#platform/invariants';
import { SetupError } from '#platform/refusal';

export type Options = Record<string, string | undefined>;

/** Works on a database that may be live, and gives what to print. File paths are absolute. */
type Command = (ctx: Context, options: Options, progress: Progress) => Promise<string>;

export type CommandName =
  'createCoordinator' | 'resetPassword' | 'importPostcodes' | 'backup' | 'check';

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
      passwordHash: await hashPassword(password),
    });
    return `${address} is now a coordinator.${options.password ? '' : `\nTheir password is ${password}\nChange it in the app, under More.`}`;
  },

  importPostcodes: (ctx, { file = '' }, progress) => importPostcodes(ctx, file, progress),

  async resetPassword(ctx, options) {
    const account = await accountByEmail(ctx, email.validateSync(options.email));
    if (!account) throw new SetupError(`Nobody signs in as ${options.email}`);
    const { link } = await createResetLink(ctx, account);
    return `Open this ${link.startsWith('/') ? "path on the server's address" : 'link'} within a day. It works once.\n${link}`;
  },

  async backup(ctx, { file = '' }, progress) {
    if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
    await writeBackup(ctx.db, file, progress);
    return `Backed up to ${file}${ctx.services.isDemo ? '' : '\nThe encryption key is not in it. Keep a copy of that somewhere else.'}`;
  },

  async check(ctx) {
    const broken = await brokenInvariants(ctx.db, modules);
    if (broken.length > 0) throw new SetupError(broken.join('\n'));
    return `All ${modules.flatMap((module) => module.invariants ?? []).length} invariants hold.`;
  },
};
