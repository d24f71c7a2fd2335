import { workerStatuses } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import {
  byId,
  date,
  done,
  flag,
  id,
  instant,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { managers, route } from './core/route';

export const appointmentKinds = ['interview', 'idCheck'] as const;
export type AppointmentKind = (typeof appointmentKinds)[number];

export const appointmentKindNames: Record<AppointmentKind, string> = {
  interview: 'Interview',
  idCheck: 'ID meeting',
};

const appointmentStates = ['booked', 'attended', 'noShow', 'cancelled'] as const;
export type AppointmentState = (typeof appointmentStates)[number];

const kind = oneOf(appointmentKinds);
const state = oneOf(appointmentStates);

const slot = object({ id: string, kind, startsAt: string, endsAt: string, place: string });
export type Slot = InferType<typeof slot>;

const appointment = slot.shape({ workerId: string, state });
export type Appointment = InferType<typeof appointment>;

const diaryEntry = slot.shape({
  appointment: object({
    id: string,
    workerId: string,
    workerName: string,
    workerStatus: oneOf(workerStatuses),
    state,
  }).nullable(),
});
export type DiaryEntry = InferType<typeof diaryEntry>;

const bookers = ['seeker', ...managers] as const;

export const slotRoutes = {
  free: route({
    method: 'GET',
    path: '/slots',
    summary: 'Free slots, soonest first',
    access: bookers,
    input: object({ kind, ...paging }),
    reply: page(slot),
  }),
  diary: route({
    method: 'GET',
    path: '/slots/diary',
    summary:
      "One day's slots or, with no day, every booking that awaits attendance or an ID verdict",
    access: managers,
    input: object({ day: date.optional(), kind: kind.optional(), ...paging }),
    reply: page(diaryEntry),
  }),
  days: route({
    method: 'GET',
    path: '/slots/days',
    summary: 'How many slots each day has, and how many are taken, for 31 days from a date',
    access: managers,
    input: object({ from: date, kind: kind.optional() }),
    reply: object({ days: list(object({ day: string, slots: number, taken: number })) }),
  }),
  publish: route({
    method: 'POST',
    path: '/slots',
    summary: 'Publish slots back to back, each for one person',
    access: managers,
    input: object({
      kind,
      start: instant.label('First slot'),
      minutes: wholeNumber(5, 240).label('Length'),
      count: wholeNumber(1, 50).label('Number of slots'),
      place: text(200).label('Place'),
    }),
    reply: page(slot),
    refusals: ['in_the_past'],
    deduplicated: true,
  }),
  remove: route({
    method: 'DELETE',
    path: '/slots/:id',
    summary: 'Remove a slot that nobody holds',
    access: managers,
    input: byId,
    reply: done,
    refusals: ['slot_taken'],
  }),
};

export const appointmentRoutes = {
  list: route({
    method: 'GET',
    path: '/appointments',
    summary: "A person's latest appointments, leaving out cancelled ones. Managers name the worker",
    access: bookers,
    input: object({ workerId: id.optional() }),
    reply: page(appointment),
  }),
  book: route({
    method: 'POST',
    path: '/appointments',
    summary: 'Book a slot. A booking of the same kind moves to it. Managers name the worker',
    access: bookers,
    input: object({ slotId: id, workerId: id.optional() }),
    reply: appointment,
    refusals: ['slot_taken', 'in_the_past', 'overlap', 'wrong_status', 'wrong_state'],
  }),
  cancel: route({
    method: 'POST',
    path: '/appointments/:id/cancel',
    summary: 'Cancel an appointment and free its slot',
    access: bookers,
    input: byId,
    reply: appointment,
    refusals: ['wrong_state'],
  }),
  markAttendance: route({
    method: 'POST',
    path: '/appointments/:id/attendance',
    summary: 'Record whether the person came',
    access: managers,
    input: object({ id, attended: flag }),
    reply: appointment,
    refusals: ['wrong_state', 'too_early'],
  }),
};
