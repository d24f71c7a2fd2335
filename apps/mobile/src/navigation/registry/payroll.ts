import { managers, workers, workersAndManagers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const payrollScreens = {
  Earnings: screen({
    path: 'earnings',
    access: workers,
    load: () => import('@/screens/seeker/EarningsScreen'),
  }),
  ShiftPay: screen({
    path: 'earnings/shifts',
    access: workers,
    load: () => import('@/screens/seeker/ShiftPayScreen'),
  }),
  Payslips: screen({
    path: 'payslips',
    access: workersAndManagers,
    load: () => import('@/screens/shared/PayslipsScreen'),
    more: {
      group: 'Pay',
      title: 'Payslips',
      description: 'Every payslip, by tax year',
      icon: 'file-text',
      roles: workers,
    },
  }),
  Payslip: screen({
    path: 'payslips/:id',
    access: workersAndManagers,
    load: () => import('@/screens/shared/PayslipScreen'),
  }),
  PayDetails: screen({
    path: 'pay-details',
    access: workers,
    load: () => import('@/screens/seeker/PayDetailsScreen'),
    more: {
      group: 'Pay',
      title: 'Pay details',
      description: 'Bank, tax and pension',
      icon: 'credit-card',
    },
  }),
  Payroll: screen({
    path: 'payroll',
    access: managers,
    load: () => import('@/screens/coordinator/PayrollScreen'),
    more: {
      group: 'Pay',
      title: 'Payroll',
      description: 'Check, approve and pay each week',
      icon: 'credit-card',
      roles: ['wsAdmin'],
    },
  }),
  PayrollRun: screen({
    path: 'payroll/runs/:id',
    access: managers,
    load: () => import('@/screens/coordinator/PayrollRunScreen'),
  }),
  PayrollPeople: screen({
    path: 'payroll/workers',
    access: managers,
    load: () => import('@/screens/coordinator/PayrollPeopleScreen'),
  }),
  WorkerPay: screen({
    path: 'payroll/workers/:workerId',
    access: managers,
    load: () => import('@/screens/coordinator/WorkerPayScreen'),
  }),
  UnsentPayments: screen({
    path: 'payroll/unsent',
    access: managers,
    load: () => import('@/screens/coordinator/UnsentPaymentsScreen'),
  }),
  TaxYears: screen({
    path: 'tax-years',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/TaxYearsScreen'),
    more: {
      group: 'Pay',
      title: 'Tax years',
      description: 'Tax, National Insurance and pension figures',
      icon: 'percent',
    },
  }),
  TaxYear: screen({
    path: 'tax-years/:year',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/TaxYearScreen'),
  }),
};
