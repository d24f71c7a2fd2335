import { payDetailRoutes, type PayDetails } from '@flexshift/contract/pay-details';
import type { ReactNode } from 'react';
import { FormButton, PasswordField, TextField } from '../form';
import { Card, KeyValue, Section, Text } from '../ui';

export function BankSection({
  details: { workerId, workerName, bank },
}: {
  details: PayDetails;
}): ReactNode {
  return (
    <Section title="Bank account">
      <Card stripe={bank ? 'success' : 'warning'}>
        {bank ? (
          <>
            <KeyValue label="Name" value={bank.holder} />
            <KeyValue label="Sort code" value={bank.sortCode} />
            <KeyValue label="Account number" value={bank.accountNumber} />
          </>
        ) : (
          <Text>Pay is held until there is an account to send it to.</Text>
        )}
        <FormButton
          button={{
            label: bank ? 'Change bank details' : 'Add bank details',
            variant: bank ? 'secondary' : 'primary',
            small: true,
          }}
          route={payDetailRoutes.setBank}
          defaults={{ workerId, holder: bank?.holder ?? workerName }}
          title="Bank details"
          submitLabel="Save"
          success="Bank details saved"
        >
          {(form) => (
            <>
              <TextField form={form} name="holder" label="Name on the account" kind="name" />
              <TextField
                form={form}
                name="sortCode"
                label="Sort code"
                kind="digits"
                hint="6 digits"
              />
              <TextField
                form={form}
                name="accountNumber"
                label="Account number"
                kind="digits"
                hint="8 digits"
              />
              <PasswordField
                form={form}
                name="password"
                label="Your password"
                hint="The one for this app, so that nobody else can redirect pay."
              />
            </>
          )}
        </FormButton>
      </Card>
    </Section>
  );
}
