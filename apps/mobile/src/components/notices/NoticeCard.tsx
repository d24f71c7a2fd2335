import type { InboxNotice, NoticeKind } from '@flexshift/contract/notices';
import { formatDayTime } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useOpenNotice } from '@/hooks/usePush';
import type { Tone } from '@/theme';
import { Badge, Card, IconTile, Row, Stack, Text, type IconName } from '../ui';

const looks: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  shift: { name: 'calendar', tone: 'primary' },
  urgent: { name: 'zap', tone: 'danger' },
  offer: { name: 'mail', tone: 'open' },
  timesheet: { name: 'clock', tone: 'warning' },
  pay: { name: 'credit-card', tone: 'success' },
  holiday: { name: 'sun', tone: 'success' },
  invoice: { name: 'file-text', tone: 'primary' },
  account: { name: 'user', tone: 'neutral' },
  search: { name: 'search', tone: 'open' },
};

export function NoticeCard({ notice }: { notice: InboxNotice }): ReactNode {
  const open = useOpenNotice();
  const { kind, title, body, link, createdAt, isRead } = notice;
  return (
    <Card
      stripe={isRead ? undefined : 'primary'}
      onPress={link || !isRead ? () => open(notice) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconTile {...looks[kind]} />
        <Stack grow gap="xs">
          <Text variant="label" weight="semibold">
            {title}
          </Text>
          <Text>{body}</Text>
          <Row spread>
            <Text variant="caption">{formatDayTime(createdAt)}</Text>
            {!isRead && <Badge label="New" tone="primary" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
