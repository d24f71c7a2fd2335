import { formatHours, formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../ui';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import {
  readHours,
  readNumber,
  readPounds,
  writeHours,
  writePounds,
} from '@flexshift/rules/notation';

const keyboards = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters', autoCorrect: false },
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
} satisfies Record<string, Partial<InputProps>>;

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  kind,
  ...input
}: TextFieldProps<Values> & { kind?: keyof typeof keyboards }): ReactNode {
  return (
    <Field form={form} name={name} label={input.label} hint={hint}>
      {({ value, onChange, onBlur, ref }, invalid) => (
        <Input
          {...(kind && keyboards[kind])}
          {...input}
          ref={ref}
          value={value ?? ''}
          invalid={invalid}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: TextFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      end={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? 'Hide what is typed' : 'Show what is typed'}
          tone="secondary"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

interface Notation {
  read: (text: string) => number;
  write: (amount: number) => string;
}

interface AmountInputProps extends Notation, Omit<InputProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (amount: number | null) => void;
}

/** Keeps the text as it was typed, until the amount is changed from elsewhere. */
function AmountInput({ value, onChange, read, write, ...input }: AmountInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  const amountIn = (text: string): number | null => (text.trim() === '' ? null : read(text));
  const written = value === null ? '' : write(value);
  return (
    <Input
      {...input}
      value={Object.is(amountIn(typed), value) ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(amountIn(text));
      }}
    />
  );
}

type AmountFieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'onChange'> & {
  /** Offers a keyboard with a minus sign. */
  signed?: boolean;
};

function AmountField<Values extends FieldValues>({
  form,
  name,
  hint,
  signed,
  formatLimit,
  ...input
}: AmountFieldProps<Values> & Notation & { formatLimit?: (limit: number) => string }): ReactNode {
  return (
    <Field form={form} name={name} label={input.label} hint={hint} formatLimit={formatLimit}>
      {({ value, onChange, onBlur, ref }, invalid) => (
        <AmountInput
          inputMode={signed ? 'text' : 'decimal'}
          {...input}
          ref={ref}
          value={value ?? null}
          invalid={invalid}
          onChange={onChange}
          onBlur={onBlur}
        />
      )}
    </Field>
  );
}

export function NumberField<Values extends FieldValues>(
  props: AmountFieldProps<Values>,
): ReactNode {
  return <AmountField read={readNumber} write={String} {...props} />;
}

/** Typed in pounds, and held in pence. */
export function MoneyField<Values extends FieldValues>(props: AmountFieldProps<Values>): ReactNode {
  return (
    <AmountField
      prefix="£"
      read={readPounds}
      write={writePounds}
      formatLimit={formatPence}
      {...props}
    />
  );
}

/** Typed in hours, and held in minutes. */
export function HoursField<Values extends FieldValues>(props: AmountFieldProps<Values>): ReactNode {
  return (
    <AmountField
      end="hours"
      read={readHours}
      write={writeHours}
      formatLimit={formatHours}
      {...props}
    />
  );
}
