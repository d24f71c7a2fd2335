import type { InvoiceSummary } from '@flexshift/contract/invoices';
import { formatDate, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Badge, Button, Card, Row, Stack, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { nameOf, periodOf, statusOf } from './wording';

function standingOf({ paidAt, dueAt, duePence, totalPence, vatPence }: InvoiceSummary): string {
  if (paidAt) return `Paid ${formatDate(paidAt)}`;
  if (!dueAt || duePence === 0) return '';
  const left = duePence === totalPence + vatPence ? 'Due' : `${formatPence(duePence)} due`;
  return `${left} ${formatDate(dueAt)}`;
}

export function InvoiceCard({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const nav = useNav();
  const isCustomer = useMe().role === 'provider';
  const status = statusOf(invoice);
  const period = periodOf(invoice);
  const open = (): void => nav.go('Invoice', { id: invoice.id });
  const payButton = isCustomer && invoice.duePence > 0 && (
    <Button
      label="Review and pay"
      accessibilityLabel={`Review and pay ${nameOf(invoice)}`}
      variant="tinted"
      small
      onPress={open}
    />
  );
  return (
    <Card stripe={status.tone} onPress={open} footer={payButton}>
      <Stack gap="xs">
        <Row align="flex-start" gap="md">
          <Text grow variant="title">
            {isCustomer ? period : invoice.customerName}
          </Text>
          <Text variant="title">{formatPence(invoice.totalPence + invoice.vatPence)}</Text>
        </Row>
        <Text tone="secondary">
          {isCustomer ? nameOf(invoice) : [invoice.number, period].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Row spread>
        <Badge {...status} />
        <Text variant="caption">{standingOf(invoice)}</Text>
      </Row>
    </Card>
  );
}
