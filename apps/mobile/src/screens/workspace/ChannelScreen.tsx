import { chatRoutes, type Message } from '@flexshift/contract/chat';
import { formatDay } from '@flexshift/rules/format';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { Composer } from '@/components/chat/Composer';
import { Button, EmptyState, QueryView, Row, ScreenFrame, ShowMore, Text } from '@/components/ui';
import { columnOf } from '@/components/ui/ScreenFrame';
import { ScreenContext } from '@/contexts/ScreenContext';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';
import { useChatSocket } from '@/hooks/useChat';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { callApi } from '@/services/api/client';
import { refreshChannels } from '@/services/chat/chat-cache';
import type { Unsent } from '@/services/chat/chat-socket';
import { useStore } from '@/services/store';
import { space } from '@/theme';

/** Only while somebody is looking: not under another screen, nor with the app in the background. */
function useMarkRead(id: string, position: number, hasUnread: boolean): void {
  const client = useQueryClient();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnTop = useStore(use(ScreenContext).isFocused);
  const isDue = [hasUnread, isInFront, isOnTop, useOnline()].every(Boolean);
  useEffect(() => {
    if (!isDue || position === 0) return;
    callApi(chatRoutes.markRead, { id, position }).then(
      () => refreshChannels(client),
      // It stays unread, and the next visit tries again.
      () => {},
    );
  }, [client, id, position, isDue]);
}

function Sent({ message, previous }: { message: Message; previous?: Message }): ReactNode {
  const isMine = message.senderId === useMe().id;
  const today = useToday();
  const date = ukDateOf(message.sentAt);
  const startsDay = !previous || ukDateOf(previous.sentAt) !== date;
  const isNamed = !isMine && (startsDay || previous.senderId !== message.senderId);
  return (
    <View>
      {startsDay && (
        <Text variant="overline" align="center" style={{ paddingTop: space.lg }}>
          {date === today ? 'Today' : formatDay(date)}
        </Text>
      )}
      <Bubble
        body={message.body}
        status={ukTimeOf(message.sentAt)}
        isMine={isMine}
        sender={isNamed ? message.senderName : undefined}
      />
    </View>
  );
}

function Sending({
  unsent: { channelId, body, clientId, problem },
}: {
  unsent: Unsent;
}): ReactNode {
  const socket = useChatSocket();
  return (
    <View>
      <Bubble body={body} status={problem ? `Not sent. ${problem}` : 'Sending…'} isMine />
      {!!problem && (
        <Row style={{ justifyContent: 'flex-end' }}>
          <Button label="Delete" variant="link" small onPress={() => socket.discard(clientId)} />
          <Button
            label="Try again"
            variant="link"
            small
            onPress={() => socket.send(channelId, body, clientId)}
          />
        </Row>
      )}
    </View>
  );
}

export default function ChannelScreen({ id }: { id: string }): ReactNode {
  const channel = useApiQuery(chatRoutes.channels).data?.items.find((one) => one.id === id);
  const thread = useApiList(chatRoutes.messages, { id });
  const messages = thread.data?.items ?? [];
  const unsent = useStore(useChatSocket().outbox).filter(
    ({ channelId, clientId }) =>
      channelId === id && !messages.some((message) => message.clientId === clientId),
  );
  useMarkRead(id, messages[0]?.position ?? 0, !!channel?.unread);
  // The list is upside down, so that it starts at the newest and stays there.
  const rows = [...[...unsent].reverse(), ...messages];

  return (
    <ScreenFrame title={channel?.name ?? 'Channel'} footer={<Composer channelId={id} />}>
      <QueryView query={thread} loading="Loading messages…">
        {() =>
          rows.length === 0 ? (
            <EmptyState icon="message-circle" title="No messages yet" hint="Write the first one." />
          ) : (
            <FlatList
              inverted
              tabIndex={0}
              data={rows}
              initialNumToRender={30}
              keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[columnOf(), { paddingVertical: space.md }]}
              ListFooterComponent={<ShowMore list={thread} />}
              renderItem={({ item, index }) =>
                'id' in item ? (
                  <Sent message={item} previous={messages[index - unsent.length + 1]} />
                ) : (
                  <Sending unsent={item} />
                )
              }
            />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
