import type { ReplyOf } from '@flexshift/contract/core/route';
import type { holidayRoutes } from '@flexshift/contract/holiday';
import { formatAs, formatDuration, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { BarChart, Card, Chips, KeyValue, Section, Text } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { formatAmounts, formatSpan } from './wording';

type Report = ReplyOf<typeof holidayRoutes.year>;

interface RollForwardProps {
  report: Report;
  onYear: (year: number) => void;
  chart: { title: string; value: 'accruedPence' | 'closingPence' };
  children: ReactNode;
}

/** A leave year: its chart, and the sum from what was carried over to the balance. */
export function RollForward({ report, onYear, chart, children }: RollForwardProps): ReactNode {
  const today = useToday();
  const { leaveYear, years, adjusted, topUpPence } = report;
  const bars = report.months.map((month) => ({
    label: formatAs(month.month, 'LLL'),
    value: month.month <= today ? month[chart.value] : 0,
  }));
  return (
    <Section
      title={`Leave year ${leaveYear.name}`}
      hint={`${formatSpan(leaveYear.from, leaveYear.to)}. Nothing lapses.`}
    >
      {years.length > 1 && (
        <Chips
          scroll
          label="Leave year"
          options={years.map(({ year, name }) => ({ value: year, label: name }))}
          value={leaveYear.year}
          onChange={onYear}
        />
      )}
      <Card>
        {bars.some((bar) => bar.value > 0) && (
          <>
            <Text variant="label">{chart.title}</Text>
            <BarChart label={chart.title} bars={bars} format={formatPence} />
          </>
        )}
        <KeyValue label="Carried over" value={formatAmounts(report.opening)} />
        <KeyValue label="Built up" value={formatAmounts(report.accrued)} />
        {(adjusted.pence !== 0 || adjusted.minutes !== 0) && (
          <KeyValue label="Brought in or corrected" value={formatAmounts(adjusted)} />
        )}
        <KeyValue
          label="Less paid"
          hint={topUpPence > 0 ? `Top-ups added ${formatPence(topUpPence)} more` : undefined}
          value={formatAmounts(report.paid)}
        />
        <KeyValue
          total
          label="Balance"
          hint={`${formatDuration(report.closing.minutes)} of leave`}
          value={formatPence(report.closing.pence)}
        />
        {children}
      </Card>
    </Section>
  );
}
