import {
  rightToWorkNames,
  seekerRoutes,
  type RightToWork,
  type Seeker,
} from '@flexshift/contract/workers';
import { formatDate, formatHours } from '@flexshift/rules/format';
import { ageOn } from '@flexshift/rules/time/dates';
import type { ReactNode } from 'react';
import { DateField, FormButton, HoursField, SelectField, TextField } from '@/components/form';
import { KeyValue, optionsOf, Text } from '@/components/ui';
import { useToday } from '@/hooks/useNow';

export function RightToWorkFacts({ seeker }: { seeker: Seeker }): ReactNode {
  const today = useToday();
  const { dob, rtwType, rtwExpiresOn, weeklyCapMinutes } = seeker;
  return (
    <>
      <KeyValue label="Date of birth" value={`${formatDate(dob)} (${ageOn(dob, today)})`} />
      <KeyValue
        label="Right to work"
        value={rightToWorkNames[rtwType as RightToWork] ?? 'Not given'}
      />
      {!!rtwExpiresOn && (
        <KeyValue
          label={rtwExpiresOn < today ? 'Ended' : 'Ends'}
          value={formatDate(rtwExpiresOn)}
          tone={rtwExpiresOn < today ? 'danger' : undefined}
        />
      )}
      {!!weeklyCapMinutes && (
        <KeyValue label="Weekly limit" value={formatHours(weeklyCapMinutes)} />
      )}
    </>
  );
}

const purposes = {
  verify: {
    route: seekerRoutes.verifyId,
    button: { label: 'Verify ID', icon: 'shield' },
    title: 'Verify ID',
    submitLabel: 'Mark ID verified',
    success: 'ID verified',
    advice: 'Check each of these against their documents, or their share code.',
  },
  update: {
    route: seekerRoutes.setRightToWork,
    button: { label: 'Update ID details', variant: 'tinted', small: true },
    title: 'Update ID details',
    submitLabel: 'Save',
    success: 'ID details updated',
    advice:
      'Booked shifts that these rule out are released. If their age earns them more, it is back-paid.',
  },
} as const;

interface RightToWorkButtonProps {
  seeker: Seeker;
  purpose: keyof typeof purposes;
}

export function RightToWorkButton({ seeker, purpose }: RightToWorkButtonProps): ReactNode {
  const { id, name, dob, rtwExpiresOn, weeklyCapMinutes } = seeker;
  const { advice, ...sheet } = purposes[purpose];
  return (
    <FormButton<typeof sheet.route>
      {...sheet}
      defaults={{
        id,
        name,
        dob,
        rtwExpiresOn,
        weeklyCapMinutes,
        rtwType: seeker.rtwType as RightToWork,
      }}
    >
      {(form) => (
        <>
          <Text>{advice}</Text>
          <TextField form={form} name="name" label="Full name" />
          <DateField form={form} name="dob" label="Date of birth" />
          <SelectField
            form={form}
            name="rtwType"
            label="Right to work"
            options={optionsOf(rightToWorkNames)}
          />
          <DateField
            form={form}
            name="rtwExpiresOn"
            label="Right to work ends"
            hint="The permission's end, not the share code's. Leave it empty if there is none."
          />
          <HoursField
            form={form}
            name="weeklyCapMinutes"
            label="Weekly limit"
            hint="Often 20 for a student in term. Leave it empty if there is none."
          />
        </>
      )}
    </FormButton>
  );
}
