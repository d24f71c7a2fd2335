import type { RunSummary } from '@flexshift/contract/payroll';
import type { Concern } from '@flexshift/rules/payroll/concerns';
import type { BadgeProps } from '../ui';

export const POLL_MS = 1000;

export function isAtWork(run: RunSummary | undefined): boolean {
  return run?.state === 'drafting' || run?.state === 'approving';
}

export function runBadge({ state, totals }: RunSummary): BadgeProps {
  if (totals?.lineCount === 0) return { label: 'Nothing to pay', tone: 'neutral' };
  const badges: Record<RunSummary['state'], BadgeProps> = {
    drafting: { label: 'Drafting', tone: 'open' },
    draft: { label: 'To approve', tone: 'warning' },
    approving: { label: 'Approving', tone: 'open' },
    approved: { label: 'To pay', tone: 'primary' },
    paid: { label: 'Paid', tone: 'success' },
  };
  return badges[state];
}

export const concernWording: Record<Concern, BadgeProps & { meaning: string }> = {
  noBank: {
    label: 'No bank details',
    tone: 'danger',
    meaning: 'Their pay is held, and sent separately',
  },
  newBank: { label: 'New bank details', tone: 'warning', meaning: 'Changed in the last 7 days' },
  earlierJobRefund: {
    label: 'Tax refund to check',
    tone: 'warning',
    meaning: "It is an earlier job's tax. Check the P45 or HMRC's notice",
  },
  flagged: { label: 'Flagged hours', tone: 'warning', meaning: 'No check-out, or a very late one' },
  autoApproved: {
    label: 'Auto-approved',
    tone: 'warning',
    meaning: 'Unanswered, so paid as clocked',
  },
  topUp: { label: 'Minimum wage top-up', tone: 'primary', meaning: 'Rounding left them short' },
  adjusted: {
    label: 'Adjusted',
    tone: 'primary',
    meaning: 'An adjustment, or more on an earlier week',
  },
  owing: {
    label: 'Overpayment owed',
    tone: 'warning',
    meaning: 'The rest comes off later payslips',
  },
  noStarter: {
    label: 'No tax details',
    tone: 'warning',
    meaning: 'Taxed on code 0T until they give them',
  },
};
