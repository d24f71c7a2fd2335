import type { InputOf } from '@flexshift/contract/core/route';
import { payDetailRoutes, type PayDetails } from '@flexshift/contract/pay-details';
import type { StarterKind } from '@flexshift/rules/payroll/starter';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ApiForm } from '@/hooks/useApiForm';
import {
  CheckRow,
  DateField,
  Field,
  FormButton,
  MoneyField,
  SwitchField,
  TextField,
} from '../form';
import { Stack } from '../ui';
import { LoanFields } from './LoanFields';

const choices: [kind: StarterKind, label: string, hint: string][] = [
  ['P45', 'I have a P45 from a job that ended since 6 April', 'Copy the figures from part 2 or 3.'],
  [
    'A',
    'This is my first job since 6 April',
    "Statement A. I have no pension, and have had no Jobseeker's Allowance, Employment and Support Allowance or Incapacity Benefit since then.",
  ],
  [
    'B',
    'This is now my only job',
    'Statement B. I have no pension. Since 6 April I have had another job, with no P45, or one of those benefits.',
  ],
  ['C', 'I have another job or a pension', 'Statement C. All pay from this job is taxed.'],
];

export function StarterForm({ details }: { details: PayDetails }): ReactNode {
  const { workerId, starter, studentLoanPlan, hasPostgraduateLoan } = details;
  return (
    <FormButton
      button={{
        label: starter ? 'Change tax details' : 'Add tax details',
        variant: starter ? 'secondary' : 'primary',
        small: true,
      }}
      route={payDetailRoutes.setStarter}
      defaults={{ workerId, studentLoanPlan, hasPostgraduateLoan }}
      title="Tax details"
      submitLabel="Save"
      success="Tax details saved"
    >
      {(form) => <Fields form={form} />}
    </FormButton>
  );
}

function Fields({
  form,
}: {
  form: ApiForm<InputOf<typeof payDetailRoutes.setStarter>>;
}): ReactNode {
  const [kind, isWeek1] = useWatch({ control: form.control, name: ['kind', 'p45Week1'] });
  return (
    <>
      <Field form={form} name="kind" label="Statement">
        {({ value, onChange }) => (
          <Stack role="radiogroup" aria-label="Statement" gap="xs">
            {choices.map(([choice, label, hint]) => (
              <CheckRow
                key={choice}
                role="radio"
                label={label}
                hint={hint}
                value={value === choice}
                onChange={() => onChange(choice)}
              />
            ))}
          </Stack>
        )}
      </Field>
      {kind === 'P45' && (
        <>
          <DateField form={form} name="p45LeftOn" label="Leaving date" />
          <TextField
            form={form}
            name="p45TaxCode"
            label="Tax code at leaving"
            kind="code"
            placeholder="1257L"
          />
          <SwitchField form={form} name="p45Week1" label="The week 1 or month 1 box has an X" />
          {!isWeek1 && (
            <>
              <MoneyField form={form} name="p45PayPence" label="Total pay to date" />
              <MoneyField form={form} name="p45TaxPence" label="Total tax to date" />
            </>
          )}
        </>
      )}
      <LoanFields form={form} />
    </>
  );
}
