import {
  appointmentKindNames,
  slotRoutes,
  type AppointmentKind,
} from '@flexshift/contract/appointments';
import { countOf } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { ChoiceField, DateTimeField, FormButton, NumberField, TextField } from '@/components/form';
import { optionsOf, Row } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';

interface PublishSlotsButtonProps {
  day: PlainDate;
  kind?: AppointmentKind;
  place?: string;
  onPublished?: (day: PlainDate, kind: AppointmentKind) => void;
}

export function PublishSlotsButton({
  day,
  kind = 'interview',
  place,
  onPublished,
}: PublishSlotsButtonProps): ReactNode {
  const { workspaceId } = useMe();
  const today = useToday();
  return (
    <FormButton
      button={{ label: 'Publish slots', icon: 'plus', small: true }}
      route={slotRoutes.publish}
      defaults={{ kind, place, start: `${day}T09:00`, minutes: 30, count: 6 }}
      title="Publish slots"
      submitLabel="Publish"
      success={({ items }) => `${countOf(items.length, 'slot')} published`}
      onSuccess={(_slots, input) => onPublished?.(ukDateOf(input.start), input.kind)}
    >
      {(form) => (
        <>
          {!workspaceId && (
            <ChoiceField
              form={form}
              name="kind"
              label="For"
              options={optionsOf(appointmentKindNames)}
            />
          )}
          <DateTimeField form={form} name="start" label="First slot" min={today} />
          <Row equal>
            <NumberField form={form} name="minutes" label="Length" end="min" />
            <NumberField form={form} name="count" label="Number of slots" />
          </Row>
          <TextField
            form={form}
            name="place"
            label="Place"
            hint="An address, or how you will call"
            icon="map-pin"
          />
        </>
      )}
    </FormButton>
  );
}
