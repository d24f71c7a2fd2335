import { holidayRoutes } from '@flexshift/contract/holiday';
import type { ReactNode } from 'react';
import { Absences } from '@/components/holiday/Absences';
import { Balances } from '@/components/holiday/Balances';
import { HolidayMenu } from '@/components/holiday/HolidayMenu';
import { LeaveRequests } from '@/components/holiday/LeaveRequests';
import { YearSummary } from '@/components/holiday/YearSummary';
import { Button, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

export default function HolidayScreen(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(holidayRoutes.summary, {});
  return (
    <Screen
      title="Holiday"
      footer={
        query.data?.isActive && (
          <Button
            label="Request holiday pay"
            icon="sun"
            needsNetwork
            onPress={() => nav.go('RequestLeave')}
          />
        )
      }
    >
      <QueryView query={query} loading="Loading your holiday…">
        {(summary) => (
          <>
            <Balances summary={summary} />
            <HolidayMenu summary={summary} />
            <LeaveRequests />
            <YearSummary />
            <Absences absences={summary.absences} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
