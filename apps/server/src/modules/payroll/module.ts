import {
  adjustmentRoutes,
  paymentRoutes,
  payrollRoutes,
  payrollSettingRoutes,
} from '@flexshift/contract/payroll';
import { taxRoutes } from '@flexshift/contract/tax';
import { handle, type Module } from '#platform/module';
import { addAdjustment, listAdjustments, withdrawAdjustment } from './adjustments';
import { announcePayday } from './announce-payday';
import { describeRun, listRuns } from './describe-run';
import { payrollInvariants } from './invariants';
import { listLines, listPeople } from './list-people';
import { writeRunFile } from './run-files';
import { advanceRun, approveRun, draftRun, markRunPaid } from './run-operations';
import { readSettings, saveSettings } from './settings';
import { confirmTaxYear, estimatePay, listTaxYears } from './tax-tables';
import {
  listUnsentPayments,
  markPaymentSent,
  recordBounce,
  unsentPaymentFile,
} from './unsent-payments';
import { chaseRuns, draftDueRun } from './weekly-routine';

export const payroll: Module = {
  handlers: [
    handle(payrollRoutes.list, listRuns),
    handle(payrollRoutes.draft, draftRun),
    handle(payrollRoutes.get, describeRun),
    handle(payrollRoutes.lines, listLines),
    handle(payrollRoutes.approve, approveRun),
    handle(payrollRoutes.markPaid, markRunPaid),
    handle(payrollRoutes.file, writeRunFile),
    handle(payrollRoutes.people, listPeople),
    handle(paymentRoutes.bounce, recordBounce),
    handle(paymentRoutes.listUnsent, listUnsentPayments),
    handle(paymentRoutes.file, unsentPaymentFile),
    handle(paymentRoutes.markSent, markPaymentSent),
    handle(adjustmentRoutes.list, listAdjustments),
    handle(adjustmentRoutes.add, addAdjustment),
    handle(adjustmentRoutes.withdraw, withdrawAdjustment),
    handle(payrollSettingRoutes.get, readSettings),
    handle(payrollSettingRoutes.set, saveSettings),
    handle(taxRoutes.estimate, estimatePay),
    handle(taxRoutes.listYears, listTaxYears),
    handle(taxRoutes.confirmYear, confirmTaxYear),
  ],
  sweeps: [
    { name: 'draft the pay run', run: draftDueRun },
    { name: 'chase pay runs', run: chaseRuns },
  ],
  tasks: [advanceRun, announcePayday],
  invariants: payrollInvariants,
};
