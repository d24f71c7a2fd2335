import type { Me } from '@flexshift/contract/auth';
import type { IconName } from '@/components/ui';

export interface Tab {
  screen: string;
  label: string;
  icon: IconName;
  isLocked?: boolean;
}

const tab = (screen: string, label: string, icon: IconName): Tab => ({ screen, label, icon });
const locked = (open: Tab): Tab => ({ ...open, icon: 'lock', isLocked: true });

const more = tab('More', 'More', 'menu');
const shifts = tab('ShiftBoard', 'Shifts', 'search');
const hub = tab('HubTrips', 'Hub', 'map');
const schedule = tab('Schedule', 'Schedule', 'calendar');
const earnings = tab('Earnings', 'Earnings', 'credit-card');
const rota = { ...schedule, label: 'Rota' };
const pay = { ...earnings, label: 'Pay' };
const requests = tab('Requests', 'Requests', 'clipboard');
const messages = tab('Messages', 'Messages', 'message-circle');

const application = tab('SeekerApplication', 'Apply', 'edit-3');
const status = tab('SeekerStatus', 'Status', 'flag');
const onboarding = tab('ProviderOnboarding', 'Register', 'edit-3');

/** These exist only at the stage that shows them as a tab. */
export const stageScreens = [application, status, onboarding].map(({ screen }) => screen);

export function tabsFor({ role, workerStatus, providerStatus }: Me): Tab[] {
  switch (role) {
    case 'seeker':
      return [...seekerTabs(workerStatus), more];
    case 'provider':
      if (!providerStatus) return [onboarding, more];
      return [
        tab('ProviderHome', 'Home', 'home'),
        requests,
        tab('Timesheets', 'Timesheets', 'clock'),
        tab('Invoices', 'Invoices', 'file-text'),
        more,
      ];
    case 'coordinator':
      return [
        tab('Console', 'Console', 'grid'),
        requests,
        tab('Seekers', 'Seekers', 'users'),
        tab('Payroll', 'Payroll', 'credit-card'),
        more,
      ];
    case 'wsAdmin':
      return [
        tab('WorkspaceHome', 'Home', 'home'),
        tab('Employees', 'Employees', 'users'),
        tab('Rota', 'Shifts', 'calendar'),
        messages,
        more,
      ];
    case 'wsEmployee':
      return workerStatus === 'left' ? [pay, rota, more] : [rota, pay, messages, more];
  }
}

function seekerTabs(workerStatus: Me['workerStatus']): Tab[] {
  switch (workerStatus) {
    case 'active':
      return [shifts, hub, schedule, earnings];
    case 'suspended':
    case 'left':
      return [status, locked(shifts), schedule, earnings];
    default:
      return [workerStatus ? status : application, ...[shifts, hub, schedule].map(locked)];
  }
}
