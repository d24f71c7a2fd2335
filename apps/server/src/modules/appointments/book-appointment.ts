import {
  appointmentKindNames,
  type Appointment,
  type appointmentRoutes,
  type AppointmentState,
} from '@flexshift/contract/appointments';
import type { InputOf } from '@flexshift/contract/core/route';
import { formatDayTime } from '@flexshift/rules/format';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { notify } from '#modules/notices/notify';
import { changeStatus } from '#modules/workers/change-status';
import { lockWorker, type Worker } from '#modules/workers/find-worker';
import { AGENCY_ID, type Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import {
  findAppointment,
  findAppointments,
  isSeeker,
  lockSlot,
  whoseAppointments,
} from './find-appointments';

async function setState(ctx: Context, id: string, state: AppointmentState): Promise<void> {
  await ctx.db.updateTable('appointment').set({ state }).where('id', '=', id).execute();
}

/** An applicant is at "Interview booked" for as long as they have a meeting booked or attended. */
async function followAppointments(ctx: Context, { id, status }: Worker): Promise<void> {
  const appointments = await findAppointments(ctx, { workerId: id });
  const hasOne = appointments.some(({ state }) => state !== 'noShow');
  if (status === 'submitted' && hasOne)
    await changeStatus(ctx, id, 'interview', { summary: 'Meeting booked' });
  if (status === 'interview' && !hasOne)
    await changeStatus(ctx, id, 'submitted', { summary: 'No longer has a meeting booked' });
}

async function tell(ctx: Context, meeting: Appointment, what: string, advice = ''): Promise<void> {
  await notify(ctx, [meeting.workerId], {
    kind: 'account',
    title: `${appointmentKindNames[meeting.kind]} ${what}`,
    body: `${formatDayTime(meeting.startsAt)} at ${meeting.place}. ${advice}`.trim(),
    link: ctx.tenantId === AGENCY_ID ? '/status' : undefined,
  });
}

function requireChangeable(ctx: Context, { state, startsAt }: Appointment): void {
  if (state !== 'booked') throw conflict('wrong_state', 'That appointment is no longer booked');
  if (isSeeker(ctx) && startsAt <= ctx.now)
    throw conflict('wrong_state', 'That meeting has started, so ask your coordinator to change it');
}

export function bookAppointment(
  ctx: Context,
  input: InputOf<typeof appointmentRoutes.book>,
): Promise<Appointment> {
  const workerId = whoseAppointments(ctx, input.workerId);
  return inTransaction(ctx, async (tx) => {
    const worker = await lockWorker(tx, workerId);
    if (worker.status === 'rejected' || worker.status === 'left')
      throw conflict('wrong_status', 'This application is closed');
    const slot = await lockSlot(tx, input.slotId);
    const appointments = await findAppointments(tx, { workerId });
    const held = appointments.filter(({ state }) => state === 'booked');
    const current = held.find(({ kind }) => kind === slot.kind);
    if (current && current.id === slot.appointmentId) return current;

    if (slot.isTaken) throw conflict('slot_taken', 'Somebody has just taken that slot');
    if (slot.startsAt <= tx.now) throw conflict('in_the_past', 'That slot has already started');
    const clash = held.find(
      (other) => other !== current && other.startsAt < slot.endsAt && slot.startsAt < other.endsAt,
    );
    if (clash)
      throw conflict('overlap', `That overlaps the meeting on ${formatDayTime(clash.startsAt)}`);
    if (current) {
      requireChangeable(tx, current);
      await setState(tx, current.id, 'cancelled');
    }
    const { id } = await tx.db
      .insertInto('appointment')
      .values({ tenantId: tx.tenantId, slotId: slot.id, workerId, kind: slot.kind })
      .returning('id')
      .executeTakeFirstOrThrow();
    await followAppointments(tx, worker);
    const booked = await findAppointment(tx, id);
    const advice = slot.kind === 'idCheck' ? 'Bring your passport or share code.' : '';
    await tell(tx, booked, current ? 'moved' : 'booked', advice);
    return booked;
  });
}

function changeAppointment(
  ctx: Context,
  id: string,
  state: AppointmentState,
  check: (appointment: Appointment, worker: Worker) => void,
): Promise<Appointment> {
  return inTransaction(ctx, async (tx) => {
    const worker = await lockWorker(tx, (await findAppointment(tx, id)).workerId);
    const appointment = await findAppointment(tx, id);
    if (appointment.state === state) return appointment;
    check(appointment, worker);
    await setState(tx, id, state);
    await followAppointments(tx, worker);
    if (state !== 'attended' && !isSeeker(tx)) {
      const what = state === 'noShow' ? 'missed' : 'cancelled';
      await tell(tx, appointment, what, 'Please book another time.');
    }
    return { ...appointment, state };
  });
}

export function cancelAppointment(ctx: Context, { id }: { id: string }): Promise<Appointment> {
  return changeAppointment(ctx, id, 'cancelled', (found) => requireChangeable(ctx, found));
}

/** Someone may arrive early on the day, but nobody has missed a meeting until it starts. */
export function markAttendance(
  ctx: Context,
  { id, attended }: InputOf<typeof appointmentRoutes.markAttendance>,
): Promise<Appointment> {
  return changeAppointment(ctx, id, attended ? 'attended' : 'noShow', (found, worker) => {
    if (found.state === 'cancelled') throw conflict('wrong_state', 'That was cancelled');
    if (found.state === 'attended' && found.kind === 'idCheck' && worker.idVerifiedAt)
      throw conflict('wrong_state', 'Their ID has been verified, so this attendance stands');
    if (attended ? ukDateOf(found.startsAt) > ukDateOf(ctx.now) : found.startsAt > ctx.now)
      throw conflict('too_early', `That meeting is not until ${formatDayTime(found.startsAt)}`);
  });
}
