import { earningsRoutes, payslipRoutes } from '@flexshift/contract/earnings';
import { handle, type Module } from '#platform/module';
import { describePayslip } from './describe-payslip';
import { listShiftPay } from './list-shift-pay';
import { writePayslipPdf } from './payslip-pdf';
import { listPayslips } from './payslips';
import { summariseEarnings } from './summarise-earnings';

export const earnings: Module = {
  handlers: [
    handle(earningsRoutes.summary, summariseEarnings),
    handle(earningsRoutes.shifts, listShiftPay),
    handle(payslipRoutes.list, listPayslips),
    handle(payslipRoutes.get, describePayslip),
    handle(payslipRoutes.pdf, writePayslipPdf),
  ],
};
