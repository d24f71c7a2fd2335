import type { InputOf } from '@flexshift/contract/core/route';
import { rightToWorkNames, type applicationRoutes } from '@flexshift/contract/workers';
import type { ReactNode } from 'react';
import { ChoiceField, DateField, SelectField, TextField } from '@/components/form';
import { RolePicker } from '@/components/roles/RolePicker';
import { optionsOf, Section } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useNow';
import { modeNames } from './wording';

export type ProfileValues = InputOf<typeof applicationRoutes.update>;

interface ProfileFieldsProps {
  form: ApiForm<ProfileValues>;
  /** Leaves out the facts that were checked against ID. */
  isVerified?: boolean;
}

export function ProfileFields({ form, isVerified }: ProfileFieldsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <Section title="About you">
        {!isVerified && (
          <TextField
            form={form}
            name="name"
            label="Full name"
            hint="As it is on your ID"
            kind="name"
            icon="user"
          />
        )}
        {!isVerified && <DateField form={form} name="dob" label="Date of birth" max={today} />}
        <TextField form={form} name="phone" label="Phone" kind="phone" icon="phone" />
        <TextField
          form={form}
          name="postcode"
          label="Home postcode"
          hint="We use it to show work near you"
          kind="postcode"
          icon="map-pin"
        />
        {!isVerified && (
          <SelectField
            form={form}
            name="rtwType"
            label="Right to work"
            options={optionsOf(rightToWorkNames)}
          />
        )}
      </Section>
      <Section title="The work you want">
        <ChoiceField
          form={form}
          name="mode"
          label="Way of working"
          hint="Flex is single shifts that you pick. Hub is 3, 4 or 7 days away, with transport and a bed provided."
          options={optionsOf(modeNames)}
        />
        <RolePicker
          form={form}
          name="skills"
          label="Skills"
          hint="Roles that you can do. We tell you when they are needed."
          multiple
        />
      </Section>
    </>
  );
}
