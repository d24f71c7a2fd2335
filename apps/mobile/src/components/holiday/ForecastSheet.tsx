import { holidayRoutes } from '@flexshift/contract/holiday';
import { formatHours } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import { useState, type ReactNode } from 'react';
import { CalendarInput, Labelled } from '@/components/form';
import { Chips, KeyValue, QueryView, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { formatAmounts } from './wording';

const WEEKS_AHEAD = [4, 13, 26];

export function ForecastSheet({
  workerId,
  onClose,
}: {
  workerId?: string;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const lastDate = addDays(today, 365);
  const [date, setDate] = useState(addDays(today, 4 * 7));
  const isValid = date >= today && date <= lastDate;
  const query = useApiQuery(
    holidayRoutes.forecast,
    { workerId, date },
    { enabled: isValid, keepPrevious: true },
  );
  return (
    <Sheet title="Forecast" onClose={onClose}>
      <Labelled
        label="Available on"
        error={isValid ? undefined : 'Choose a date in the next 12 months'}
      >
        <CalendarInput
          mode="date"
          label="Available on"
          value={date}
          min={today}
          max={lastDate}
          invalid={!isValid}
          onChange={setDate}
        />
      </Labelled>
      <Chips
        label="How far ahead"
        options={WEEKS_AHEAD.map((weeks) => ({
          value: addDays(today, weeks * 7),
          label: `${weeks} weeks`,
        }))}
        value={date}
        onChange={setDate}
      />
      {isValid && (
        <QueryView query={query} loading="Working it out…">
          {({ booked, usual, usualWeekMinutes }) => (
            <>
              <KeyValue label="From work done and booked" value={formatAmounts(booked)} />
              {usualWeekMinutes > 0 && (
                <KeyValue
                  label="At the recent pace"
                  hint={`About ${formatHours(usualWeekMinutes)} of work a week`}
                  value={formatAmounts(usual)}
                />
              )}
              <Text variant="caption">
                These are estimates before tax. Booked leave has been taken off.
              </Text>
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
