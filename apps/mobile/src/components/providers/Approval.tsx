import { providerRoutes, type Provider } from '@flexshift/contract/providers';
import type { ReactNode } from 'react';
import { FormButton, MoneyField, TextField } from '@/components/form';
import { Row, Text } from '@/components/ui';

/** A coordinator's buttons to let a business post, or stop it. */
export function Approval({ provider }: { provider: Provider }): ReactNode {
  const { id, companyName, approved, declinedReason, allInRatePence } = provider;
  const stop = approved ? 'Stop posting' : 'Decline';
  return (
    <Row equal>
      {!declinedReason && (
        <FormButton
          button={{ label: stop, variant: 'dangerTinted', small: true }}
          route={providerRoutes.decline}
          defaults={{ id }}
          title={approved ? `Stop ${companyName} posting?` : `Decline ${companyName}?`}
          submitLabel={stop}
          destructive
          success="They have been told"
        >
          {(form) => (
            <>
              {approved && <Text>Shifts that are already posted go ahead.</Text>}
              <TextField
                form={form}
                name="reason"
                label="Reason"
                hint="They will see this."
                multiline
              />
            </>
          )}
        </FormButton>
      )}
      {!approved && (
        <FormButton
          button={{ label: 'Approve', variant: 'success', small: true }}
          route={providerRoutes.approve}
          defaults={{ id, allInRatePence: allInRatePence || undefined }}
          title={`Approve ${companyName}`}
          submitLabel="Approve"
          success="They can post shifts now"
        >
          {(form) => (
            <MoneyField
              form={form}
              name="allInRatePence"
              label="All-inclusive rate"
              hint="It covers pay, holiday pay, employer's costs and your margin."
              end="an hour"
            />
          )}
        </FormButton>
      )}
    </Row>
  );
}
