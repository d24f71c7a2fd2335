import type { Application, EmployeeDetails } from '@flexshift/contract/staff';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { DateField, HoursField, MoneyField, TextField, type FieldProps } from '@/components/form';
import { RolePicker } from '@/components/roles/RolePicker';
import { useToday } from '@/hooks/useNow';

interface Props<Values extends FieldValues> {
  form: FieldProps<Values>['form'];
}

/** The props of one field, in any form whose values include `Shape`. */
function binder<Shape, Values extends FieldValues>(
  form: FieldProps<Values>['form'],
): (name: keyof Shape & string, label: string) => FieldProps<Values> {
  return (name, label) => ({
    form,
    name: name as string as Path<Values>,
    label,
  });
}

function PersonFields<Values extends FieldValues>({
  form,
  emailLabel,
}: Props<Values> & { emailLabel: string }): ReactNode {
  const field = binder<Application, Values>(form);
  return (
    <>
      <TextField {...field('name', 'Full name')} kind="name" />
      <DateField {...field('dob', 'Date of birth')} max={useToday()} />
      <TextField {...field('email', emailLabel)} kind="email" />
      <TextField {...field('phone', 'Phone (optional)')} kind="phone" />
    </>
  );
}

export function ApplicationFields<Values extends Application>({ form }: Props<Values>): ReactNode {
  const field = binder<Application, Values>(form);
  return (
    <>
      <PersonFields form={form} emailLabel="Email" />
      <TextField {...field('position', 'Job wanted')} />
      <TextField {...field('about', 'Experience (optional)')} multiline />
    </>
  );
}

type Terms = Pick<EmployeeDetails, 'role' | 'payPence'>;

export function TermsFields<Values extends Terms>({ form }: Props<Values>): ReactNode {
  const field = binder<Terms, Values>(form);
  return (
    <>
      <RolePicker {...field('role', 'Role')} />
      <MoneyField
        {...field('payPence', 'Hourly pay')}
        hint="Above the minimum wage for their age. Holiday pay builds up on top."
      />
    </>
  );
}

export function EmployeeFields<Values extends EmployeeDetails>({ form }: Props<Values>): ReactNode {
  const field = binder<EmployeeDetails, Values>(form);
  return (
    <>
      <PersonFields form={form} emailLabel="Email (optional)" />
      <TermsFields form={form} />
      <TextField {...field('postcode', 'Home postcode (optional)')} kind="postcode" />
      <DateField
        {...field('rtwExpiresOn', 'Right to work ends (optional)')}
        hint="No shift after this date can be given to them."
      />
      <HoursField {...field('weeklyCapMinutes', "Visa's weekly limit (optional)")} />
    </>
  );
}
