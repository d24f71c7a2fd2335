import { holidayRoutes, leaveRoutes } from '@flexshift/contract/holiday';
import { absenceRoutes, holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { handle, type Module } from '#platform/module';
import { endAbsence, recordAbsence, removeAbsence } from './absences';
import { bookLeave, withdrawLeave } from './book-leave';
import { correctHoliday } from './correct-holiday';
import {
  describeAverage,
  describeHoliday,
  estimateHoliday,
  forecastHoliday,
} from './describe-holiday';
import { exportBalances, exportRecords } from './export-records';
import { findHolder } from './holder';
import { importBalances } from './import-balances';
import { invariants } from './invariants';
import { reportYear, setYearStart } from './leave-year';
import { listEntries } from './list-entries';
import { listLeave } from './list-leave';
import { mergeMovements } from './merge-movements';
import { leaveOptions } from './plan-leave';
import { quoteLeave } from './quote-leave';
import { recordLeaver } from './record-leaver';
import { remindOfLeave } from './remind-of-leave';
import { listBalances, reportLiability } from './report-liability';
import { setMethod } from './set-method';
import { writeStatement } from './write-statement';

export const holiday: Module = {
  handlers: [
    handle(holidayRoutes.estimate, (_, input) => estimateHoliday(input)),
    handle(holidayRoutes.summary, describeHoliday),
    handle(holidayRoutes.year, async (ctx, input) =>
      reportYear(ctx, input.year, (await findHolder(ctx, input)).id),
    ),
    handle(holidayRoutes.statement, writeStatement),
    handle(holidayRoutes.entries, listEntries),
    handle(holidayRoutes.average, describeAverage),
    handle(holidayRoutes.forecast, forecastHoliday),
    handle(holidayRoutes.setMethod, setMethod),
    handle(leaveRoutes.list, listLeave),
    handle(leaveRoutes.options, leaveOptions),
    handle(leaveRoutes.quote, quoteLeave),
    handle(leaveRoutes.book, bookLeave),
    handle(leaveRoutes.withdraw, withdrawLeave),
    handle(holidayAdminRoutes.report, reportLiability),
    handle(holidayAdminRoutes.balances, listBalances),
    handle(holidayAdminRoutes.exportBalances, exportBalances),
    handle(holidayAdminRoutes.exportRecords, exportRecords),
    handle(holidayAdminRoutes.setYear, setYearStart),
    handle(holidayAdminRoutes.correct, correctHoliday),
    handle(holidayAdminRoutes.recordLeaver, recordLeaver),
    handle(holidayAdminRoutes.importBalances, importBalances),
    handle(absenceRoutes.record, recordAbsence),
    handle(absenceRoutes.end, endAbsence),
    handle(absenceRoutes.remove, removeAbsence),
  ],
  sweeps: [
    { name: 'Remind of leave left', run: remindOfLeave },
    { name: 'Merge holiday movements', run: mergeMovements },
  ],
  invariants,
};
