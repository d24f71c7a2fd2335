import { roleRoutes } from '@flexshift/contract/roles';
import {
  qualificationNames,
  qualifications,
  type Qualification,
} from '@flexshift/rules/vocabulary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, Field, NumberField, Select, SwitchField, TextField } from '@/components/form';
import { Card, Chip, Row, Text, toggled } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RequestForm } from './request-form';

const headStarts = [
  { value: 0, label: 'None' },
  { value: 4, label: '4 hours' },
  { value: 24, label: '1 day' },
  { value: 72, label: '3 days' },
];

export function OptionFields({ form }: { form: ApiForm<RequestForm> }): ReactNode {
  const { role, term } = useWatch({ control: form.control });
  const roles = useApiQuery(roleRoutes.list).data?.items;
  const already = roles?.find(({ id }) => id === role)?.qualifications ?? [];
  return (
    <Card gap="lg">
      <Text variant="section">Details</Text>
      <SwitchField
        form={form}
        name="urgent"
        label="Urgent"
        hint="Alerts every matching seeker now. A start within 24 hours is always urgent."
      />
      {term === 'longTerm' && (
        <SwitchField
          form={form}
          name="byApplication"
          label="Pick from applicants"
          hint="Otherwise qualified seekers book at once."
        />
      )}
      <ChoiceField
        form={form}
        name="favouritesFirstHours"
        label="First refusal for your favourites"
        options={headStarts}
      />
      <NumberField
        form={form}
        name="breakMinutes"
        label="Unpaid break"
        end="minutes"
        placeholder="0"
      />
      <Field
        form={form}
        name="qualifications"
        label="Extra qualifications"
        hint={
          already.length > 0
            ? `This role always needs: ${already.map((code) => qualificationNames[code]).join(', ')}`
            : undefined
        }
      >
        {({ value, onChange }) => {
          const chosen = (value ?? []) as Qualification[];
          const options = qualifications
            .filter((code) => !chosen.includes(code) && !already.includes(code))
            .map((code) => ({ value: code, label: qualificationNames[code] }));
          return (
            <>
              <Select
                label="Extra qualifications"
                placeholder="Add one"
                options={options}
                value={null}
                onChange={(code) => onChange([...chosen, code])}
              />
              <Row wrap style={{ rowGap: 0 }}>
                {chosen.map((code) => (
                  <Chip
                    key={code}
                    selected
                    icon="x"
                    label={qualificationNames[code]}
                    accessibilityLabel={`Remove ${qualificationNames[code]}`}
                    onPress={() => onChange(toggled(chosen, code))}
                  />
                ))}
              </Row>
            </>
          );
        }}
      </Field>
      <TextField form={form} name="kit" label="What to wear or bring" multiline />
      <TextField
        form={form}
        name="safetyNotes"
        label="Safety risks and controls"
        hint="Seekers read this before they book."
        multiline
      />
    </Card>
  );
}
