import type { InputOf } from '@flexshift/contract/core/route';
import { MAX_TRIPS_AT_ONCE, tripRoutes } from '@flexshift/contract/trips';
import { countOf, formatDay } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckRow, Field, FormScreen } from '@/components/form';
import { TravelFields, TripLengthField } from '@/components/staffing/TripFields';
import { Callout, Card, QueryView } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

type Runs = InputOf<typeof tripRoutes.convert>['runs'];

export default function ConvertGapsScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const form = useApiForm(tripRoutes.convert, {
    defaults: { id, days: 4, runs: [] },
    success: ({ tripIds }) => `${countOf(tripIds.length, 'Hub trip')} created`,
    onSuccess: nav.back,
  });
  const { control, setValue } = form;
  const [days, chosen] = useWatch({ control, name: ['days', 'runs'] });
  const query = useApiQuery(tripRoutes.runs, { id, days });
  useEffect(() => setValue('runs', []), [days, setValue]);

  function toggle({ startDate, places }: Runs[number], isOn: boolean): Runs {
    const others = chosen.filter((run) => run.startDate !== startDate);
    return isOn
      ? [...others, { startDate, places }].sort((a, b) => a.startDate.localeCompare(b.startDate))
      : others;
  }

  return (
    <FormScreen
      title="Gaps into Hub trips"
      form={form}
      submitLabel={chosen.length > 1 ? `Create ${chosen.length} trips` : 'Create trip'}
      busyLabel="Creating…"
    >
      <TripLengthField form={form} />
      <QueryView query={query} loading="Finding runs of gaps…">
        {({ items }) =>
          items.length === 0 ? (
            <Callout tone="warning">
              No {days} days in a row have an unfilled 12-hour shift. Try a shorter trip.
            </Callout>
          ) : (
            <Field
              form={form}
              name="runs"
              label="Trips"
              hint="Their places leave the request, so none is sold twice"
            >
              {({ onChange }) => (
                <Card gap="xs">
                  {items.slice(0, MAX_TRIPS_AT_ONCE).map((run) => (
                    <CheckRow
                      key={run.startDate}
                      label={`${formatDay(run.startDate)} to ${formatDay(addDays(run.startDate, days - 1))}`}
                      hint={`${countOf(run.places, 'place')}, from ${run.startTime} each day`}
                      value={chosen.some(({ startDate }) => startDate === run.startDate)}
                      onChange={(isOn) => onChange(toggle(run, isOn))}
                    />
                  ))}
                </Card>
              )}
            </Field>
          )
        }
      </QueryView>
      <TravelFields form={form} />
    </FormScreen>
  );
}
