import type { RotaShift } from '@flexshift/contract/rota';
import { formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Badge, Card, IconLine, Row, Text } from '@/components/ui';
import { lookOf, NOBODY } from './shift-look';

export function RotaShiftCard({
  shift,
  onPress,
}: {
  shift: RotaShift;
  onPress: () => void;
}): ReactNode {
  const look = lookOf(shift);
  return (
    <Card stripe={look.tone} gap="xs" onPress={onPress}>
      <Row folds>
        <Text grow variant="title">
          {shift.employeeName ?? NOBODY}
        </Text>
        <Badge {...look} />
      </Row>
      <IconLine icon="clock">{formatTimes(shift.startsAt, shift.endsAt)}</IconLine>
      <IconLine icon="map-pin">
        {shift.roleName} at {shift.siteName}
      </IconLine>
      {!!shift.problem && (
        <IconLine icon="alert-circle" tone={look.tone}>
          {shift.problem}
        </IconLine>
      )}
    </Card>
  );
}
