import type { Module } from '#platform/module';
import { accounts } from './accounts/module';
import { appointments } from './appointments/module';
import { attendance } from './attendance/module';
import { audit } from './audit/module';
import { auth } from './auth/module';
import { bookings } from './bookings/module';
import { chat } from './chat/module';
import { coordinatorConsole } from './console/module';
import { earnings } from './earnings/module';
import { equalTreatment } from './equal-treatment/module';
import { holiday } from './holiday/module';
import { invoices } from './invoices/module';
import { notices } from './notices/module';
import { payDetails } from './pay-details/module';
import { payroll } from './payroll/module';
import { placements } from './placements/module';
import { postcodes } from './postcodes/module';
import { providers } from './providers/module';
import { qualifications } from './qualifications/module';
import { rates } from './rates/module';
import { requests } from './requests/module';
import { roles } from './roles/module';
import { search } from './search/module';
import { staffing } from './staffing/module';
import { timesheets } from './timesheets/module';
import { trips } from './trips/module';
import { workers } from './workers/module';
import { workspaces } from './workspaces/module';

/** Sweeps run in this order: attendance before payroll, and payroll before invoices. */
export const modules: Module[] = [
  auth,
  accounts,
  postcodes,
  roles,
  workers,
  appointments,
  providers,
  rates,
  requests,
  bookings,
  qualifications,
  placements,
  equalTreatment,
  trips,
  staffing,
  search,
  attendance,
  timesheets,
  holiday,
  payDetails,
  payroll,
  earnings,
  invoices,
  notices,
  audit,
  coordinatorConsole,
  workspaces,
  chat,
];
