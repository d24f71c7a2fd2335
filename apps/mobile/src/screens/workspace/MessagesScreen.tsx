import { chatRoutes, type Channel } from '@flexshift/contract/chat';
import { formatAs } from '@flexshift/rules/format';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '@/components/form';
import { Badge, Card, IconTile, Row, Screen, QueryView, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

function ChannelCard({ channel: { id, name, latest, unread } }: { channel: Channel }): ReactNode {
  const nav = useNav();
  const me = useMe();
  const today = useToday();
  const sender = latest?.senderId === me.id ? 'You' : latest?.senderName;
  return (
    <Card onPress={() => nav.go('Channel', { id })}>
      <Row gap="md">
        <IconTile name="hash" size={44} />
        <Stack grow gap="xs">
          <Row>
            <Text grow variant="title" numberOfLines={1}>
              {name}
            </Text>
            {latest && (
              <Text variant="caption">
                {formatAs(latest.sentAt, ukDateOf(latest.sentAt) === today ? 'HH:mm' : 'd LLL')}
              </Text>
            )}
          </Row>
          <Row>
            <Text grow tone={unread > 0 ? 'heading' : 'secondary'} numberOfLines={1}>
              {latest ? `${sender}: ${latest.body}` : 'No messages yet'}
            </Text>
            {unread > 0 && <Badge tone="primary" label={`${unread} new`} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export default function MessagesScreen(): ReactNode {
  const nav = useNav();
  const isAdmin = useMe().role === 'wsAdmin';
  const channels = useApiQuery(chatRoutes.channels);
  return (
    <Screen title="Messages">
      <QueryView query={channels} loading="Loading your channels…">
        {({ items }) => (
          <Stack>
            {items.map((channel) => (
              <ChannelCard key={channel.id} channel={channel} />
            ))}
          </Stack>
        )}
      </QueryView>
      {isAdmin && (
        <FormButton
          button={{ label: 'New channel', icon: 'plus', variant: 'tinted' }}
          route={chatRoutes.addChannel}
          title="New channel"
          submitLabel="Add channel"
          onSuccess={({ id }) => nav.go('Channel', { id })}
        >
          {(form) => (
            <TextField
              form={form}
              name="name"
              label="Name"
              hint="Everyone who works here can read it."
            />
          )}
        </FormButton>
      )}
    </Screen>
  );
}
