import type { ReplyOf } from '@flexshift/contract/core/route';
import { searchRoutes } from '@flexshift/contract/search';
import { dayParts, slotBit } from '@flexshift/rules/availability';
import { EVERY_DAY, weekdayName } from '@flexshift/rules/pattern';
import { dayPartNames } from '@flexshift/rules/search';
import type { ReactNode } from 'react';
import { Field, FormScreen, NumberField } from '@/components/form';
import { Chip, QueryView, Row, Screen, Stack, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

const TITLE = 'Availability';

function WeekGrid({
  slots,
  onChange,
}: {
  slots: number;
  onChange: (slots: number | null) => void;
}): ReactNode {
  return EVERY_DAY.map((day) => (
    <Row key={day} folds gap="xs">
      <Text variant="label" style={{ minWidth: 32 }}>
        {weekdayName(day)}
      </Text>
      <Row grow wrap gap="xs" style={{ rowGap: 0 }}>
        {dayParts.map((part) => (
          <Chip
            key={part}
            role="checkbox"
            label={dayPartNames[part]}
            accessibilityLabel={`${weekdayName(day)} ${part}`}
            selected={(slots & slotBit(day, part)) !== 0}
            onPress={() => onChange(slots ^ slotBit(day, part) || null)}
          />
        ))}
      </Row>
    </Row>
  ));
}

function AvailabilityForm({
  saved,
}: {
  saved: ReplyOf<typeof searchRoutes.availability>;
}): ReactNode {
  const form = useApiForm(searchRoutes.setAvailability, {
    defaults: saved,
    success: 'Availability saved',
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Text>
        Work that suits you comes first under Best match, and in your alerts. You can still claim
        anything else.
      </Text>
      <NumberField form={form} name="travelMiles" label="How far you will travel" end="miles" />
      <Field
        form={form}
        name="slots"
        label="When you can start"
        hint="Choose none for any time. Morning is from 05:00, afternoon from 12:00 and night from 18:00."
      >
        {({ value, onChange }) => (
          <Stack gap="none">
            <WeekGrid slots={value ?? 0} onChange={onChange} />
          </Stack>
        )}
      </Field>
    </FormScreen>
  );
}

export default function AvailabilityScreen(): ReactNode {
  const query = useApiQuery(searchRoutes.availability);
  if (query.data) return <AvailabilityForm key={JSON.stringify(query.data)} saved={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
