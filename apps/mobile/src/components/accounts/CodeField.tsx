import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '@/components/form';
import type { ApiForm } from '@/hooks/useApiForm';

export function CodeField<Values extends FieldValues>(field: {
  form: ApiForm<Values>;
  name: FieldProps<Values>['name'];
}): ReactNode {
  return (
    <TextField
      {...field}
      label="Code"
      hint="The six digits in your authenticator app, or a recovery code."
      kind="code"
      icon="smartphone"
      autoComplete="one-time-code"
      autoFocus
      returnKeyType="go"
      onSubmitEditing={field.form.submit}
    />
  );
}
