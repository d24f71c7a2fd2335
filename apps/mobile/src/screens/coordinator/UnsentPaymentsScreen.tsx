import { paymentRoutes, type UnsentPayment } from '@flexshift/contract/payroll';
import { formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { formatPayWeek } from '@/components/earnings/wording';
import {
  ActionButton,
  Badge,
  Card,
  KeyValue,
  ListScreen,
  Row,
  Text,
  type BadgeProps,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const bankBadges: Record<UnsentPayment['bank'], BadgeProps> = {
  missing: { label: 'Waiting for bank details', tone: 'danger' },
  unchanged: { label: 'Bank details not changed since', tone: 'warning' },
  new: { label: 'Ready to send', tone: 'success' },
};

export default function UnsentPaymentsScreen(): ReactNode {
  return (
    <ListScreen
      title="Unsent payments"
      list={useApiList(paymentRoutes.listUnsent, { sort: 'sendable' })}
      loading="Loading payments…"
      empty={{
        icon: 'check-circle',
        title: 'Every payment has been sent',
        hint: "Record a bounce from the person's payslip.",
      }}
      renderItem={(payment) => <PaymentCard payment={payment} />}
    />
  );
}

function PaymentCard({ payment }: { payment: UnsentPayment }): ReactNode {
  const nav = useNav();
  const { id, workerId, workerName, bounceReason, bank } = payment;
  const amount = formatPence(payment.netPence);
  return (
    <Card
      stripe={bankBadges[bank].tone}
      onPress={() => nav.go('WorkerPay', { workerId })}
      footer={
        bank !== 'missing' && (
          <Row equal>
            <ActionButton
              small
              variant="tinted"
              icon="download"
              label="Bank file"
              route={paymentRoutes.file}
              input={{ id }}
            />
            <ActionButton
              small
              label="Mark as sent"
              route={paymentRoutes.markSent}
              input={{ id }}
              success="Marked as sent"
              confirm={{
                title: 'Has the money been sent?',
                message: `${workerName} will be told that ${amount} is on its way.`,
              }}
            />
          </Row>
        )
      }
    >
      <KeyValue label={workerName} hint={formatPayWeek(payment.weekStart)} value={amount} />
      <Text>
        {bounceReason
          ? `Bounced: ${bounceReason}`
          : "Left out of the run's bank file, as there were no bank details."}
      </Text>
      <Badge {...bankBadges[bank]} />
    </Card>
  );
}
