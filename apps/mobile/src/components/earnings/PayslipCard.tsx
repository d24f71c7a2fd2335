import type { PayslipSummary } from '@flexshift/contract/earnings';
import { formatHours, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useNav } from '@/navigation/useNav';
import { SumCard } from './SumCard';
import { formatPayday, formatPayWeek, payslipBadges } from './wording';

interface PayslipCardProps {
  payslip: PayslipSummary;
  /** Whose it is, for a manager. */
  workerId?: string;
  heading?: string;
}

export function PayslipCard({ payslip, workerId, heading }: PayslipCardProps): ReactNode {
  const nav = useNav();
  return (
    <SumCard
      heading={heading}
      title={formatPayWeek(payslip.weekStart)}
      sum={formatPence(payslip.netPence)}
      details={[
        `${formatHours(payslip.paidMinutes)} · ${formatPence(payslip.grossPence)} gross`,
        formatPayday(payslip),
      ]}
      badge={payslipBadges[payslip.state]}
      onPress={() => nav.go('Payslip', { id: payslip.id, workerId })}
    />
  );
}
