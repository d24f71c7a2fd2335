import { leaveRoutes } from '@flexshift/contract/holiday';
import { formatDay, formatDuration, formatPence } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { useEffect, useState, type ReactNode } from 'react';
import { Input, Labelled } from '@/components/form';
import { QuoteCard } from '@/components/holiday/QuoteCard';
import {
  useLeaveChoice,
  type LeaveChoice,
  type LeaveOptions,
} from '@/components/holiday/useLeaveChoice';
import { formatLeaveDates } from '@/components/holiday/wording';
import {
  ActionButton,
  Calendar,
  Callout,
  Card,
  EmptyState,
  QueryView,
  Screen,
  Segments,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { toast } from '@/services/toast';

const TITLE = 'Request holiday pay';
const BOOKED = 'Leave booked';

export default function RequestLeaveScreen({ workerId }: { workerId?: string }): ReactNode {
  const query = useApiQuery(leaveRoutes.options, { workerId });
  const options = query.data;
  const { back } = useNav();
  // A booking whose answer was lost may have been made. The form would then offer the next day instead.
  const [unanswered, setUnanswered] = useState<PlainDate[]>();
  const wasBooked = !!unanswered?.every((date) => options?.leaveDates.includes(date));
  useEffect(() => {
    if (!wasBooked) return;
    toast(BOOKED);
    back();
  }, [wasBooked, back]);

  if (options && options.freeMinutes + options.freePrepaidMinutes > 0)
    return <LeaveForm options={options} workerId={workerId} onUnanswered={setUnanswered} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query} loading="Loading the balance…">
        {() => (
          <EmptyState
            icon="sun"
            title="No leave is available yet"
            hint="Every hour worked earns holiday. It becomes available when that week's pay run is approved, usually by Tuesday."
          />
        )}
      </QueryView>
    </Screen>
  );
}

function TimeChoice({
  choice,
  options,
}: {
  choice: LeaveChoice;
  options: LeaveOptions;
}): ReactNode {
  const isUnreadable = choice.typedHours !== '' && !(choice.minutes > 0);
  return (
    <>
      {options.freeMinutes > 0 && options.freePrepaidMinutes > 0 && (
        <Segments
          label="Kind of leave"
          options={[
            { value: false, label: 'With holiday pay' },
            { value: true, label: 'Already paid for' },
          ]}
          value={choice.prepaid}
          onChange={choice.setPrepaid}
        />
      )}
      <Segments
        label="How much time"
        options={
          [
            { value: 'usual', label: 'Usual days' },
            { value: 'all', label: 'All of it' },
            { value: 'other', label: 'Set hours' },
          ] as const
        }
        value={choice.amount}
        onChange={choice.setAmount}
      />
      {choice.amount === 'other' && (
        <Labelled
          label="Hours in all"
          error={isUnreadable ? 'Enter hours above zero, like 7.5 or 7:30' : undefined}
        >
          <Input
            label="Hours in all"
            inputMode="decimal"
            end="hours"
            autoFocus
            invalid={isUnreadable}
            value={choice.typedHours}
            onChangeText={choice.setTypedHours}
          />
        </Labelled>
      )}
    </>
  );
}

interface LeaveFormProps {
  options: LeaveOptions;
  workerId?: string;
  onUnanswered: (dates: PlainDate[]) => void;
}

function LeaveForm({ options, workerId, onUnanswered }: LeaveFormProps): ReactNode {
  const nav = useNav();
  const choice = useLeaveChoice(options);
  const { dates, minutes, prepaid } = choice;
  const request = { workerId, dates, minutes, prepaid };
  const isComplete = dates.length > 0 && minutes > 0;
  const quote = useApiQuery(leaveRoutes.quote, request, {
    enabled: isComplete,
    keepPrevious: true,
    isPrivate: true,
  });
  const refusal = quote.error?.isTemporary === false ? quote.error.message : null;
  const priced = isComplete && !refusal && !quote.isPlaceholderData ? quote.data : undefined;
  const payday = priced?.weeks.at(-1)?.payday;

  return (
    <Screen
      title={TITLE}
      subtitle={`${formatDuration(choice.freeMinutes)} available`}
      footer={
        <>
          {isComplete && refusal ? (
            <Callout tone="danger">{refusal}</Callout>
          ) : (
            <Text variant="label" align="center" aria-live="polite">
              {isComplete
                ? `${formatDuration(minutes)} off: ${formatLeaveDates(dates)}${payday ? `. Paid by ${formatDay(payday)}` : ''}`
                : dates.length > 0
                  ? 'Enter the hours'
                  : 'Tap the days to take off'}
            </Text>
          )}
          <ActionButton
            route={leaveRoutes.book}
            input={request}
            label={
              priced && !prepaid ? `Book leave for ${formatPence(priced.pence)}` : 'Book leave'
            }
            busyLabel="Booking…"
            disabled={!priced}
            haptic
            success={BOOKED}
            onError={(error) => {
              if (error.isTemporary) onUnanswered(dates);
            }}
            onSuccess={nav.back}
          />
        </>
      }
    >
      <TimeChoice choice={choice} options={options} />
      <Card gap="xs">
        <Calendar
          initialDate={dates[0]}
          onPressDay={choice.toggleDate}
          lookOf={(date) => ({
            selected: dates.includes(date),
            disabled: !choice.isFree(date) && !dates.includes(date),
            ...(options.workDates.includes(date) && { tone: 'open', note: 'Shift booked' }),
            ...(options.leaveDates.includes(date) && { tone: 'success', note: 'Leave booked' }),
          })}
        />
        <Text variant="caption">
          Holiday pay goes with days off. A dot marks a day that has a shift or leave.
        </Text>
      </Card>
      {prepaid ? (
        <Callout>
          This time was paid for with earlier wages, so no more is paid when it is taken.
        </Callout>
      ) : (
        isComplete &&
        !refusal && (
          <QueryView query={quote} loading="Working out the pay…">
            {(figures) => <QuoteCard quote={figures} />}
          </QueryView>
        )
      )}
    </Screen>
  );
}
