import {
  appointmentKindNames,
  appointmentRoutes,
  slotRoutes,
  type AppointmentKind,
  type Slot,
} from '@flexshift/contract/appointments';
import { MAX_PAGE_SIZE } from '@flexshift/contract/core/fields';
import { formatDay, formatDayTime } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { addDays } from '@flexshift/rules/time/dates';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import {
  Callout,
  Chip,
  Chips,
  ChipScroller,
  EmptyState,
  IconLine,
  QueryView,
  Sheet,
  SheetButtons,
  ShowMore,
  Stack,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiList } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { PublishSlotsButton } from './PublishSlotsButton';

interface SlotSheetProps {
  kind: AppointmentKind;
  workerId?: string;
  onClose: () => void;
}

/** Books a free slot, in place of any of its kind that the person holds. */
export function SlotSheet({ kind, workerId, onClose }: SlotSheetProps): ReactNode {
  const list = useApiList(slotRoutes.free, { kind, limit: MAX_PAGE_SIZE });
  const [slotId, setSlotId] = useState<string>();
  const chosen = list.data?.items.find((slot) => slot.id === slotId);
  const name = appointmentKindNames[kind];
  const today = useToday();
  const booking = useApiMutation(appointmentRoutes.book, {
    success: ({ startsAt }) => `${name} booked for ${formatDayTime(startsAt)}`,
    onSuccess: onClose,
    onError: () => true,
  });
  return (
    <Sheet
      title={`${name} times`}
      onClose={onClose}
      footer={
        <>
          {booking.error && <Callout tone="danger">{booking.error.message}</Callout>}
          <SheetButtons
            onCancel={onClose}
            confirm={{
              label: 'Book',
              busyLabel: 'Booking…',
              disabled: !chosen,
              needsNetwork: true,
              busy: booking.isPending,
              onPress: () => chosen && booking.mutate({ slotId: chosen.id, workerId }),
            }}
          />
        </>
      }
    >
      <QueryView query={list} loading="Finding free times…">
        {({ items }) =>
          items.length > 0 ? (
            <Times slots={items} value={slotId} onChange={setSlotId} />
          ) : (
            <EmptyState
              icon="calendar"
              title="No free times just now"
              hint={
                workerId ? 'Publish some slots first.' : 'More are added often, so look again soon.'
              }
              action={!!workerId && <PublishSlotsButton kind={kind} day={addDays(today, 1)} />}
            />
          )
        }
      </QueryView>
      <ShowMore list={list} />
    </Sheet>
  );
}

interface TimesProps {
  slots: Slot[];
  value?: string;
  onChange: (slotId?: string) => void;
}

function Times({ slots, value, onChange }: TimesProps): ReactNode {
  const byDay = groupBy(slots, (slot) => ukDateOf(slot.startsAt));
  const days = [...byDay.keys()];
  const [wanted, setWanted] = useState('');
  const day = byDay.has(wanted) ? wanted : (days[0] ?? '');
  return (
    <>
      <ChipScroller>
        {days.map((date) => (
          <Chip
            key={date}
            label={formatDay(date)}
            selected={date === day}
            onPress={() => {
              setWanted(date);
              onChange(undefined);
            }}
          />
        ))}
      </ChipScroller>
      {[...groupBy(byDay.get(day) ?? [], (slot) => slot.place)].map(([place, here]) => (
        <Stack key={place} gap="xs">
          <IconLine icon="map-pin">{place}</IconLine>
          <Chips
            label={`Times at ${place}`}
            // Two people may be seeing applicants at once: each time is offered just once.
            options={[...groupBy(here, (slot) => ukTimeOf(slot.startsAt))].map(
              ([label, [slot]]) => ({ label, value: slot.id }),
            )}
            value={value}
            onChange={onChange}
          />
        </Stack>
      ))}
    </>
  );
}
