import { accountsScreens } from './accounts';
import { attendanceScreens } from './attendance';
import { consoleScreens } from './console';
import { holidayScreens } from './holiday';
import { invoicesScreens } from './invoices';
import { onboardingScreens } from './onboarding';
import { payrollScreens } from './payroll';
import { placementsScreens } from './placements';
import { requestsScreens } from './requests';
import { searchScreens } from './search';
import { sharedScreens } from './shared';
import { staffingScreens } from './staffing';
import { workspaceScreens } from './workspace';

export const screens = {
  ...sharedScreens,
  ...attendanceScreens,
  ...accountsScreens,
  ...consoleScreens,
  ...holidayScreens,
  ...invoicesScreens,
  ...onboardingScreens,
  ...payrollScreens,
  ...placementsScreens,
  ...requestsScreens,
  ...searchScreens,
  ...staffingScreens,
  ...workspaceScreens,
};
