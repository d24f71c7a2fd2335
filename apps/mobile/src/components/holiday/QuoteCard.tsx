import type { LeaveQuote } from '@flexshift/contract/holiday';
import { formatDay, formatDuration, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Card, KeyValue, Text } from '@/components/ui';

function methodOf({ minutes, sharePence, averagePence }: LeaveQuote['weeks'][number]): string {
  const time = formatDuration(minutes);
  if (averagePence === sharePence)
    return `${time} from the balance, which equals average hourly pay`;
  return averagePence > sharePence
    ? `${time} at average hourly pay, which beats ${formatPence(sharePence)} from the balance`
    : `${time} from the balance, which beats ${formatPence(averagePence)} at average hourly pay`;
}

export function QuoteCard({ quote }: { quote: LeaveQuote }): ReactNode {
  return (
    <Card stripe="success" testID="leave-quote">
      {quote.weeks.map((week) => (
        <KeyValue
          key={week.weekStart}
          label={`Paid on ${formatDay(week.payday)}`}
          hint={methodOf(week)}
          value={formatPence(week.pence)}
        />
      ))}
      {quote.weeks.length > 1 && (
        <KeyValue label="In all, before tax" value={formatPence(quote.pence)} />
      )}
      <KeyValue
        total
        label="Estimated take-home"
        hint={
          quote.takeHomePence > quote.pence ? 'With a tax refund' : 'What it adds, after deductions'
        }
        value={formatPence(quote.takeHomePence)}
        tone="success"
      />
      <Text variant="caption">
        Average hourly pay is {formatPence(quote.averageHourlyPence)}. The amount is final when that
        week is paid, and the leave can be withdrawn until its pay run is approved.
      </Text>
    </Card>
  );
}
