import type { WorkerStatus, WorkMode } from '@flexshift/rules/vocabulary';
import type { Tone } from '@/theme';

export const statusBadges: Record<WorkerStatus, { label: string; tone: Tone }> = {
  submitted: { label: 'Applied', tone: 'open' },
  interview: { label: 'Interview booked', tone: 'warning' },
  idVerified: { label: 'ID verified', tone: 'warning' },
  trained: { label: 'Trained', tone: 'primary' },
  active: { label: 'Active', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  suspended: { label: 'Suspended', tone: 'danger' },
  left: { label: 'Left', tone: 'neutral' },
};

export const modeNames: Record<WorkMode, string> = {
  flex: 'Flex shifts',
  hub: 'Hub trips',
  both: 'Flex and Hub',
};

export const standingBadges = {
  favourite: { label: 'Favourite', tone: 'success', icon: 'star' },
  blocked: { label: 'Blocked', tone: 'danger' },
} as const;
