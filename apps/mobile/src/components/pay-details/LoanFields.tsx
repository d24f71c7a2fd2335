import { studentLoanNames } from '@flexshift/rules/payroll/tax-year';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { ApiForm } from '@/hooks/useApiForm';
import { ChoiceField, SwitchField } from '../form';
import { optionsOf } from '../ui';

export function LoanFields<Values extends FieldValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  return (
    <>
      <ChoiceField
        form={form}
        name={'studentLoanPlan' as Path<Values>}
        label="Student loan"
        hint="The plan is shown in the online student loan account. Choose None if the course ended after last 6 April, or if the loan is repaid by Direct Debit."
        options={[{ value: null, label: 'None' }, ...optionsOf(studentLoanNames)]}
      />
      <SwitchField
        form={form}
        name={'hasPostgraduateLoan' as Path<Values>}
        label="Postgraduate loan"
      />
    </>
  );
}
