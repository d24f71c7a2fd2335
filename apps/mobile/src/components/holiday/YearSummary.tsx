import { holidayRoutes } from '@flexshift/contract/holiday';
import { useState, type ReactNode } from 'react';
import { ActionButton, QueryView, Row } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { RollForward } from './RollForward';

export function YearSummary({ workerId }: { workerId?: string }): ReactNode {
  const [year, setYear] = useState<number>();
  const query = useApiQuery(holidayRoutes.year, { workerId, year }, { keepPrevious: true });
  return (
    <QueryView query={query} loading="Loading the year…">
      {(report) => (
        <RollForward
          report={report}
          onYear={setYear}
          chart={{ title: 'Built up each month', value: 'accruedPence' }}
        >
          <Row equal>
            {(['pdf', 'csv'] as const).map((format) => (
              <ActionButton
                key={format}
                route={holidayRoutes.statement}
                input={{ workerId, year: report.leaveYear.year, format }}
                label={format === 'pdf' ? 'Statement' : 'As CSV'}
                accessibilityLabel={format === 'pdf' ? 'Statement as PDF' : 'Statement as CSV'}
                icon="download"
                variant="tinted"
                small
              />
            ))}
          </Row>
        </RollForward>
      )}
    </QueryView>
  );
}
