import { attendanceRoutes } from '@flexshift/contract/attendance';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { handle, type Module } from '#platform/module';
import { lapseCantAttend } from './cases';
import { checkIn } from './check-in';
import { checkOut } from './check-out';
import { closeEndedShifts } from './close-ended-shifts';
import { decideCase, overturnNoShow, recordHours } from './decide-case';
import { listExceptions, listNoShows } from './list-exceptions';
import { readBooking, readSchedule } from './read-schedule';
import { reportCantAttend, reportMissedCheckIn } from './report-problems';

export const attendance: Module = {
  handlers: [
    handle(attendanceRoutes.schedule, readSchedule),
    handle(attendanceRoutes.booking, readBooking),
    handle(attendanceRoutes.checkIn, checkIn),
    handle(attendanceRoutes.checkOut, checkOut),
    handle(attendanceRoutes.cantAttend, reportCantAttend),
    handle(attendanceRoutes.reportMissedCheckIn, reportMissedCheckIn),
    handle(exceptionRoutes.list, listExceptions),
    handle(exceptionRoutes.decide, decideCase),
    handle(exceptionRoutes.noShows, listNoShows),
    handle(exceptionRoutes.recordHours, recordHours),
    handle(exceptionRoutes.overturn, overturnNoShow),
  ],
  sweeps: [
    { name: 'close ended shifts', run: closeEndedShifts },
    { name: 'lapse requests to be released', run: lapseCantAttend },
  ],
};
