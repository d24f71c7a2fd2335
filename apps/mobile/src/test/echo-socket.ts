import type { ClientFrame, Message, ServerFrame } from '@flexshift/contract/chat';

/** Stands in for `WebSocket` and the chat server. Each message sent is kept, and echoed once. */
export function installEchoSocket(senderId = 'somebody') {
  const server = {
    /** Oldest first. */
    messages: [] as Message[],
    sockets: [] as EchoSocket[],
    /** Keeps messages, but loses their echoes. */
    isSilent: false,
    keep(fields: Partial<Message> & { channelId: string; body: string }) {
      const position = server.messages.length + 1;
      const message = {
        id: `message-${position}`,
        position,
        senderId,
        senderName: 'Sam Example',
        clientId: null,
        sentAt: '2027-01-13T10:00:00.000Z',
        ...fields,
      };
      server.messages.push(message);
      return message;
    },
  };

  class EchoSocket {
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    sent: ClientFrame[] = [];

    constructor(readonly url: string) {
      server.sockets.push(this);
      queueMicrotask(() => this.onopen?.());
    }

    send(text: string) {
      const frame: ClientFrame = JSON.parse(text);
      this.sent.push(frame);
      if (frame.type === 'auth') return this.deliver({ type: 'ready' });
      if (frame.type === 'ping') return this.deliver({ type: 'pong' });
      const { type, ...fields } = frame;
      const first = server.messages.find(({ clientId }) => clientId === fields.clientId);
      const message = first ?? server.keep(fields);
      if (!server.isSilent) this.deliver({ type: 'message.new', ...message });
    }

    deliver(frame: ServerFrame) {
      queueMicrotask(() => this.onmessage?.({ data: JSON.stringify(frame) }));
    }

    close(code = 1000) {
      this.onclose?.({ code });
    }
  }

  Object.assign(globalThis, { WebSocket: EchoSocket });
  return server;
}
