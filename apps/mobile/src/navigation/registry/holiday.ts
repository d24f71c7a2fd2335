import { managers, workers, workersAndManagers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const holidayScreens = {
  Holiday: screen({
    path: 'holiday',
    access: workers,
    load: () => import('@/screens/seeker/HolidayScreen'),
    more: {
      group: 'Pay',
      title: 'Holiday',
      description: 'Your balance, leave and statements',
      icon: 'sun',
    },
  }),
  RequestLeave: screen({
    path: 'holiday/request',
    access: workersAndManagers,
    load: () => import('@/screens/shared/RequestLeaveScreen'),
  }),
  HolidayLedger: screen({
    path: 'holiday/ledger',
    access: workersAndManagers,
    load: () => import('@/screens/shared/HolidayLedgerScreen'),
  }),
  AveragePay: screen({
    path: 'holiday/average',
    access: workersAndManagers,
    load: () => import('@/screens/shared/AveragePayScreen'),
  }),
  HolidayLiability: screen({
    path: 'holiday/liability',
    access: managers,
    load: () => import('@/screens/coordinator/HolidayLiabilityScreen'),
    more: {
      group: 'Reports',
      title: 'Holiday',
      description: 'Liability, balances, absence and records',
      icon: 'sun',
    },
  }),
  WorkerHoliday: screen({
    path: 'holiday/workers/:id',
    access: managers,
    load: () => import('@/screens/coordinator/WorkerHolidayScreen'),
  }),
  HolidayImport: screen({
    path: 'holiday/import',
    access: managers,
    load: () => import('@/screens/coordinator/HolidayImportScreen'),
  }),
};
