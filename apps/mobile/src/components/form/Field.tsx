import { useEffect, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Stack, Text } from '../ui';

export interface FieldProps<Values extends FieldValues> {
  /** From `useApiForm`, or from react-hook-form's own `useForm`. */
  form: { control: Control<Values>; shownFields?: Map<string, string> };
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <Stack gap="xs">
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" weight="medium" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
  );
}

interface BoundFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** For a control that shows its own label. */
  hideLabel?: boolean;
  /** Writes a limit in the unit that is typed: pence as pounds. */
  formatLimit?: (limit: number) => string;
  children: (field: ControllerRenderProps<Values>, invalid: boolean) => ReactNode;
}

/** Binds any control to a form, with its label above and its error beneath. */
export function Field<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { form, name, label, hint, hideLabel, children } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields?.set(name, label);
    return () => void shownFields?.delete(name);
  }, [shownFields, name, label]);

  const error = fieldState.error && wordingOf(fieldState.error, field.value, props);
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error}>
      {children(field, fieldState.invalid)}
    </Labelled>
  );
}

function wordingOf<Values extends FieldValues>(
  { type, message = 'Check this' }: FieldError,
  value: unknown,
  { name, label, formatLimit }: BoundFieldProps<Values>,
): string {
  if (type === 'server') return message;
  const isBlank = value == null || value === '';
  if (isBlank && ['oneOf', 'date', 'instant', 'matches'].includes(type)) {
    return `${label} is required`;
  }
  const named = message.startsWith(`${name} `) ? label + message.slice(name.length) : message;
  return formatLimit && (type === 'min' || type === 'max')
    ? named.replace(/-?\d+(?=( or less)?$)/, (limit) => formatLimit(Number(limit)))
    : named;
}
