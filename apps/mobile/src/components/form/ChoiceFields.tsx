import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, MultiChips, type Option } from '../ui';
import { Field, type FieldProps } from './Field';
import { Select, type SelectProps } from './Select';
import { Toggle } from './Toggle';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
}

export function SelectField<Values extends FieldValues>({
  options,
  placeholder,
  onSearch,
  ...field
}: ChoiceFieldProps<Values> & Pick<SelectProps<unknown>, 'placeholder' | 'onSearch'>): ReactNode {
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => (
        <Select<unknown>
          {...{ options, placeholder, onSearch, value, onChange, invalid }}
          label={field.label}
        />
      )}
    </Field>
  );
}

/** Chips that hold one value or, with `multiple`, a list. */
export function ChoiceField<Values extends FieldValues>({
  options,
  multiple,
  ...field
}: ChoiceFieldProps<Values> & { multiple?: boolean }): ReactNode {
  return (
    <Field {...field}>
      {({ value, onChange }) =>
        multiple ? (
          <MultiChips
            label={field.label}
            options={options}
            value={value ?? []}
            onChange={onChange}
          />
        ) : (
          <Chips label={field.label} options={options} value={value} onChange={onChange} />
        )
      }
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  hint,
  ...field
}: FieldProps<Values>): ReactNode {
  return (
    <Field {...field} hideLabel>
      {({ value, onChange }) => (
        <Toggle label={field.label} hint={hint} value={!!value} onChange={onChange} />
      )}
    </Field>
  );
}
