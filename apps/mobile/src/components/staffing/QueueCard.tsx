import type { QueueItem } from '@flexshift/contract/staffing';
import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import type { RiskLevel } from '@flexshift/rules/ladder';
import type { ReactNode } from 'react';
import { Badge, Button, Card, IconLine, Row, Text } from '@/components/ui';
import { useNav } from '@/navigation/useNav';
import type { Tone } from '@/theme';

const levels: Record<RiskLevel, { label: string; tone: Tone }> = {
  urgent: { label: 'Urgent', tone: 'danger' },
  high: { label: 'High risk', tone: 'warning' },
  medium: { label: 'Medium risk', tone: 'open' },
  low: { label: 'Low risk', tone: 'neutral' },
};

export function QueueCard({ item }: { item: QueueItem }): ReactNode {
  const nav = useNav();
  const level = levels[item.level];
  return (
    <Card
      testID="queue-item"
      stripe={level.tone}
      gap="sm"
      onPress={() => nav.openLink(`/requests/${item.id}`)}
      footer={
        item.level === 'urgent' && (
          <Button
            label="Find somebody"
            accessibilityLabel={`Find somebody for ${item.title}`}
            variant="tinted"
            small
            onPress={() => nav.go('FillShift', { id: item.firstGapId })}
          />
        )
      }
    >
      <Row wrap>
        <Badge {...level} />
        {item.escalated && <Badge label="Escalated" tone="danger" icon="alert-triangle" />}
        {item.hardToStaff && (
          <Badge
            label={item.withCoordinator ? 'Needs a coordinator' : 'Hard to staff'}
            icon="flag"
          />
        )}
      </Row>
      <Text variant="title">{item.title}</Text>
      <IconLine icon="users">{countOf(item.openPlaces, 'place')} unfilled</IconLine>
      <IconLine icon="clock">
        {formatDay(item.startsAt)}, {formatTimes(item.startsAt, item.endsAt)}
      </IconLine>
      <IconLine icon="map-pin">
        {item.companyName} · {item.locality}
      </IconLine>
    </Card>
  );
}
