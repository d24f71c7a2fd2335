import { invoiceRoutes, type Invoice } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { ActionButton, Button, Callout, Chips, optionsOf, Sheet, Text } from '@/components/ui';
import { copyText } from '@/services/device/clipboard';

const outcomes = optionsOf({ succeed: 'Succeed', decline: 'Decline' });

function BankTransfer({ invoice }: { invoice: Invoice }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { paymentInstructions, duePence, number, supplier } = invoice;
  return (
    <>
      <Button label={`Pay ${formatPence(duePence)}`} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title="Pay by bank transfer" onClose={() => setOpen(false)}>
        <Text variant="label" selectable>
          {paymentInstructions || `Ask ${supplier.name} for their bank details.`}
        </Text>
        <Text>
          Send {formatPence(duePence)} with the reference {number}. The invoice shows as paid once
          the money has arrived.
        </Text>
        <Button
          label="Copy the reference"
          icon="copy"
          variant="tinted"
          onPress={() => copyText(number ?? '')}
        />
      </Sheet>
    </>
  );
}

/** The provider's Pay button, with the reason above it when the last attempt did not work. */
export function PayInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const [simulate, setSimulate] = useState<'succeed' | 'decline'>('succeed');
  const { id, paymentMethod, lastPayment, duePence, number, supplier } = invoice;
  if (paymentMethod === 'transfer') return <BankTransfer invoice={invoice} />;
  const isSimulated = paymentMethod === 'simulator';
  const amount = formatPence(duePence);
  return (
    <>
      {lastPayment === 'declined' && (
        <Callout tone="danger">The payment did not go through, and nothing was taken.</Callout>
      )}
      {lastPayment === 'pending' && (
        <Callout tone="warning">
          The payment is not confirmed yet. Trying again will not charge you twice.
        </Callout>
      )}
      {isSimulated && (
        <>
          <Text variant="caption">Payment simulator: no money moves in the demo.</Text>
          <Chips
            label="Simulated result"
            options={outcomes}
            value={simulate}
            onChange={setSimulate}
          />
        </>
      )}
      <ActionButton
        route={invoiceRoutes.pay}
        input={{ id, simulate: isSimulated ? simulate : undefined }}
        label={lastPayment ? 'Retry payment' : `Pay ${amount}`}
        busyLabel="Paying…"
        confirm={{
          title: `Pay ${amount}?`,
          message: `This settles ${number} from ${supplier.name}.`,
          label: 'Pay now',
        }}
        success="Invoice paid"
        haptic
        onError={({ code }) => code === 'payment_declined' || code === 'payment_unconfirmed'}
      />
    </>
  );
}
