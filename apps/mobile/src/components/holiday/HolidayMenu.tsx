import type { HolidaySummary } from '@flexshift/contract/holiday';
import { formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { Menu, MenuRow } from '@/components/ui';
import { useNav } from '@/navigation/useNav';
import { ForecastSheet } from './ForecastSheet';
import { MethodSheet } from './MethodSheet';

/** A manager gives `workerId`, and cannot change the worker's choice of method. */
export function HolidayMenu({
  summary,
  workerId,
}: {
  summary: HolidaySummary;
  workerId?: string;
}): ReactNode {
  const nav = useNav();
  const [sheet, setSheet] = useState<'forecast' | 'method' | null>(null);
  const close = (): void => setSheet(null);
  const { rolledUp } = summary.balance;
  const whose = workerId ? { workerId } : {};
  return (
    <>
      <Menu>
        <MenuRow
          icon="list"
          title="Ledger"
          description="All holiday earned and taken"
          onPress={() => nav.go('HolidayLedger', whose)}
        />
        <MenuRow
          icon="trending-up"
          title="Forecast"
          description="The balance on a later date"
          onPress={() => setSheet('forecast')}
        />
        <MenuRow
          icon="shield"
          title="Average hourly pay"
          description={`Leave pays at least ${formatPence(summary.averageHourlyPence)} an hour`}
          onPress={() => nav.go('AveragePay', whose)}
        />
        {summary.canRollUp && (
          <MenuRow
            icon="repeat"
            title="How it is paid"
            description={rolledUp ? 'Rolled up with wages' : 'Built up, and paid with leave'}
            onPress={workerId ? undefined : () => setSheet('method')}
          />
        )}
      </Menu>
      {sheet === 'forecast' && <ForecastSheet workerId={workerId} onClose={close} />}
      {sheet === 'method' && <MethodSheet rolledUp={rolledUp} onClose={close} />}
    </>
  );
}
