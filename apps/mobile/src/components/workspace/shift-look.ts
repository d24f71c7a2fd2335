import type { RotaShift } from '@flexshift/contract/rota';
import type { Tone } from '@/theme';

interface Look {
  label: string;
  tone: Tone;
}

const looks: Record<RotaShift['state'], Look> = {
  draft: { label: 'Draft', tone: 'neutral' },
  open: { label: 'Needs cover', tone: 'open' },
  booked: { label: 'Published', tone: 'primary' },
  checkedIn: { label: 'On shift', tone: 'warning' },
  completed: { label: 'Worked', tone: 'success' },
  noShow: { label: 'No hours yet', tone: 'danger' },
};

export function lookOf({ state, problem, employeeId }: RotaShift): Look {
  if (!problem) return looks[state];
  return { label: 'Draft', tone: employeeId ? 'danger' : 'open' };
}

export const NOBODY = 'Nobody yet';
