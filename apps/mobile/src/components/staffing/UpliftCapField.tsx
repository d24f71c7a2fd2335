import { formatHours, formatPence } from '@flexshift/rules/format';
import { UPLIFT_DAYS_AHEAD } from '@flexshift/rules/ladder';
import { chargeForPayRise, upliftCost } from '@flexshift/rules/uplift';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { ChoiceField, type FieldProps } from '@/components/form';
import { KeyValue, Stack, Text } from '@/components/ui';

const CAPS_PENCE = [0, 50, 100, 200, 300, 500];

interface UpliftCapFieldProps<Values extends FieldValues> {
  /** It has an `upliftCapPence` field. */
  form: FieldProps<Values>['form'];
  ratePence: number;
  /** Of all the work that could earn the uplift. */
  minutes: number;
}

/** The provider sees the cost before agreeing to it. */
export function UpliftCapField<Values extends FieldValues>({
  form,
  ratePence,
  minutes,
}: UpliftCapFieldProps<Values>): ReactNode {
  const name = 'upliftCapPence' as Path<Values>;
  const capPence: number = useWatch({ control: form.control, name }) ?? 0;
  const options = [...new Set([...CAPS_PENCE, capPence])].map((value) => ({
    value,
    label: value ? formatPence(value) : 'None',
  }));
  return (
    <Stack gap="sm">
      <ChoiceField form={form} name={name} label="Most extra pay an hour" options={options} />
      {capPence > 0 && (
        <>
          <KeyValue
            label="Your hourly rate"
            hint={`${formatPence(ratePence)} without it`}
            value={`up to ${formatPence(ratePence + chargeForPayRise(capPence))}`}
          />
          <KeyValue
            label="Extra cost before VAT"
            hint={`If all ${formatHours(minutes)} need it`}
            value={`up to ${formatPence(upliftCost(minutes, capPence))}`}
          />
        </>
      )}
      <Text variant="caption">
        Offered only on shifts still unfilled within {UPLIFT_DAYS_AHEAD} days, once asking has not
        worked. Everyone on such a shift gets it.
      </Text>
    </Stack>
  );
}
