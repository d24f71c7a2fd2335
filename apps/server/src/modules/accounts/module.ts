import {
  accountRoutes,
  invitationRoutes,
  resetRoutes,
  settingsRoutes,
  teamRoutes,
} from '@flexshift/contract/accounts';
import { secondFactorRoutes } from '@flexshift/contract/auth';
import { sql } from 'kysely';
import { confirmPassword } from '#modules/auth/confirm-password';
import {
  confirmSecondFactor,
  describeSecondFactor,
  removeSecondFactor,
  setUpSecondFactor,
} from '#modules/auth/second-factor';
import { endSessions } from '#modules/auth/sessions';
import type { Context } from '#platform/context';
import { handle, type Module } from '#platform/module';
import { notFound } from '#platform/refusal';
import { changeEmail, changePassword } from './credentials';
import { deleteAccount } from './delete-account';
import { exportData } from './export-data';
import {
  acceptInvitation,
  createInvitation,
  readInvitation,
  revokeInvitations,
} from './invitations';
import { mailTask } from './mail';
import { renameAccount } from './rename-account';
import { completeReset, issueResetLink, requestReset, resetMailTask } from './reset-password';
import { readTenant, updateTenant } from './settings';
import { listTeam, removeTeamMember } from './team';

function forgetExpiredLinks({ db, now }: Context): Promise<unknown> {
  return sql`
    with invitations as (delete from invitation where expires_at <= ${now})
    delete from password_reset where expires_at <= ${now}`.execute(db);
}

// A workspace's transaction would roll back the count of wrong passwords or codes along with the refusal.
const passwordGuarded = [
  handle(accountRoutes.changeEmail, changeEmail),
  handle(accountRoutes.changePassword, changePassword),
  handle(accountRoutes.remove, async (ctx, { password }) => {
    await confirmPassword(ctx, password);
    await deleteAccount(ctx, ctx.actor);
    return { ok: true };
  }),
  handle(secondFactorRoutes.setUp, setUpSecondFactor),
  handle(secondFactorRoutes.confirm, confirmSecondFactor),
  handle(secondFactorRoutes.remove, async (ctx, { password }) => {
    await confirmPassword(ctx, password);
    await removeSecondFactor(ctx, ctx.actor.id);
    return { ok: true };
  }),
].map((handler) => ({ ...handler, crossesTenants: true as const }));

export const accounts: Module = {
  handlers: [
    ...passwordGuarded,
    handle(secondFactorRoutes.read, describeSecondFactor),
    handle(accountRoutes.exportData, exportData),
    handle(accountRoutes.rename, renameAccount),
    handle(accountRoutes.signOutEverywhere, async (ctx) => {
      await endSessions(ctx, ctx.actor.id);
      return { ok: true };
    }),
    handle(resetRoutes.request, requestReset),
    handle(resetRoutes.issue, issueResetLink),
    handle(resetRoutes.complete, completeReset),
    handle(invitationRoutes.create, createInvitation),
    handle(invitationRoutes.revoke, async (ctx, { id }) => {
      if ((await revokeInvitations(ctx, { id })) === 0) throw notFound('invitation');
      return { ok: true };
    }),
    handle(invitationRoutes.read, readInvitation),
    handle(invitationRoutes.accept, acceptInvitation),
    handle(teamRoutes.list, listTeam),
    handle(teamRoutes.remove, removeTeamMember),
    handle(settingsRoutes.get, readTenant),
    handle(settingsRoutes.update, updateTenant),
  ],
  tasks: [mailTask, resetMailTask],
  sweeps: [{ name: 'forget expired links', agencyOnly: true, run: forgetExpiredLinks }],
};
