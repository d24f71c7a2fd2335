import type { HolidaySummary } from '@flexshift/contract/holiday';
import { countOf, formatDuration, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Callout, Card, Divider, KeyValue, Stack, Text } from '@/components/ui';
import { formatAmounts } from './wording';

export function Balances({ summary }: { summary: HolidaySummary }): ReactNode {
  const { balance, toCome, worthPence, isLeaver } = summary;
  return (
    <>
      <Card stripe="success">
        <Stack accessible gap="none" testID="holiday-available">
          <Text variant="label" tone="secondary">
            Available
          </Text>
          <Text variant="display">{formatPence(balance.availablePence)}</Text>
          <Text variant="title">{formatDuration(balance.availableMinutes)} of leave</Text>
        </Stack>
        {worthPence > balance.availablePence && (
          <Text tone="success">
            Taken now, this leave would pay {formatPence(worthPence)}: it is topped up to average
            hourly pay.
          </Text>
        )}
        <Divider />
        <KeyValue
          label="Reserved"
          hint="For booked leave"
          value={formatAmounts({ pence: balance.reservedPence, minutes: balance.reservedMinutes })}
        />
        <KeyValue
          label="Earned, not yet available"
          hint="Waiting for its pay run"
          value={formatAmounts({ pence: balance.pendingPence, minutes: balance.pendingMinutes })}
        />
        <KeyValue
          label="Still to come"
          hint={
            toCome.shiftCount > 0
              ? `${countOf(toCome.shiftCount, 'shift')} booked or awaiting approval`
              : 'From shifts that are booked'
          }
          value={formatAmounts(toCome)}
        />
        {(balance.prepaidMinutes > 0 || balance.rolledUp) && (
          <KeyValue
            label="Time off already paid for"
            hint="From weeks with rolled-up pay"
            value={formatDuration(balance.prepaidMinutes)}
          />
        )}
      </Card>
      {isLeaver && balance.totalPence + balance.totalMinutes > 0 && (
        <Callout title="Being paid out">
          The whole balance goes in the next pay run, the last week included.
        </Callout>
      )}
    </>
  );
}
