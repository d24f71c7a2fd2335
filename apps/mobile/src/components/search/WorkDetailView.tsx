import { searchRoutes } from '@flexshift/contract/search';
import { formatDay, formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Button, Card, KeyValue, QueryView, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { BookButton, bookingVerbs } from './BookButton';
import { SiteFacts } from './SiteFacts';
import { CancellingNote, WorkPay } from './WorkPay';
import { WorkSummary } from './WorkSummary';

export function WorkDetailView({ id, kind }: { id: string; kind: 'flex' | 'hub' }): ReactNode {
  const query = useApiQuery(kind === 'hub' ? searchRoutes.trip : searchRoutes.shift, { id });
  const waiting = (
    <Button label={bookingVerbs({ kind }).label} needsNetwork disabled onPress={query.refetch} />
  );
  const isGone = query.error && !query.error.isTemporary;
  return (
    <Screen
      title={kind === 'hub' ? 'Hub trip' : 'Shift'}
      footer={!isGone && (query.data ? <BookButton work={query.data} /> : waiting)}
    >
      <QueryView query={query}>
        {(work) => (
          <>
            <Card stripe={work.isBooked ? 'success' : 'open'}>
              <WorkSummary work={work} isApproximate={work.isApproximate} />
            </Card>
            <Section title="Your pay">
              <Card>
                <WorkPay work={work} />
              </Card>
            </Section>
            {!work.isBooked && <CancellingNote work={work} />}
            <Section title="Before you go">
              <Card>
                <SiteFacts work={work} />
              </Card>
            </Section>
            {work.trip && (
              <Section title="Working days">
                <Card>
                  {work.shifts.map(({ startsAt, endsAt }) => (
                    <KeyValue
                      key={startsAt}
                      label={formatDay(startsAt)}
                      value={formatTimes(startsAt, endsAt)}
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
