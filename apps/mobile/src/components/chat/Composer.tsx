import { characterCount, MAX_MESSAGE_CHARACTERS } from '@flexshift/contract/chat';
import { countOf } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { Input } from '@/components/form';
import { IconButton, Text } from '@/components/ui';
import { useChatSocket } from '@/hooks/useChat';
import { useOnline } from '@/hooks/useOnline';
import { OFFLINE_MESSAGE } from '@/services/api/errors';
import { useStore } from '@/services/store';

export function Composer({ channelId }: { channelId: string }): ReactNode {
  const socket = useChatSocket();
  const isLive = useStore(socket.isLive);
  const isOnline = useOnline();
  const [text, setText] = useState('');
  const body = text.trim();
  const excess = characterCount(body) - MAX_MESSAGE_CHARACTERS;
  const canSend = isLive && body !== '' && excess <= 0;

  function send(): void {
    if (!canSend) return;
    socket.send(channelId, body);
    setText('');
  }

  return (
    <>
      {!isLive && (
        <Text variant="caption" role="status">
          {isOnline ? 'Connecting…' : `${OFFLINE_MESSAGE}. You can send once you reconnect.`}
        </Text>
      )}
      {excess > 0 && (
        <Text variant="caption" tone="danger" role="alert">
          {countOf(excess, 'character')} too long
        </Text>
      )}
      <Input
        label="Message"
        placeholder="Write a message"
        value={text}
        onChangeText={setText}
        invalid={excess > 0}
        returnKeyType="send"
        blurOnSubmit={false}
        onSubmitEditing={send}
        end={
          <IconButton icon="send" label="Send" tone="primary" disabled={!canSend} onPress={send} />
        }
      />
    </>
  );
}
