import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField, type FieldProps } from '@/components/form';

export function NewPasswordField<Values extends FieldValues>(field: FieldProps<Values>): ReactNode {
  return (
    <PasswordField
      {...field}
      hint="At least 12 characters. Three unrelated words work well."
      icon="lock"
      isNew
    />
  );
}
