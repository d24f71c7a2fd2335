import { payrollRoutes, type Run, type RunTotals } from '@flexshift/contract/payroll';
import { countOf, formatDay, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useNow';
import { ActionButton, Button, Row } from '../ui';

function outcomeOf({ state }: Run): string {
  if (state === 'approving') return 'Checking every line once more…';
  return state === 'approved' ? 'Run approved' : 'The figures changed. Check them, then approve.';
}

/** The next step of a run that has not been paid. */
export function RunActions({ run, totals }: { run: Run; totals: RunTotals }): ReactNode {
  const today = useToday();
  const { id, revision, weekStart, payday } = run;
  if (run.state === 'approving') return <Button busy label="Approving…" onPress={() => {}} />;
  if (run.state === 'approved') {
    return (
      <ActionButton
        variant="success"
        route={payrollRoutes.markPaid}
        input={{ id }}
        disabled={today < payday}
        label={today < payday ? `Mark as paid on ${formatDay(payday)}` : 'Mark as paid'}
        success="Marked as paid"
        confirm={{
          title: 'Has the money been sent?',
          message: `Everyone in the bank file, which comes to ${formatPence(totals.netPence - run.heldPence)}, will be told that they have been paid.`,
        }}
      />
    );
  }
  return (
    <Row equal>
      <ActionButton
        variant="secondary"
        route={payrollRoutes.draft}
        input={{ weekStart }}
        label="Refresh"
        busyLabel="Refreshing…"
      />
      {totals.lineCount > 0 && (
        <ActionButton
          route={payrollRoutes.approve}
          input={{ id, revision }}
          disabled={!run.hasTaxTable}
          label="Approve"
          busyLabel="Approving…"
          success={outcomeOf}
          confirm={{
            title: 'Approve this run?',
            message: `${countOf(totals.lineCount, 'payslip')} will go out, for ${formatPence(totals.netPence)} net. The run cannot be changed afterwards: any correction goes in the next one.`,
            label: 'Approve run',
          }}
        />
      )}
    </Row>
  );
}
