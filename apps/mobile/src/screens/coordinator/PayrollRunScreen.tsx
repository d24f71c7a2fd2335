import { payrollRoutes, type Run, type RunTotals } from '@flexshift/contract/payroll';
import type { Concern } from '@flexshift/rules/payroll/concerns';
import { useEffect, useState, type ReactNode } from 'react';
import { formatPayWeek } from '@/components/earnings/wording';
import { RunActions } from '@/components/payroll/RunActions';
import { RunOverview } from '@/components/payroll/RunOverview';
import { RunPeople } from '@/components/payroll/RunPeople';
import { RunProgress } from '@/components/payroll/RunProgress';
import { isAtWork, POLL_MS } from '@/components/payroll/wording';
import { Card, QueryView, Screen, Segments, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

const views = [
  { value: 'overview', label: 'Overview' },
  { value: 'people', label: 'People' },
] as const;

export default function PayrollRunScreen({ id }: { id: string }): ReactNode {
  const [isPolling, setPolling] = useState(false);
  const query = useApiQuery(payrollRoutes.get, { id }, { refetchInterval: isPolling && POLL_MS });
  const run = query.data;
  useEffect(() => setPolling(isAtWork(run)), [run]);

  if (run?.totals) return <DraftedRun run={run} totals={run.totals} />;
  return (
    <Screen title="Pay run" subtitle={run && formatPayWeek(run.weekStart)}>
      <QueryView query={query} loading="Opening the run…">
        {(drafting) => (
          <Card stripe="open">
            <Text variant="title">Drafting this run</Text>
            <RunProgress run={drafting} />
            <Text variant="caption">It carries on if you leave this screen.</Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

function DraftedRun({ run, totals }: { run: Run; totals: RunTotals }): ReactNode {
  const [view, setView] = useState<(typeof views)[number]['value']>('overview');
  const [concern, setConcern] = useState<Concern>();
  const frame = {
    title: 'Pay run',
    subtitle: formatPayWeek(run.weekStart),
    toolbar: <Segments label="View" options={views} value={view} onChange={setView} />,
    footer: run.state !== 'paid' && <RunActions run={run} totals={totals} />,
  };

  if (view === 'overview') {
    const showPeopleWith = (chosen: Concern): void => {
      setConcern(chosen);
      setView('people');
    };
    return (
      <Screen {...frame}>
        <RunOverview run={run} totals={totals} onConcern={showPeopleWith} />
      </Screen>
    );
  }
  return <RunPeople {...frame} run={run} concern={concern} onConcern={setConcern} />;
}
