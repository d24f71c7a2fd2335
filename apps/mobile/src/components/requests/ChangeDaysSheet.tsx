import { requestRoutes, type RequestDetail } from '@flexshift/contract/requests';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { DateField, FormSheet } from '@/components/form';
import { Text } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { DaysFields } from './DaysFields';
import { changeDaysForm, toDays } from './request-form';

interface ChangeDaysSheetProps {
  request: RequestDetail;
  onClose: () => void;
}

export function ChangeDaysSheet({ request, onClose }: ChangeDaysSheetProps): ReactNode {
  const { id, schedule, startsAt } = request;
  const today = useToday();
  return (
    <FormSheet
      route={requestRoutes.change}
      schema={changeDaysForm}
      toInput={(values) => ({ id, from: values.from, ...toDays(values) })}
      defaults={{
        term: 'longTerm',
        from: ukDateOf(startsAt),
        repeat: schedule?.rotation ? 'rotation' : 'weekdays',
        weekdays: schedule?.weekdays ?? [],
        ...schedule?.rotation,
      }}
      title="Change days"
      submitLabel="Save"
      success="Request changed"
      onClose={onClose}
    >
      {(form) => (
        <>
          <DateField
            form={form}
            name="from"
            label="From"
            min={today}
            hint="Earlier shifts stay as they are. A rotation starts on this date."
          />
          <DaysFields form={form} />
          <Text variant="caption">
            Shifts on other days are cancelled, and those booked are told.
          </Text>
        </>
      )}
    </FormSheet>
  );
}
