import { invoiceRoutes, type Invoice } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { FormButton, MoneyField, TextField } from '@/components/form';
import { ActionButton, Text } from '@/components/ui';
import { useNav } from '@/navigation/useNav';

function DraftActions({ invoice: { id, typed, customerName } }: { invoice: Invoice }): ReactNode {
  const nav = useNav();
  return (
    <>
      <ActionButton
        route={invoiceRoutes.send}
        input={{ id }}
        label="Send"
        icon="send"
        busyLabel="Sending…"
        confirm={{
          title: `Send this to ${customerName}?`,
          message: 'It gets its number, and can no longer be changed.',
        }}
        success={({ number, totalPence, vatPence }) =>
          `${number} sent for ${formatPence(totalPence + vatPence)}`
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
          submitLabel="Send credit note"
          success={({ number }) => `${number} sent`}
          onSuccess={(note) => nav.go('Invoice', { id: note.id })}
        >
          {(form) => (
            <>
              <Text>
                For wrong hours, change the timesheet instead: its credit note drafts itself.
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
