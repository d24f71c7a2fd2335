import type { RotaShift } from '@flexshift/contract/rota';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { formatAs, formatDay, formatHours } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { Card, Divider, Row, Stack, Text, Touchable } from '@/components/ui';
import { radius, space, useTheme } from '@/theme';
import { lookOf, NOBODY } from './shift-look';

function Cell({ shift, onPress }: { shift: RotaShift; onPress: () => void }): ReactNode {
  const { label, tone } = lookOf(shift);
  const times = `${ukTimeOf(shift.startsAt)}–${ukTimeOf(shift.endsAt)}`;
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable
      aria-label={`${shift.employeeName ?? NOBODY}, ${formatDay(shift.startsAt)}, ${times}, ${label}`}
      onPress={onPress}
      style={{ backgroundColor, padding: space.sm, borderRadius: radius.small }}
    >
      <Text variant="caption" weight="semibold" tone={tone}>
        {times}
      </Text>
      <Text variant="caption" tone="body" numberOfLines={1}>
        {shift.siteName}
      </Text>
      <Text variant="caption" tone={tone}>
        {shift.problem ?? label}
      </Text>
    </Touchable>
  );
}

interface RotaGridProps {
  dates: PlainDate[];
  shifts: RotaShift[];
  onOpen: (shift: RotaShift) => void;
}

/** People down the side and days across, for a wide screen. */
export function RotaGrid({ dates, shifts, onOpen }: RotaGridProps): ReactNode {
  const rows = [...groupBy(shifts, (shift) => shift.employeeId).values()].sort(([a], [b]) =>
    (a.employeeName ?? '').localeCompare(b.employeeName ?? ''),
  );
  return (
    <Card>
      <Row equal folds={false}>
        <Text variant="overline">Employee</Text>
        {dates.map((date) => (
          <Text key={date} variant="overline">
            {formatAs(date, 'ccc d')}
          </Text>
        ))}
      </Row>
      {rows.map((own) => (
        <Stack key={own[0].employeeId}>
          <Divider />
          <Row equal folds={false}>
            <Stack gap="none">
              <Text variant="label">{own[0].employeeName ?? NOBODY}</Text>
              <Text variant="caption">{formatHours(sumOf(own, scheduledMinutes))}</Text>
            </Stack>
            {dates.map((date) => (
              <Stack key={date} gap="xs">
                {own
                  .filter((shift) => ukDateOf(shift.startsAt) === date)
                  .map((shift) => (
                    <Cell key={shift.id} shift={shift} onPress={() => onOpen(shift)} />
                  ))}
              </Stack>
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
