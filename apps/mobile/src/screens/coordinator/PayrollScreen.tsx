import { payrollRoutes, payrollSettingRoutes, type RunSummary } from '@flexshift/contract/payroll';
import { countOf, formatCount, formatDate, formatPence } from '@flexshift/rules/format';
import { useEffect, useState, type ReactNode } from 'react';
import { SumCard } from '@/components/earnings/SumCard';
import { formatPayday, formatPayWeek } from '@/components/earnings/wording';
import { RunProgress } from '@/components/payroll/RunProgress';
import { SettingsSheet } from '@/components/payroll/SettingsSheet';
import { TaxYearWarning } from '@/components/payroll/TaxYearWarning';
import { isAtWork, POLL_MS, runBadge } from '@/components/payroll/wording';
import { ActionButton, Badge, IconButton, ListScreen, Menu, MenuRow } from '@/components/ui';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

export default function PayrollScreen(): ReactNode {
  const nav = useNav();
  const [isPolling, setPolling] = useState(false);
  const [isInSettings, setInSettings] = useState(false);
  const list = useApiList(payrollRoutes.list, {}, { refetchInterval: isPolling && POLL_MS });
  const settings = useApiQuery(payrollSettingRoutes.get).data;
  const { items, weekToDraft, unsentPayments = 0 } = list.data ?? {};
  useEffect(() => setPolling(isAtWork(items?.[0])), [items]);

  return (
    <ListScreen
      title="Payroll"
      action={
        <IconButton
          icon="settings"
          label="Payroll settings"
          disabled={!settings}
          onPress={() => setInSettings(true)}
        />
      }
      list={list}
      loading="Loading pay runs…"
      empty={{
        icon: 'credit-card',
        title: 'No pay runs yet',
        hint: "Each week's run drafts itself on Monday at 12:00.",
      }}
      groupOf={() => 'Pay runs'}
      header={
        <>
          <TaxYearWarning />
          {!!weekToDraft && (
            <ActionButton
              route={payrollRoutes.draft}
              input={{ weekStart: weekToDraft }}
              label={`Draft the week of ${formatDate(weekToDraft)}`}
              busyLabel="Drafting…"
              confirm={{
                title: 'Draft this run now?',
                message: 'Timesheets that nobody has answered will be approved as clocked.',
                label: 'Draft run',
              }}
              onSuccess={({ id }) => nav.go('PayrollRun', { id })}
            />
          )}
          <Menu>
            <MenuRow
              icon="users"
              title="People"
              description="Adjustments and tax codes"
              onPress={() => nav.go('PayrollPeople')}
            />
            {unsentPayments > 0 && (
              <MenuRow
                icon="alert-circle"
                tone="warning"
                title="Unsent payments"
                description="Bounced, or held for bank details"
                end={<Badge tone="warning" label={formatCount(unsentPayments)} />}
                onPress={() => nav.go('UnsentPayments')}
              />
            )}
          </Menu>
        </>
      }
      renderItem={(run) => <RunCard run={run} />}
    >
      {isInSettings && settings && (
        <SettingsSheet settings={settings} onClose={() => setInSettings(false)} />
      )}
    </ListScreen>
  );
}

function RunCard({ run }: { run: RunSummary }): ReactNode {
  const nav = useNav();
  const { totals } = run;
  const size = totals
    ? [`${countOf(totals.lineCount, 'person', 'people')} · ${formatPence(totals.grossPence)} gross`]
    : [];
  return (
    <SumCard
      title={formatPayWeek(run.weekStart)}
      sum={totals ? formatPence(totals.netPence) : undefined}
      details={[...size, formatPayday(run)]}
      badge={runBadge(run)}
      onPress={() => nav.go('PayrollRun', { id: run.id })}
    >
      {!totals && <RunProgress run={run} />}
    </SumCard>
  );
}
