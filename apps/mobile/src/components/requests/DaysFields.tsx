import { EVERY_DAY } from '@flexshift/rules/pattern';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, NumberField } from '@/components/form';
import { Chip, Row } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import type { DaysForm } from './request-form';
import { weekdayOptions } from './wording';

const shortcuts = [
  { label: 'Every day', days: EVERY_DAY },
  { label: 'Mon to Fri', days: EVERY_DAY.slice(0, 5) },
];
const edit = { shouldDirty: true, shouldValidate: true };

/** Some weekdays or a rotation, in any form that has those fields. */
export function DaysFields<Values extends DaysForm>(props: { form: ApiForm<Values> }): ReactNode {
  const form = props.form as unknown as ApiForm<DaysForm>;
  const { repeat, weekdays } = useWatch({ control: form.control });
  return (
    <>
      <Row wrap style={{ rowGap: 0 }} role="radiogroup" aria-label="Repeats">
        {shortcuts.map(({ label, days }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={repeat === 'weekdays' && String(weekdays?.slice().sort()) === String(days)}
            onPress={() => {
              form.setValue('repeat', 'weekdays', edit);
              form.setValue('weekdays', days, edit);
            }}
          />
        ))}
        <Chip
          role="radio"
          label="Rotation"
          selected={repeat === 'rotation'}
          onPress={() => form.setValue('repeat', 'rotation', edit)}
        />
      </Row>
      {repeat === 'rotation' ? (
        <Row equal gap="md">
          <NumberField form={form} name="on" label="Days on" />
          <NumberField form={form} name="off" label="Days off" />
        </Row>
      ) : (
        <ChoiceField form={form} name="weekdays" label="Days" multiple options={weekdayOptions} />
      )}
    </>
  );
}
