import type { PayLineSummary } from '@flexshift/contract/payroll';
import { formatHours, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useNav } from '@/navigation/useNav';
import { Badge, Card, Row, Text } from '../ui';
import { concernWording } from './wording';

export function PayLineCard({ runId, line }: { runId: string; line: PayLineSummary }): ReactNode {
  const nav = useNav();
  const figures = [
    `No. ${line.payrollNumber}`,
    formatHours(line.paidMinutes),
    `${formatPence(line.grossPence)} gross`,
    `${formatPence(line.holidayAccruedPence)} holiday accrued`,
    line.holidayPaidPence > 0 && `${formatPence(line.holidayPaidPence)} holiday paid`,
  ];
  return (
    <Card gap="sm" onPress={() => nav.go('Payslip', { id: runId, workerId: line.workerId })}>
      <Row gap="md" align="flex-start">
        <Text variant="title" grow>
          {line.workerName}
        </Text>
        <Text variant="title" weight="bold">
          {formatPence(line.netPence)}
        </Text>
      </Row>
      <Text tone="secondary">{figures.filter(Boolean).join(' · ')}</Text>
      {line.concerns.length > 0 && (
        <Row wrap>
          {line.concerns.map((concern) => (
            <Badge
              key={concern}
              label={concernWording[concern].label}
              tone={concernWording[concern].tone}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
