import { attendanceRoutes } from '@flexshift/contract/attendance';
import { handle, type Module } from '#platform/module';
import { checkIn } from './check-in';
import { checkOut } from './check-out';
import { closeEndedShifts } from './close-ended-shifts';

export const attendance: Module = {
  handlers: [
    handle(attendanceRoutes.checkIn, checkIn),
    handle(attendanceRoutes.checkOut, checkOut),
  ],
  sweeps: [{ name: 'close ended shifts', run: closeEndedShifts }],
};
