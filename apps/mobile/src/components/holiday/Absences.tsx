import type { HolidaySummary } from '@flexshift/contract/holiday';
import { absenceRoutes } from '@flexshift/contract/holiday-admin';
import { absenceNames } from '@flexshift/rules/holiday/absence';
import type { ReactNode } from 'react';
import { DateField, FormButton } from '@/components/form';
import { ActionButton, Badge, Card, Row, Section, Text } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { formatSpan } from './wording';

type Absence = HolidaySummary['absences'][number];

function AbsenceActions({ absence }: { absence: Absence }): ReactNode {
  const today = useToday();
  const { id, startsOn, endsOn, hasAccrued } = absence;
  return (
    <Row equal>
      <FormButton
        button={{ label: 'Set last day', variant: 'tinted', small: true }}
        route={absenceRoutes.end}
        defaults={{ id, endsOn: endsOn ?? today }}
        title="Set the last day"
        submitLabel="Save"
        success="Last day saved"
      >
        {(form) => (
          <DateField
            form={form}
            name="endsOn"
            label="Last day"
            min={startsOn}
            hint="Holiday added for any later day is taken back"
          />
        )}
      </FormButton>
      <ActionButton
        route={absenceRoutes.remove}
        input={{ id }}
        label="Remove"
        variant="dangerTinted"
        small
        success="Absence removed"
        confirm={{
          title: 'Remove this absence?',
          message: hasAccrued
            ? 'The holiday that it added is taken back, unless it has been paid or booked.'
            : 'It has added no holiday yet.',
        }}
      />
    </Row>
  );
}

export function Absences({
  absences,
  canEdit,
}: {
  absences: Absence[];
  canEdit?: boolean;
}): ReactNode {
  if (absences.length === 0) return null;
  return (
    <Section
      title="Sick and family leave"
      hint="Holiday keeps building up, on average weekly hours."
    >
      {absences.map((absence) => (
        <Card key={absence.id} stripe={absence.endsOn ? 'neutral' : 'warning'} gap="sm">
          <Row spread>
            <Text variant="title">{absenceNames[absence.kind]}</Text>
            {!absence.endsOn && <Badge label="No last day yet" tone="warning" />}
          </Row>
          <Text>{formatSpan(absence.startsOn, absence.endsOn)}</Text>
          {canEdit && <AbsenceActions absence={absence} />}
        </Card>
      ))}
    </Section>
  );
}
