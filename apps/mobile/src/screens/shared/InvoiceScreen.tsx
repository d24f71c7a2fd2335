import { invoiceRoutes, type Invoice } from '@flexshift/contract/invoices';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { formatQuantity } from '@flexshift/rules/invoice';
import type { ReactNode } from 'react';
import { ManageInvoice } from '@/components/invoices/ManageInvoice';
import { PayInvoice } from '@/components/invoices/PayInvoice';
import { nameOf, periodOf, statusOf } from '@/components/invoices/wording';
import {
  ActionButton,
  Badge,
  Button,
  Card,
  Divider,
  KeyValue,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

function Heading({ invoice }: { invoice: Invoice }): ReactNode {
  const { totalPence, vatPence, sentAt, dueAt, paidAt, paymentRef } = invoice;
  const status = statusOf(invoice);
  return (
    <Card stripe={status.tone} gap="sm">
      <Row spread>
        <Text tone="secondary">{periodOf(invoice)}</Text>
        <Badge {...status} />
      </Row>
      <Text variant="largeTitle">{formatPence(totalPence + vatPence)}</Text>
      {!!sentAt && <KeyValue label="Issued" value={formatDate(sentAt)} />}
      {!!dueAt && !paidAt && <KeyValue label="Due by" value={formatDate(dueAt)} />}
      {!!paidAt && <KeyValue label="Settled" value={formatDate(paidAt)} />}
      {!!paymentRef && <KeyValue label="Reference" value={paymentRef} />}
    </Card>
  );
}

function Lines({ invoice }: { invoice: Invoice }): ReactNode {
  const { lines, totalPence, vatPence, vatPercent, offsetPence, duePence, kind } = invoice;
  return (
    <Card>
      {lines.map((line, index) => (
        <KeyValue
          key={index}
          label={line.description}
          hint={`${formatQuantity(line)} × ${formatPence(line.ratePence)}`}
          value={formatPence(line.amountPence)}
        />
      ))}
      {vatPercent > 0 && (
        <>
          <Divider />
          <KeyValue label="Before VAT" value={formatPence(totalPence)} />
          <KeyValue label={`VAT at ${vatPercent}%`} value={formatPence(vatPence)} />
        </>
      )}
      <KeyValue total label="Total" value={formatPence(totalPence + vatPence)} />
      {offsetPence !== 0 && (
        <>
          <KeyValue
            label={kind === 'invoice' ? 'Credit notes' : 'Taken off the invoice'}
            value={formatPence(-offsetPence)}
          />
          <KeyValue
            total
            label={kind === 'invoice' ? 'Left to pay' : 'Left to refund'}
            value={formatPence(Math.abs(duePence))}
          />
        </>
      )}
    </Card>
  );
}

function Party({
  label,
  name,
  lines,
}: {
  label: string;
  name: string;
  lines: (string | null)[];
}): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="overline">{label}</Text>
      <Text variant="label">{name}</Text>
      <Text variant="caption">{lines.filter(Boolean).join('\n')}</Text>
    </Stack>
  );
}

export default function InvoiceScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const isCustomer = useMe().role === 'provider';
  const query = useApiQuery(invoiceRoutes.get, { id });
  const { data } = query;
  return (
    <Screen
      title={data ? nameOf(data) : 'Invoice'}
      footer={isCustomer && data && data.duePence > 0 && <PayInvoice invoice={data} />}
    >
      <QueryView query={query} loading="Loading the invoice…">
        {(invoice) => (
          <>
            <Heading invoice={invoice} />
            <Lines invoice={invoice} />
            <Card>
              <Row equal gap="lg">
                <Party
                  label="From"
                  name={invoice.supplier.name}
                  lines={[
                    invoice.supplier.address,
                    invoice.supplier.vatNumber && `VAT number ${invoice.supplier.vatNumber}`,
                  ]}
                />
                <Party label="To" name={invoice.customerName} lines={[invoice.customerAddress]} />
              </Row>
            </Card>
            <Stack>
              {!isCustomer && <ManageInvoice invoice={invoice} />}
              <ActionButton
                route={invoiceRoutes.pdf}
                input={{ id }}
                label="Save as PDF"
                busyLabel="Preparing…"
                icon="download"
                variant="secondary"
              />
              {!invoice.typed && (
                <ActionButton
                  route={invoiceRoutes.hours}
                  input={{ id }}
                  label="Save the hours as CSV"
                  busyLabel="Preparing…"
                  icon="list"
                  variant="secondary"
                />
              )}
              {invoice.related.map((other) => (
                <Button
                  key={other.id}
                  label={`Open ${other.number}`}
                  variant="link"
                  onPress={() => nav.go('Invoice', { id: other.id })}
                />
              ))}
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
