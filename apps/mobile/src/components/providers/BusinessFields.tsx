import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type FieldProps } from '@/components/form';

interface FieldsProps<Values extends FieldValues> {
  form: FieldProps<Values>['form'];
}

export function BusinessFields<Values extends FieldValues & { companyName: string }>({
  form,
}: FieldsProps<Values>): ReactNode {
  const field = (name: string): Pick<FieldProps<Values>, 'form' | 'name'> => ({
    form,
    name: name as Path<Values>,
  });
  return (
    <>
      <TextField {...field('companyName')} label="Company name" icon="briefcase" />
      <TextField
        {...field('companyNumber')}
        label="Company number"
        hint="8 characters, from Companies House"
        kind="code"
        icon="hash"
      />
      <TextField {...field('contactName')} label="Contact name" kind="name" icon="user" />
      <TextField {...field('contactPhone')} label="Contact phone" kind="phone" icon="phone" />
      <TextField {...field('billingEmail')} label="Billing email" kind="email" icon="mail" />
      <TextField
        {...field('billingAddress')}
        label="Billing address"
        hint="Shown on invoices"
        multiline
      />
    </>
  );
}

/** `prefix` places the fields within a list: `sites.0.` */
export function SiteFields<Values extends FieldValues>({
  form,
  prefix = '',
}: FieldsProps<Values> & { prefix?: string }): ReactNode {
  const nameOf = (name: string): Path<Values> => (prefix + name) as Path<Values>;
  return (
    <>
      <TextField form={form} name={nameOf('name')} label="Site name" />
      <TextField
        form={form}
        name={nameOf('address')}
        label="Street address"
        hint="Optional. Those booked see it."
      />
      <TextField
        form={form}
        name={nameOf('postcode')}
        label="Postcode"
        kind="postcode"
        icon="map-pin"
      />
    </>
  );
}
