import { payslipRoutes, type Payslip } from '@flexshift/contract/earnings';
import { paymentRoutes } from '@flexshift/contract/payroll';
import type { ReactNode } from 'react';
import { PayslipBody } from '@/components/earnings/PayslipBody';
import { FormButton, TextField } from '@/components/form';
import { ActionButton, Button, Callout, QueryView, Row, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

/** A manager names the worker. */
export default function PayslipScreen({
  id,
  workerId,
}: {
  id: string;
  workerId?: string;
}): ReactNode {
  const query = useApiQuery(payslipRoutes.get, { id, workerId });
  return (
    <Screen
      title="Payslip"
      footer={
        query.data && (
          <ActionButton
            route={payslipRoutes.pdf}
            input={{ id, workerId }}
            label="Save or share as PDF"
            busyLabel="Making the PDF…"
            icon="download"
            variant="tinted"
          />
        )
      }
    >
      <QueryView query={query} loading="Opening the payslip…">
        {(payslip) => (
          <PayslipBody payslip={payslip}>
            {workerId ? <ManagerActions payslip={payslip} /> : <UnsentWarning payslip={payslip} />}
          </PayslipBody>
        )}
      </QueryView>
    </Screen>
  );
}

function UnsentWarning({ payslip: { state } }: { payslip: Payslip }): ReactNode {
  const nav = useNav();
  if (state !== 'held' && state !== 'bounced') return null;
  return (
    <Callout
      tone="warning"
      title={
        state === 'held' ? 'We had no bank details for this pay' : 'Your bank returned this pay'
      }
      action={<Button small label="Check bank details" onPress={() => nav.go('PayDetails')} />}
    >
      It is still yours. It will be sent separately, to the account in your pay details.
    </Callout>
  );
}

function ManagerActions({
  payslip: { id, workerId, state, netPence },
}: {
  payslip: Payslip;
}): ReactNode {
  const nav = useNav();
  return (
    <Row wrap>
      <Button
        small
        variant="tinted"
        label="Details and adjustments"
        onPress={() => nav.go('WorkerPay', { workerId })}
      />
      {state === 'paid' && netPence > 0 && (
        <FormButton
          button={{ label: 'Payment bounced', variant: 'dangerTinted', small: true }}
          route={paymentRoutes.bounce}
          defaults={{ id, workerId }}
          title="Record a bounced payment"
          submitLabel="Record it"
          success="Recorded. It is now under Unsent payments."
        >
          {(form) => (
            <>
              <Text>
                They will be asked to check their bank details, and you can then send it again.
              </Text>
              <TextField
                form={form}
                name="reason"
                label="Reason from the bank"
                placeholder="Account closed"
              />
            </>
          )}
        </FormButton>
      )}
    </Row>
  );
}
