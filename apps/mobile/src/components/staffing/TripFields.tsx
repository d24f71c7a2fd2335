import { tripLengths } from '@flexshift/rules/trip-runs';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { ChoiceField, TextField, type FieldProps } from '@/components/form';
import { Section } from '@/components/ui';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form'>;

const lengths = tripLengths.map((value) => ({ value, label: `${value} days` }));

export function TripLengthField<Values extends FieldValues>({ form }: Props<Values>): ReactNode {
  return (
    <ChoiceField
      form={form}
      name={'days' as Path<Values>}
      label="Length"
      hint="Each day is 12 hours, with paid breaks"
      options={lengths}
    />
  );
}

export function TravelFields<Values extends FieldValues>({ form }: Props<Values>): ReactNode {
  return (
    <Section title="Travel and stay">
      <TextField
        form={form}
        name={'pickupPoint' as Path<Values>}
        label="Pickup"
        hint="Where and when, such as Leeds coach station, 13:00 the day before"
      />
      <TextField form={form} name={'returnPoint' as Path<Values>} label="Return" />
      <TextField
        form={form}
        name={'accommodation' as Path<Values>}
        label="Accommodation"
        multiline
      />
    </Section>
  );
}
