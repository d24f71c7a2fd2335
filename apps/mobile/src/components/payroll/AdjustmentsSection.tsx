import { adjustmentRoutes } from '@flexshift/contract/payroll';
import { formatPence } from '@flexshift/rules/format';
import { adjustmentNames } from '@flexshift/rules/payroll/gross-pay';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { ChoiceField, FormButton, MoneyField, TextField } from '../form';
import { ActionButton, Card, KeyValue, optionsOf, QueryView, Section } from '../ui';

export function AdjustmentsSection({ workerId }: { workerId: string }): ReactNode {
  const query = useApiQuery(adjustmentRoutes.list, { workerId });
  return (
    <Section
      title="Adjustments"
      hint="These go in the next run to be approved. To correct hours, change the timesheet instead."
    >
      <QueryView query={query}>
        {({ items }) =>
          items.map(({ id, kind, pence, reason }) => (
            <Card key={id} stripe="warning">
              <KeyValue label={adjustmentNames[kind]} hint={reason} value={formatPence(pence)} />
              <ActionButton
                small
                variant="dangerTinted"
                route={adjustmentRoutes.withdraw}
                input={{ id }}
                label="Withdraw"
                confirm={{ title: 'Withdraw this adjustment?' }}
                success="Adjustment withdrawn"
              />
            </Card>
          ))
        }
      </QueryView>
      <FormButton
        button={{ label: 'Add an adjustment', icon: 'plus', variant: 'tinted' }}
        route={adjustmentRoutes.add}
        defaults={{ workerId, kind: 'bonus' }}
        title="Adjust their next pay"
        submitLabel="Add"
        success="Adjustment added"
      >
        {(form) => (
          <>
            <ChoiceField
              form={form}
              name="kind"
              label="Type"
              options={optionsOf(adjustmentNames)}
              hint="Bonuses and other pay for work earn holiday. Work sick pay out yourself. An overpayment comes only from pay above the minimum wage, over several weeks if need be."
            />
            <MoneyField form={form} name="amountPence" label="Amount before tax" />
            <TextField
              form={form}
              name="reason"
              label="Reason"
              hint="They will see this on their payslip."
            />
          </>
        )}
      </FormButton>
    </Section>
  );
}
