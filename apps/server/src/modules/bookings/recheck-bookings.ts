import { checkOldEnough, checkStanding } from '@flexshift/rules/eligibility/check';
import { countOf, formatDay } from '@flexshift/rules/format';
import { AGENCY_ID, type Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { notify } from '#modules/notices/notify';
import { loadShiftFacts, loadWorkerFacts } from './facts';
import { futureBookings, releaseAndTell } from './future-bookings';
import { lockWorkers } from './lock-bookings';

/** Releases the future bookings that a worker's right to work, qualifications or age no longer allow. */
export function recheckBookings(ctx: Context, workerId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockWorkers(tx, [workerId]);
    const bookings = await futureBookings(tx, workerId);
    const [worker] = await loadWorkerFacts(tx, [workerId], tx.now, tx.now);
    if (!worker) return;
    const shifts = await loadShiftFacts(
      tx,
      bookings.map((booking) => booking.shiftId),
    );
    const barred = shifts.flatMap((shift) => {
      const refusal = checkStanding(worker, shift) ?? checkOldEnough(worker, shift);
      return refusal ? [{ ...shift, reason: refusal.message }] : [];
    });
    const lost = bookings.filter(({ shiftId, requestId, tripDays }) =>
      barred.some((shift) =>
        tripDays ? shift.requestId === requestId : shift.shiftId === shiftId,
      ),
    );
    if (!lost[0]) return;
    await releaseAndTell(tx, lost);
    await notify(tx, [workerId], {
      kind: 'shift',
      title: `${countOf(lost.length, 'shift')} released, from ${formatDay(lost[0].startsAt)}`,
      body: `${barred[0]?.reason}. Contact your ${tx.tenantId === AGENCY_ID ? 'coordinator' : 'manager'} to put this right.`,
      link: '/schedule',
    });
  });
}
