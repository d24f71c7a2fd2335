import { invoiceRoutes, type Invoice } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { FormButton, MoneyField, TextField } from '@/components/form';
import { ActionButton, Button, Callout, Text } from '@/components/ui';
import { useNav } from '@/navigation/useNav';
import { useSending } from './useSending';

function DraftActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, kind, typed, customerName, paymentMethod, paymentInstructions } = invoice;
  const nav = useNav();
  const { verb, busy, done, note } = useSending();
  return (
    <>
      {kind === 'invoice' && paymentMethod === 'transfer' && !paymentInstructions && (
        <Callout
          tone="warning"
          action={
            <Button
              label="Add bank details"
              variant="secondary"
              small
              onPress={() => nav.go('Settings')}
            />
          }
        >
          This invoice does not say how to pay you.
        </Callout>
      )}
      <ActionButton
        route={invoiceRoutes.send}
        input={{ id }}
        label={verb}
        icon="send"
        busyLabel={busy}
        confirm={{
          title: `${verb} this to ${customerName}?`,
          message: `It gets its number, and can no longer be changed.${note}`,
        }}
        success={({ number, totalPence, vatPence }) =>
          `${number} ${done} for ${formatPence(totalPence + vatPence)}`
        }
      />
      {typed && (
        <ActionButton
          route={invoiceRoutes.remove}
          input={{ id }}
          label="Delete draft"
          variant="dangerTinted"
          confirm={{ title: 'Delete this draft?' }}
          onSuccess={nav.back}
        />
      )}
    </>
  );
}

/** What a coordinator or a workspace's admin can do next. */
export function ManageInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const nav = useNav();
  const { verb, done, note } = useSending();
  const { id, kind, state, duePence } = invoice;
  if (state === 'draft') return <DraftActions invoice={invoice} />;
  const settle = kind === 'invoice' ? 'Record payment' : 'Record refund';
  return (
    <>
      {duePence !== 0 && (
        <FormButton
          button={{ label: settle, icon: 'check' }}
          route={invoiceRoutes.recordPayment}
          defaults={{ id }}
          title={settle}
          submitLabel="Record"
          success="Recorded"
        >
          {(form) => (
            <>
              <Text>
                Do this once the whole {formatPence(Math.abs(duePence))} shows on your bank
                statement.
              </Text>
              <TextField form={form} name="reference" label="Bank reference" />
            </>
          )}
        </FormButton>
      )}
      {kind === 'invoice' && state !== 'credited' && (
        <FormButton
          button={{ label: 'Issue a credit note', variant: 'tinted' }}
          route={invoiceRoutes.credit}
          defaults={{ id }}
          title="Credit note"
          submitLabel={`${verb} credit note`}
          success={({ number }) => `${number} ${done}`}
          onSuccess={(credit) => nav.go('Invoice', { id: credit.id })}
        >
          {(form) => (
            <>
              <Text>
                For wrong hours, change the timesheet instead: its credit note drafts itself.{note}
              </Text>
              <MoneyField form={form} name="amountPence" label="Amount before VAT" />
              <TextField form={form} name="reason" label="Reason" />
            </>
          )}
        </FormButton>
      )}
    </>
  );
}
