import { addDays, isPlainDate } from '@flexshift/rules/time/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, Field, SwitchField, TimeField } from '@/components/form';
import { Card, Chip, optionsOf, Row, Segments, Text } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useNow';
import { DatesField } from './DatesField';
import { DaysFields } from './DaysFields';
import type { RequestForm } from './request-form';

const terms = optionsOf({ oneOff: 'One-off', longTerm: 'Long-term' });
const lengths = [
  { label: '4 weeks', weeks: 4 },
  { label: '3 months', weeks: 13 },
  { label: '6 months', weeks: 26 },
];

export function WhenFields({ form }: { form: ApiForm<RequestForm> }): ReactNode {
  const today = useToday();
  const {
    term,
    date = '',
    ongoing,
    until,
    startTime,
    endTime,
  } = useWatch({ control: form.control });
  const first = isPlainDate(date) ? date : today;
  const isLongTerm = term === 'longTerm';
  const isOvernight = !!startTime && !!endTime && endTime < startTime;
  const edit = { shouldDirty: true, shouldValidate: true };
  return (
    <Card gap="lg">
      <Text variant="section">When</Text>
      <Field form={form} name="term" label="Duration" hideLabel>
        {({ onChange }) => (
          <Segments label="Duration" options={terms} value={term} onChange={onChange} />
        )}
      </Field>
      <DateField form={form} name="date" label={isLongTerm ? 'First date' : 'Date'} min={today} />
      <Row equal gap="md">
        <TimeField form={form} name="startTime" label="Start" />
        <TimeField
          form={form}
          name="endTime"
          label="End"
          hint={isOvernight ? 'The next day' : undefined}
        />
      </Row>
      {!isLongTerm && <DatesField form={form} name="alsoOn" label="Add more dates" min={first} />}
      {isLongTerm && (
        <>
          <DaysFields form={form} />
          <SwitchField
            form={form}
            name="ongoing"
            label="Ongoing"
            hint="No end date. Shifts are kept 12 weeks ahead."
          />
          {!ongoing && (
            <>
              <DateField form={form} name="until" label="Last date" min={first} />
              <Row wrap style={{ rowGap: 0 }}>
                {lengths.map(({ label, weeks }) => {
                  const last = addDays(first, weeks * 7 - 1);
                  return (
                    <Chip
                      key={label}
                      label={label}
                      selected={until === last}
                      onPress={() => form.setValue('until', last, edit)}
                    />
                  );
                })}
              </Row>
            </>
          )}
          <DatesField form={form} name="skip" label="Skip dates" min={first} />
        </>
      )}
    </Card>
  );
}
