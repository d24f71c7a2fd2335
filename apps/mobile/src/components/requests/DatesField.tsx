import { formatDay } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/form';
import { Button, Calendar, Chip, Row, Sheet, toggled } from '@/components/ui';

interface DatesFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The first date that can be chosen. */
  min: PlainDate;
}

/** A form field that holds any number of dates, picked on a calendar. */
export function DatesField<Values extends FieldValues>({
  min,
  ...field
}: DatesFieldProps<Values>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Field {...field} hideLabel>
      {({ value, onChange }) => {
        const dates: PlainDate[] = value ?? [];
        const toggle = (date: PlainDate): void => onChange(toggled(dates, date).sort());
        return (
          <Row wrap style={{ rowGap: 0 }}>
            <Chip icon="calendar" label={field.label} onPress={() => setOpen(true)} />
            {dates.map((date) => (
              <Chip
                key={date}
                selected
                icon="x"
                label={formatDay(date)}
                accessibilityLabel={`Remove ${formatDay(date)}`}
                onPress={() => toggle(date)}
              />
            ))}
            <Sheet
              open={isOpen}
              title={field.label}
              onClose={close}
              footer={<Button label="Done" onPress={close} />}
            >
              <Calendar
                initialDate={min}
                lookOf={(date) => ({ selected: dates.includes(date), disabled: date < min })}
                onPressDay={toggle}
              />
            </Sheet>
          </Row>
        );
      }}
    </Field>
  );
}
