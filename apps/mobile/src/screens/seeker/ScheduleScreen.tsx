import { attendanceRoutes } from '@flexshift/contract/attendance';
import { NO_SHOWS_TO_SUSPEND } from '@flexshift/rules/attendance';
import {
  countOf,
  formatDay,
  formatDuration,
  formatHours,
  formatPence,
} from '@flexshift/rules/format';
import { addDays, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { BookingCard } from '@/components/attendance/BookingCard';
import { canCheckIn, isAhead } from '@/components/attendance/wording';
import {
  Button,
  Callout,
  Figures,
  ListScreen,
  Menu,
  MenuRow,
  optionsOf,
  Segments,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

const views = optionsOf({ upcoming: 'Upcoming', past: 'Past' });

function weekName(date: PlainDate, today: PlainDate): string {
  const [week, thisWeek] = [weekStartOf(date), weekStartOf(today)];
  const names = {
    [addDays(thisWeek, -7)]: 'Last week',
    [thisWeek]: 'This week',
    [addDays(thisWeek, 7)]: 'Next week',
  };
  return names[week] ?? `Week of ${formatDay(week)}`;
}

export default function ScheduleScreen(props: { view?: string }): ReactNode {
  const nav = useNav();
  const now = useNow();
  const isSeeker = useMe().role === 'seeker';
  const view = props.view === 'past' ? 'past' : 'upcoming';
  const list = useApiList(attendanceRoutes.schedule, { view });
  const { items = [], totals, leave = [], noShows = 0 } = list.data ?? {};
  const next = view === 'upcoming' ? items.find((booking) => isAhead(booking, now)) : undefined;

  const header = [
    totals && totals.shifts > 0 && (
      <Figures
        key="totals"
        items={[
          {
            label: totals.shifts === 1 ? 'Shift ahead' : 'Shifts ahead',
            value: String(totals.shifts),
          },
          { label: 'Hours', value: formatHours(totals.paidMinutes) },
          { label: 'Estimated pay', value: formatPence(totals.grossPence) },
        ]}
      />
    ),
    leave[0] && (
      <Menu key="leave">
        <MenuRow
          icon="sun"
          tone="success"
          title="Holiday booked"
          description={leave
            .map(({ date, minutes }) => `${formatDay(date)} (${formatDuration(minutes)})`)
            .join(', ')}
          onPress={() => nav.openLink('/holiday')}
        />
      </Menu>
    ),
    view === 'past' && isSeeker && noShows > 0 && (
      <Callout key="no-shows" tone="warning" title={`You have ${countOf(noShows, 'no-show')}`}>
        An account is suspended at {NO_SHOWS_TO_SUSPEND}. If you did work a shift, open it and
        report a missed check-in.
      </Callout>
    ),
  ].filter(Boolean);

  const findWork = (
    <Button label="Find shifts" variant="tinted" small onPress={() => nav.openLink('/shifts')} />
  );
  return (
    <ListScreen
      title={isSeeker ? 'My schedule' : 'My rota'}
      toolbar={
        <Segments
          label="Show"
          options={views}
          value={view}
          onChange={(to) => nav.setParams({ view: to })}
        />
      }
      list={list}
      header={header.length > 0 && header}
      groupOf={(booking) =>
        booking === next
          ? booking.state === 'checkedIn'
            ? 'On shift'
            : 'Next shift'
          : weekName(ukDateOf(booking.startsAt), ukDateOf(now))
      }
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          clocking={booking === next || booking.state === 'checkedIn' || canCheckIn(booking, now)}
          onPress={() => nav.go('Booking', { id: booking.id })}
        />
      )}
      loading="Loading your shifts…"
      empty={
        view === 'past'
          ? {
              icon: 'clock',
              title: 'No past shifts',
              hint: 'Shifts appear here once they have ended.',
            }
          : {
              icon: 'calendar',
              title: 'Nothing booked',
              hint: isSeeker
                ? 'Claim a shift or join a Hub trip, and it appears here.'
                : 'Your shifts appear here once the rota is published.',
              action: isSeeker && findWork,
            }
      }
    />
  );
}
