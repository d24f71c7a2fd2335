import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Row, Stack } from '../ui';
import { CalendarInput } from './CalendarInput';
import { Field, type FieldProps } from './Field';

interface Limits {
  min?: PlainDate;
  max?: PlainDate;
}

function CalendarField<Values extends FieldValues>({
  mode,
  min,
  max,
  ...field
}: FieldProps<Values> & Limits & { mode: 'date' | 'time' }): ReactNode {
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => (
        <CalendarInput
          {...{ mode, min, max, invalid, onChange }}
          label={field.label}
          value={value ?? ''}
        />
      )}
    </Field>
  );
}

export function DateField<Values extends FieldValues>(
  props: FieldProps<Values> & Limits,
): ReactNode {
  return <CalendarField mode="date" {...props} />;
}

export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <CalendarField mode="time" {...props} />;
}

/**
 * Holds a UK wall-clock time, `2027-02-01T20:00`. An `Instant` that it starts with is left alone
 * until it is edited, because one wall-clock hour happens twice each October.
 */
export function DateTimeField<Values extends FieldValues>({
  min,
  max,
  ...field
}: FieldProps<Values> & Limits): ReactNode {
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => {
        const text: string = value ?? '';
        const [date = '', time = ''] = text.endsWith('Z')
          ? [ukDateOf(text), ukTimeOf(text)]
          : text.split('T');
        const change = (...parts: string[]): void => onChange(parts.join('T').replace(/^T$/, ''));
        return (
          <Row folds align="flex-start">
            <Stack style={{ flex: 5 }}>
              <CalendarInput
                {...{ min, max, invalid }}
                mode="date"
                label={`${field.label} date`}
                value={date}
                onChange={(next) => change(next, time)}
              />
            </Stack>
            <Stack style={{ flex: 3 }}>
              <CalendarInput
                mode="time"
                label={`${field.label} time`}
                value={time}
                invalid={invalid}
                onChange={(next) => change(date, next)}
              />
            </Stack>
          </Row>
        );
      }}
    </Field>
  );
}
