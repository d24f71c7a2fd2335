import type { ProviderSummary } from '@flexshift/contract/providers';
import type { BadgeProps } from '@/components/ui';

export function standingOf({ deletedAt, approved, declinedReason }: ProviderSummary): BadgeProps {
  if (deletedAt) return { label: 'Closed', tone: 'neutral' };
  if (approved) return { label: 'Approved', tone: 'success' };
  return declinedReason
    ? { label: 'Declined', tone: 'danger' }
    : { label: 'Awaiting approval', tone: 'warning' };
}
