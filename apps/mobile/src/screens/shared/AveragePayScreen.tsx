import { holidayRoutes } from '@flexshift/contract/holiday';
import { countOf, formatDate, formatHours, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Callout, Card, KeyValue, QueryView, Screen, Section, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function AveragePayScreen({ workerId }: { workerId?: string }): ReactNode {
  const query = useApiQuery(holidayRoutes.average, { workerId });
  return (
    <Screen title="Average hourly pay">
      <QueryView query={query} loading="Loading the weeks…">
        {({ hourlyPence, payPence, paidMinutes, referenceWeeks, weeks }) => (
          <>
            <Card stripe="primary">
              <Stack gap="none">
                <Text variant="display">{formatPence(hourlyPence)}</Text>
                {weeks.length > 0 && (
                  <Text variant="title">
                    {formatPence(payPence)} ÷ {formatHours(paidMinutes)}
                  </Text>
                )}
              </Stack>
              <Text>
                The law says that leave must pay at least the average of the last {referenceWeeks}{' '}
                paid weeks. Weeks without pay are skipped, going back two years at most. When the
                balance would pay less, it is topped up.
              </Text>
            </Card>
            {weeks.length === 0 ? (
              <Callout>
                There are no paid weeks to average yet, so this is the last rate of pay, and always
                above the minimum wage.
              </Callout>
            ) : (
              <Section
                title={`${countOf(weeks.length, 'week')} used`}
                hint="Pay for work, with top-ups and bonuses but not holiday pay."
              >
                <Card>
                  {weeks.map((week) => (
                    <KeyValue
                      key={week.weekStart}
                      label={`Week of ${formatDate(week.weekStart)}`}
                      value={`${formatHours(week.paidMinutes)} · ${formatPence(week.payPence)}`}
                    />
                  ))}
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
