import { authRoutes } from '@flexshift/contract/auth';
import {
  closeCodes,
  type ClientFrame,
  type Message,
  type ServerFrame,
} from '@flexshift/contract/chat';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../api/client';
import { apiUrl } from '../api/http';
import type { Session } from '../session';
import { createStore } from '../store';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

/** A message that the server has not confirmed. */
export interface Unsent {
  clientId: string;
  channelId: string;
  body: string;
  /** Why the server refused it. */
  problem?: string;
}

export interface ChatListener {
  /** Anything may have been missed before this. */
  onConnected(): void;
  onMessage(message: Message): Promise<void>;
}

/** Keeps one socket open, and sends again whatever a dropped one did not confirm. */
export class ChatSocket {
  readonly isLive = createStore(false);
  readonly outbox = createStore<Unsent[]>([]);
  private socket: WebSocket | undefined;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private deadline: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: Session,
    private readonly workspaceId: string,
    private readonly listener: ChatListener,
  ) {}

  /** Gives the function that closes it. */
  open(): () => void {
    const ping = (): void => this.write({ type: 'ping' });
    const pinging = setInterval(ping, PING_EVERY_MS);
    const stops = [
      onlineManager.subscribe((isOnline) => (isOnline ? this.connect() : this.drop())),
      focusManager.subscribe((isFocused) => isFocused && (this.socket ? ping() : this.connect())),
    ];
    this.connect();
    return () => {
      clearInterval(pinging);
      stops.forEach((stop) => stop());
      this.drop();
    };
  }

  /** Pass the `clientId` of a refused message to try it again. */
  send(channelId: string, body: string, clientId: string = randomUUID()): void {
    this.discard(clientId);
    this.outbox.set([...this.outbox.get(), { clientId, channelId, body }]);
    this.write({ type: 'message.send', clientId, channelId, body });
  }

  discard(clientId: string | null): void {
    const rest = this.outbox.get().filter((unsent) => unsent.clientId !== clientId);
    if (rest.length < this.outbox.get().length) this.outbox.set(rest);
  }

  private connect(): void {
    if (this.socket || !onlineManager.isOnline()) return;
    clearTimeout(this.retry);
    const socket = new WebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/ws?workspace=${this.workspaceId}`,
    );
    this.socket = socket;
    this.expectAnswer();
    socket.onopen = () => {
      const frame: ClientFrame = { type: 'auth', token: this.session.tokens.accessToken };
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      // Any call refreshes an expired token, or signs out somebody who has been removed.
      if (code === closeCodes.unauthenticated) callApi(authRoutes.me, {}).catch(() => {});
      this.reconnectLater();
    };
  }

  private receive(frame: ServerFrame): void {
    this.stopWaiting();
    if (frame.type === 'ready') {
      this.failures = 0;
      this.isLive.set(true);
      this.listener.onConnected();
      for (const { problem, ...unsent } of this.outbox.get())
        if (!problem) this.write({ type: 'message.send', ...unsent });
    } else if (frame.type === 'message.new') {
      const { type, ...message } = frame;
      void this.listener.onMessage(message).then(() => this.discard(message.clientId));
    } else if (frame.type === 'error') {
      const marked = (unsent: Unsent): Unsent =>
        unsent.clientId === frame.clientId ? { ...unsent, problem: frame.message } : unsent;
      this.outbox.set(this.outbox.get().map(marked));
    }
  }

  private write(frame: ClientFrame): void {
    if (!this.isLive.get()) return;
    this.expectAnswer();
    this.socket?.send(JSON.stringify(frame));
  }

  /** A connection can die without closing, as when a phone changes network. */
  private expectAnswer(): void {
    this.deadline ??= setTimeout(() => this.reconnectLater(), ANSWER_WITHIN_MS);
  }

  private stopWaiting(): void {
    clearTimeout(this.deadline);
    this.deadline = undefined;
  }

  /** The wait doubles, and is spread at random so that a restart is not met by everyone at once. */
  private reconnectLater(): void {
    this.drop();
    const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.retry = setTimeout(() => this.connect(), wait * (0.5 + Math.random() / 2));
  }

  private drop(): void {
    clearTimeout(this.retry);
    this.stopWaiting();
    if (this.socket) Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
    this.socket?.close();
    this.socket = undefined;
    this.isLive.set(false);
  }
}
