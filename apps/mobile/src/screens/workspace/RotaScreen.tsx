import type { ReplyOf } from '@flexshift/contract/core/route';
import { rotaRoutes, type RotaShift } from '@flexshift/contract/rota';
import { countOf, formatDay, formatHours, formatPence } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { addDays, datesThrough, isPlainDate, weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import {
  ActionButton,
  Button,
  Callout,
  EmptyState,
  Figures,
  QueryView,
  Screen,
  Stack,
  Text,
  WeekStepper,
} from '@/components/ui';
import { RotaGrid } from '@/components/workspace/RotaGrid';
import { RotaShiftCard } from '@/components/workspace/RotaShiftCard';
import { NewShiftSheet } from '@/components/workspace/ShiftSheet';
import { useShiftOpener } from '@/components/workspace/useShiftOpener';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';
import { useIsDesktop } from '@/theme';

function DayByDay(props: { shifts: RotaShift[]; onOpen: (shift: RotaShift) => void }): ReactNode {
  return [...groupBy(props.shifts, (shift) => ukDateOf(shift.startsAt))].map(([date, shifts]) => (
    <Stack key={date} gap="sm">
      <Text variant="overline" role="heading" aria-level={2}>
        {formatDay(date)}
      </Text>
      {shifts.map((shift) => (
        <RotaShiftCard key={shift.id} shift={shift} onPress={() => props.onOpen(shift)} />
      ))}
    </Stack>
  ));
}

// A week that an earlier release saved on the device has no `leave`.
function OnLeave({ leave = [] }: Pick<ReplyOf<typeof rotaRoutes.week>, 'leave'>): ReactNode {
  const lines = [...groupBy(leave, (day) => day.employeeId).values()].map(
    (days) => `${days[0].employeeName}: ${days.map(({ date }) => formatDay(date)).join(', ')}`,
  );
  return (
    lines.length > 0 && (
      <Callout icon="sun" title="On holiday">
        {lines.join('\n')}
      </Callout>
    )
  );
}

function PublishButton({
  weekStart,
  shifts,
}: {
  weekStart: string;
  shifts: RotaShift[];
}): ReactNode {
  const drafts = shifts.filter(({ state }) => state === 'draft');
  const ready = drafts.filter(({ problem }) => !problem).length;
  const held = drafts.length - ready;
  return (
    <ActionButton
      route={rotaRoutes.publish}
      input={{ weekStart }}
      label={`Publish ${countOf(ready, 'shift')}`}
      busyLabel="Publishing…"
      confirm={{
        title: 'Publish this week?',
        message: `Everyone on these shifts is told, and sees them on their rota.${held > 0 ? ` ${countOf(held, 'draft')} with a problem will be left out.` : ''}`,
        label: 'Publish',
      }}
      success={({ published }) => `${countOf(published, 'shift')} published`}
    />
  );
}

export default function RotaScreen({ week = '' }: { week?: string }): ReactNode {
  const nav = useNav();
  const today = useToday();
  const isDesktop = useIsDesktop();
  const weekStart = weekStartOf(isPlainDate(week) ? week : today);
  const dates = datesThrough(weekStart, addDays(weekStart, 6));
  const rota = useApiQuery(rotaRoutes.week, { weekStart });
  const shifts = rota.data?.shifts ?? [];
  const showWeekOf = (date: string): void => nav.setParams({ week: weekStartOf(date) });
  const { open, sheet } = useShiftOpener(shifts, showWeekOf);
  const [isAdding, setAdding] = useState(false);
  const canPublish = shifts.some(({ state, problem }) => state === 'draft' && !problem);

  return (
    <Screen
      title="Shifts"
      wide={isDesktop}
      action={<Button label="Add shift" icon="plus" small onPress={() => setAdding(true)} />}
      toolbar={<WeekStepper weekStart={weekStart} onChange={showWeekOf} />}
      footer={canPublish && <PublishButton weekStart={weekStart} shifts={shifts} />}
    >
      <QueryView query={rota} loading="Loading the rota…">
        {({ minutes, wagesPence, leave }) => (
          <>
            <OnLeave leave={leave} />
            {shifts.length === 0 ? (
              <EmptyState
                icon="calendar"
                title="No shifts this week"
                hint="Add one, or copy the week before. Nobody sees a draft until you publish it."
              />
            ) : (
              <>
                <Figures
                  items={[
                    { label: 'Shifts', value: String(shifts.length) },
                    { label: 'Scheduled', value: formatHours(minutes) },
                    { label: 'Basic wages', value: formatPence(wagesPence) },
                  ]}
                />
                {isDesktop ? (
                  <RotaGrid dates={dates} shifts={shifts} onOpen={open} />
                ) : (
                  <DayByDay shifts={shifts} onOpen={open} />
                )}
              </>
            )}
            {weekStart >= weekStartOf(today) && (
              <ActionButton
                route={rotaRoutes.copy}
                input={{ weekStart }}
                label="Copy the week before"
                icon="copy"
                variant="tinted"
                success={({ copied }) =>
                  copied > 0 ? `${countOf(copied, 'draft')} added` : 'There was nothing new to copy'
                }
              />
            )}
          </>
        )}
      </QueryView>
      {sheet}
      {isAdding && (
        <NewShiftSheet
          date={dates.find((date) => date > today) ?? addDays(weekStart, 6)}
          like={shifts.at(-1)}
          onSaved={showWeekOf}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
