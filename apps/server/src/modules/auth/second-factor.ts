import type { SecondFactorSetUp, secondFactorRoutes } from '@flexshift/contract/auth';
import type { ReplyOf } from '@flexshift/contract/core/route';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { renderSVG } from 'uqr';
import { lockAccount } from '#modules/accounts/lock-account';
import { notify } from '#modules/notices/notify';
import { realClock } from '#platform/clock';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, type Refusal } from '#platform/refusal';
import { digestOf } from '#platform/secrets';
import { forgive, throttle } from '#platform/throttle';
import { confirmPassword } from './confirm-password';
import { describeMe } from './describe-me';
import { endSessions } from './sessions';

const RECOVERY_CODES = 8;
// 120 bits, which is enough to be stored as a fast digest.
const RECOVERY_CODE_BYTES = 15;

interface Factor {
  accountId: string;
  tenantId: string;
  sealedSecret: string;
}

function findFactor(ctx: Context, accountId: string, isOn: boolean): Promise<Factor | undefined> {
  return ctx.db
    .selectFrom('secondFactor')
    .select(['accountId', 'tenantId', 'sealedSecret'])
    .where((row) => row.and({ accountId, isOn }))
    .executeTakeFirst();
}

const alreadyOn = (): Refusal => conflict('already_on', 'Two-step sign-in is already on');

const bare = (code: string): string => code.replace(/[\s-]/g, '').toUpperCase();

function newRecoveryCode(): string {
  return new Secret({ size: RECOVERY_CODE_BYTES }).base32.replace(/.{4}(?=.)/g, '$&-');
}

async function tell(ctx: Context, factor: Factor, title: string): Promise<void> {
  await notify({ ...ctx, tenantId: factor.tenantId }, [factor.accountId], {
    kind: 'account',
    title,
    body: 'If you did not expect this, change your password now.',
    link: '/account',
  });
}

/** Each 30-second step is spent with its code, and so are those before it. */
async function spendAppCode(ctx: Context, factor: Factor, token: string): Promise<boolean> {
  const { accountId, sealedSecret } = factor;
  const totp = new TOTP({ secret: ctx.services.secrets.open(sealedSecret, accountId) });
  const timestamp = Date.parse(realClock.now());
  const drift = /^\d{6}$/.test(token) ? totp.validate({ token, timestamp }) : null;
  if (drift === null) return false;
  const lastStep = totp.counter({ timestamp }) + drift;
  const { numUpdatedRows } = await ctx.db
    .updateTable('secondFactor')
    .set({ lastStep })
    .where((row) => row.and({ accountId, sealedSecret }))
    .where('lastStep', '<', lastStep)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function spendRecoveryCode(ctx: Context, factor: Factor, code: string): Promise<boolean> {
  const digest = digestOf(code);
  const { numAffectedRows } = await sql`
    update second_factor set recovery_digests = array_remove(recovery_digests, ${digest})
    where account_id = ${factor.accountId} and is_on and ${digest} = any(recovery_digests)`.execute(
    ctx.db,
  );
  if (numAffectedRows) await tell(ctx, factor, 'One of your recovery codes was used');
  return Boolean(numAffectedRows);
}

async function spendCode(ctx: Context, factor: Factor, typed: string): Promise<void> {
  const limits = [{ key: `code ${factor.accountId}`, attempts: 5 }];
  await throttle(ctx, limits);
  const code = bare(typed);
  if (!(await spendAppCode(ctx, factor, code)) && !(await spendRecoveryCode(ctx, factor, code)))
    throw invalid('wrong_code', 'That code is wrong or has been used. Try the next one.', 'code');
  await forgive(ctx, limits);
}

/** Says whether it is on. Give it a code outside a transaction, or a refusal rolls back the count. */
export async function requireSecondFactor(
  ctx: Context,
  accountId: string,
  code: string | undefined,
): Promise<boolean> {
  const factor = await findFactor(ctx, accountId, true);
  if (!factor) return false;
  if (!code) throw invalid('code_needed', 'Enter the code from your authenticator app', 'code');
  await spendCode(ctx, factor, code);
  return true;
}

export async function describeSecondFactor(
  ctx: SignedIn,
): Promise<ReplyOf<typeof secondFactorRoutes.read>> {
  const factor = await ctx.db
    .selectFrom('secondFactor')
    .select('recoveryDigests')
    .where((row) => row.and({ accountId: ctx.actor.id, isOn: true }))
    .executeTakeFirst();
  return { isOn: Boolean(factor), recoveryCodesLeft: factor?.recoveryDigests.length ?? 0 };
}

/** The recovery codes come now, so that no lost reply can turn it on without them. */
export async function setUpSecondFactor(
  ctx: SignedIn,
  { password }: { password: string },
): Promise<SecondFactorSetUp> {
  await confirmPassword(ctx, password);
  const { id: accountId, email } = await describeMe(ctx);
  const totp = new TOTP({ issuer: 'Flexshift', label: email });
  const recoveryCodes = Array.from({ length: RECOVERY_CODES }, newRecoveryCode);
  const fresh = {
    sealedSecret: ctx.services.secrets.seal(totp.secret.base32, accountId),
    recoveryDigests: recoveryCodes.map((code) => digestOf(bare(code))),
    lastStep: 0,
  };
  await ctx.db
    .insertInto('secondFactor')
    .values({ ...fresh, accountId, tenantId: ctx.tenantId })
    .onConflict((existing) =>
      existing.column('accountId').doUpdateSet(fresh).where('secondFactor.isOn', '=', false),
    )
    .returning('accountId')
    .executeTakeFirstOrThrow(alreadyOn);
  const uri = totp.toString();
  return { key: totp.secret.base32, uri, qrSvg: renderSVG(uri, { border: 4 }), recoveryCodes };
}

export async function confirmSecondFactor(
  ctx: SignedIn,
  { code }: { code: string },
): Promise<{ ok: true }> {
  const { id: accountId, sessionId } = ctx.actor;
  const notSetUp = conflict('not_set_up', 'There is no set-up waiting for a code. Start again.');
  const factor = await findFactor(ctx, accountId, false);
  if (!factor) throw (await findFactor(ctx, accountId, true)) ? alreadyOn() : notSetUp;
  await spendCode(ctx, factor, code);
  return inTransaction(ctx, async (tx) => {
    await lockAccount(tx, accountId);
    await tx.db
      .updateTable('secondFactor')
      .set({ isOn: true })
      .where((row) => row.and({ accountId, sealedSecret: factor.sealedSecret }))
      .returning('accountId')
      .executeTakeFirstOrThrow(() => notSetUp);
    await endSessions(tx, accountId, { except: sessionId });
    await tell(tx, factor, 'Two-step sign-in is on');
    return { ok: true };
  });
}

/** Says whether it was on. Every session but the caller's ends. */
export function removeSecondFactor(ctx: Context, accountId: string): Promise<boolean> {
  return inTransaction(ctx, async (tx) => {
    const factor = await tx.db
      .deleteFrom('secondFactor')
      .where('accountId', '=', accountId)
      .returningAll()
      .executeTakeFirst();
    if (!factor?.isOn) return false;
    await endSessions(tx, accountId, { except: tx.actor?.sessionId });
    await tell(tx, factor, 'Two-step sign-in is off');
    return true;
  });
}
