import { placementRoutes, type LongTermRole } from '@flexshift/contract/placements';
import { countOf, formatDay } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { weekdayOptions } from '@/components/requests/wording';
import {
  ActionButton,
  Card,
  Chips,
  MultiChips,
  optionsOf,
  QueryView,
  Section,
  Segments,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { Clashes, DateCalendar, DatesPay, useDateChoice } from './WorkDates';

const ways = { all: 'All of it', weekdays: 'Some days', line: 'Rota line' };

/** Picks all of a role, some weekdays or a rota line, and books or applies for those dates. */
export function ChooseDays({ role, title }: { role: LongTermRole; title: string }): ReactNode {
  const { id, lines, schedule, needsApproval } = role;
  const [way, setWay] = useState<keyof typeof ways>(role.tooMuchForOne ? 'line' : 'all');
  const [line, setLine] = useState<'A' | 'B'>('A');
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const isChosen = way !== 'weekdays' || weekdays.length > 0;
  const days = { all: {}, weekdays: { weekdays }, line: { line } }[way];
  const query = useApiQuery(
    placementRoutes.role,
    { id, ...days },
    { enabled: isChosen, keepPrevious: true },
  );
  const choice = useDateChoice((isChosen && query.data?.dates) || []);
  const { dates, chosen, leaveOut } = choice;
  const shifts = countOf(chosen.length, 'shift');
  const terms = needsApproval
    ? 'The provider picks from applicants, and you will be told either way.'
    : 'You can release a date up to 24 hours before it, or give notice at any time.';
  const rollsOn = schedule.until
    ? ''
    : ' New shifts on these days are booked for you, 12 weeks ahead, until you give notice.';

  return (
    <Section title={title}>
      <Segments label="How much of it" options={optionsOf(ways)} value={way} onChange={setWay} />
      {way === 'weekdays' && (
        <MultiChips
          label="Days"
          options={weekdayOptions.filter(({ value }) => schedule.weekdays?.includes(value) ?? true)}
          value={weekdays}
          onChange={setWeekdays}
        />
      )}
      {way === 'line' && (
        <Chips
          label="Rota line"
          options={lines.map(({ id, name }) => ({
            value: id,
            label: `Line ${id}: ${name.toLowerCase()}`,
          }))}
          value={line}
          onChange={setLine}
        />
      )}
      {isChosen ? (
        <QueryView query={query} loading="Checking your dates…">
          {() => (
            <>
              {dates.length > 0 ? (
                <Card gap="xs">
                  <DateCalendar key={dates[0]?.shiftId} {...choice} />
                  <Text variant="caption" align="center">
                    Tap a date to leave it out.
                  </Text>
                </Card>
              ) : (
                <Text tone="secondary">There are no more dates on those days.</Text>
              )}
              <Clashes dates={dates} />
              {chosen[0] && (
                <Card>
                  <DatesPay dates={chosen} />
                  <ActionButton
                    route={placementRoutes.commit}
                    input={{ id, ...days, leaveOut }}
                    label={`${needsApproval ? 'Apply for' : 'Commit to'} ${shifts}`}
                    disabled={query.isPlaceholderData}
                    confirm={{
                      title: `${shifts} from ${formatDay(chosen[0].startsAt)}`,
                      message: terms + rollsOn,
                      details: <DatesPay dates={chosen} />,
                      label: needsApproval ? 'Apply' : 'Commit',
                    }}
                    success={({ state, shiftCount }) =>
                      state === 'applied'
                        ? 'Application sent'
                        : `Booked on ${countOf(shiftCount, 'shift')}`
                    }
                    haptic
                  />
                </Card>
              )}
            </>
          )}
        </QueryView>
      ) : (
        <Text tone="secondary">Choose the days that you can work.</Text>
      )}
    </Section>
  );
}
