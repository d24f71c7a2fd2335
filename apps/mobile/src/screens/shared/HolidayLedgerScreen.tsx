import { holidayRoutes, type HolidayEntry } from '@flexshift/contract/holiday';
import { formatAs, formatDay, formatDuration, formatPence } from '@flexshift/rules/format';
import { entryNames } from '@flexshift/rules/holiday/books';
import type { ReactNode } from 'react';
import { Card, ListScreen, Row, Stack, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

function signed(amount: number, format: (amount: number) => string): string {
  return `${amount > 0 ? '+' : ''}${format(amount)}`;
}

function aboutOf({ shift, weekStart, postedOn }: HolidayEntry): string {
  if (shift) return `${formatDay(shift.workDate)}, ${shift.siteName}`;
  return weekStart ? `Week of ${formatDay(weekStart)}` : formatDay(postedOn);
}

function EntryCard({ entry }: { entry: HolidayEntry }): ReactNode {
  const nav = useNav();
  const { pence, minutes, prepaidMinutes, shift, sourceId } = entry;
  const isGain = pence + minutes + prepaidMinutes > 0;
  return (
    <Card
      stripe={isGain ? 'success' : 'primary'}
      gap="sm"
      onPress={shift ? () => nav.openLink(`/timesheets/${sourceId}`) : undefined}
    >
      <Row align="flex-start" gap="md">
        <Stack grow gap="none">
          <Text variant="title">{entryNames[entry.kind]}</Text>
          <Text tone="secondary">{aboutOf(entry)}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          {pence !== 0 && (
            <Text variant="title" tone={pence > 0 ? 'success' : undefined}>
              {signed(pence, formatPence)}
            </Text>
          )}
          {minutes !== 0 && <Text variant="label">{signed(minutes, formatDuration)}</Text>}
          {prepaidMinutes !== 0 && (
            <Text variant="label">{signed(prepaidMinutes, formatDuration)} prepaid</Text>
          )}
        </Stack>
      </Row>
      <Stack gap="none">
        {entry.working.split('\n').map((line, index) => (
          <Text key={index} variant={index === 0 ? 'body' : 'caption'}>
            {line}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

export default function HolidayLedgerScreen({ workerId }: { workerId?: string }): ReactNode {
  return (
    <ListScreen
      title="Holiday ledger"
      list={useApiList(holidayRoutes.entries, { workerId })}
      keyOf={(entry) => String(entry.id)}
      groupOf={(entry) => formatAs(entry.postedOn, 'LLLL yyyy')}
      renderItem={(entry) => <EntryCard entry={entry} />}
      loading="Loading the ledger…"
      empty={{
        icon: 'list',
        title: 'No entries yet',
        hint: 'Each approved timesheet adds 12.07% of its pay, and time off to go with it.',
      }}
    />
  );
}
