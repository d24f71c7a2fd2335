import { requestRoutes, type CoverShift } from '@flexshift/contract/requests';
import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import type { BookingState, RequestKind } from '@flexshift/rules/vocabulary';
import type { ReactNode } from 'react';
import { DateField, FormButton, NumberField } from '@/components/form';
import {
  ActionButton,
  Avatar,
  Badge,
  Button,
  IconLine,
  QueryView,
  Row,
  Sheet,
  Text,
  type BadgeProps,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';
import { TimesFields } from './ChangeMenu';

const attendance: Partial<Record<BookingState, BadgeProps>> = {
  checkedIn: { label: 'On shift', tone: 'warning' },
  completed: { label: 'Worked', tone: 'success' },
  noShow: { label: 'No check-in', tone: 'danger' },
};

interface ShiftSheetProps {
  shift: CoverShift;
  kind: RequestKind;
  onClose: () => void;
}

export function ShiftSheet({ shift, kind, onClose }: ShiftSheetProps): ReactNode {
  const { id, startsAt, endsAt, filled, headcount, movedPlaces, breakMinutes, cancelled } = shift;
  const query = useApiQuery(requestRoutes.shiftPeople, { id });
  const now = useNow();
  const nav = useNav();
  const isCoordinator = useMe().role === 'coordinator';
  const hasGap = !cancelled && kind !== 'hub' && filled < headcount && endsAt > now;
  const actions = !cancelled && kind !== 'hub' && startsAt > now && (
    <Row equal gap="md">
      <FormButton
        button={{ label: 'Change shift', variant: 'tinted' }}
        route={requestRoutes.changeShift}
        defaults={{
          id,
          date: ukDateOf(startsAt),
          startTime: ukTimeOf(startsAt),
          endTime: ukTimeOf(endsAt),
          breakMinutes,
          headcount: headcount + movedPlaces,
        }}
        title={`Change ${formatDay(startsAt)}`}
        submitLabel="Save"
        success="Shift changed"
      >
        {(form) => (
          <>
            {kind === 'oneOff' && (
              <DateField form={form} name="date" label="Date" min={ukDateOf(now)} />
            )}
            <NumberField form={form} name="headcount" label="People needed" />
            <TimesFields form={form} />
          </>
        )}
      </FormButton>
      <ActionButton
        route={requestRoutes.cancelShift}
        input={{ id }}
        label="Cancel shift"
        variant="dangerTinted"
        confirm={{
          title: `Cancel ${formatDay(startsAt)}?`,
          message: 'Anyone who is booked on it will be told.',
          label: 'Yes, cancel it',
          cancelLabel: 'Keep it',
        }}
        success="Shift cancelled"
        onSuccess={onClose}
      />
    </Row>
  );
  return (
    <Sheet title={formatDay(startsAt)} onClose={onClose} footer={actions}>
      <IconLine icon="clock">{formatTimes(startsAt, endsAt)}</IconLine>
      <IconLine icon="users">
        {cancelled ? 'Cancelled' : `${filled} of ${headcount} filled`}
      </IconLine>
      {movedPlaces > 0 && (
        <IconLine icon="map">{`${countOf(movedPlaces, 'more place')} moved to a Hub trip`}</IconLine>
      )}
      <QueryView query={query}>
        {({ people, waiting }) => (
          <>
            {waiting > 0 && <IconLine icon="list">{`${waiting} on the waitlist`}</IconLine>}
            {people.map(({ id, name, state }) => (
              <Row key={id} gap="md">
                <Avatar name={name} size={36} />
                <Text grow variant="label">
                  {name}
                </Text>
                {attendance[state] && <Badge {...attendance[state]} />}
              </Row>
            ))}
          </>
        )}
      </QueryView>
      {isCoordinator && hasGap && (
        <Button
          label="Find somebody"
          icon="user-plus"
          onPress={() => {
            onClose();
            nav.go('FillShift', { id });
          }}
        />
      )}
    </Sheet>
  );
}
