import { appointmentRoutes, slotRoutes } from '@flexshift/contract/appointments';
import { findWorker } from '#modules/workers/find-worker';
import { handle, type Module } from '#platform/module';
import { wholeList } from '#platform/paging';
import { bookAppointment, cancelAppointment, markAttendance } from './book-appointment';
import { findAppointments, whoseAppointments } from './find-appointments';
import { countSlotsByDay, listDiary, listFreeSlots } from './list-slots';
import { publishSlots, removeSlot } from './publish-slots';

export const appointments: Module = {
  handlers: [
    handle(slotRoutes.free, listFreeSlots),
    handle(slotRoutes.diary, listDiary),
    handle(slotRoutes.days, countSlotsByDay),
    handle(slotRoutes.publish, publishSlots),
    handle(slotRoutes.remove, removeSlot),
    handle(appointmentRoutes.list, async (ctx, { workerId }) => {
      const worker = await findWorker(ctx, whoseAppointments(ctx, workerId));
      return wholeList(await findAppointments(ctx, { workerId: worker.id }));
    }),
    handle(appointmentRoutes.book, bookAppointment),
    handle(appointmentRoutes.cancel, cancelAppointment),
    handle(appointmentRoutes.markAttendance, markAttendance),
  ],
};
