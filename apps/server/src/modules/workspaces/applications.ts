import { randomInt } from 'node:crypto';
import type { Application } from '@flexshift/contract/staff';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { asWorkspace } from '#platform/database/isolation';
import { lockNamed } from '#platform/database/transaction';
import type { Caller } from '#platform/module';
import { Refusal } from '#platform/refusal';
import { throttle } from '#platform/throttle';
import { addCandidate, OPEN_STATUSES } from './candidates';
import { addNote } from './notes';

// Nothing that could be misread from a poster: no 0, O, 1, I or L.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

export async function readCode(ctx: Context): Promise<{ code: string | null }> {
  const row = await ctx.db
    .selectFrom('applicationCode')
    .select('code')
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  return row ?? { code: null };
}

export async function setApplicationsOpen(
  ctx: Context,
  { open }: { open: boolean },
): Promise<{ code: string | null }> {
  const { db, tenantId } = ctx;
  const letters = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  await (
    open
      ? db
          .insertInto('applicationCode')
          .values({ tenantId, code: letters.join('') })
          .onConflict((clash) => clash.column('tenantId').doNothing())
      : db.deleteFrom('applicationCode').where('tenantId', '=', tenantId)
  ).execute();
  return readCode(ctx);
}

function workspaceWith(ctx: Context, code: string): Promise<{ id: string; name: string }> {
  const message = 'That code is wrong, or applications have closed';
  return ctx.db
    .selectFrom('applicationCode')
    .innerJoin('tenant', 'tenant.id', 'tenantId')
    .select(['id', 'name'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal(404, 'not_found', message));
}

export async function describeCode(
  ctx: Context,
  { code }: { code: string },
): Promise<{ workspaceName: string }> {
  return { workspaceName: (await workspaceWith(ctx, code)).name };
}

/** A repeat gets the same reply and overwrites nothing, so the form reveals and alters nobody's record. */
export async function apply(
  ctx: Context,
  { code, ...application }: Application & { code: string },
  caller: Caller,
): Promise<{ ok: true }> {
  await throttle(ctx, [{ key: `apply ${caller.address}`, attempts: 50 }]);
  const { id: tenantId } = await workspaceWith(ctx, code);
  return asWorkspace({ ...ctx, tenantId }, async (tx) => {
    await lockNamed(tx, `apply ${tenantId}`);
    const { email, dob, position, phone, about } = application;
    const earlier = await tx.db
      .selectFrom('staffFile')
      .innerJoin('worker', 'worker.id', 'workerId')
      .select('id')
      .where('worker.tenantId', '=', tenantId)
      .where((row) => row.and({ email, dob }))
      .where('status', 'in', OPEN_STATUSES)
      .executeTakeFirst();
    if (earlier) {
      const body = [`Applied again, for: ${position}`, phone, about].filter(Boolean).join('\n');
      return addNote(tx, { id: earlier.id, body });
    }
    const { id } = await addCandidate(tx, application);
    await notify(tx, 'managers', {
      kind: 'account',
      title: 'New application',
      body: 'Somebody has applied with your link.',
      link: `/candidates/${id}`,
    });
    return { ok: true };
  });
}
