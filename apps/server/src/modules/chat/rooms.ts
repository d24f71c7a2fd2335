import { closeCodes, type ServerFrame } from '@flexshift/contract/chat';
import type { WebSocket } from '@fastify/websocket';
import { sql } from 'kysely';
import { systemContext, type Actor, type Context, type Services } from '#platform/context';
import { asWorkspace } from '#platform/database/isolation';
import { tooManyRequests } from '#platform/refusal';
import { findMessages } from './read-messages';

const MAX_SOCKETS = 5000;
const MAX_UNSENT_BYTES = 1024 * 1024;

interface Room {
  tenantId: string;
  sockets: Map<WebSocket, Actor>;
  /** Jobs run in the order of their commits, so nothing sent after a removal reaches that person. */
  queue: Promise<void>;
}

/** A reader who falls far behind is dropped, and catches up over REST. */
export function sendFrame(sockets: Iterable<WebSocket>, frame: ServerFrame): void {
  const bytes = Buffer.from(JSON.stringify(frame));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }
}

export async function liveSessions(ctx: Context, actors: Actor[]): Promise<Set<string>> {
  const sessions = await ctx.db
    .selectFrom('session')
    .select('id')
    .where('id', '=', sql<string>`any(${actors.map(({ sessionId }) => sessionId)})`)
    .execute();
  return new Set(sessions.map(({ id }) => id));
}

function askToReconnect(room: Room): void {
  for (const socket of room.sockets.keys()) socket.close(closeCodes.reconnect);
}

/** This process's sockets, by workspace. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();

  constructor(private readonly services: Services) {
    services.events.subscribe('messageSent', ({ tenantId, id }) => {
      const room = this.rooms.get(tenantId);
      if (room) this.deliver(room, id);
    });
    services.events.subscribe('sessionsEnded', ({ accountId }) => {
      for (const room of this.rooms.values()) {
        const theirs = [...room.sockets].filter(([, actor]) => actor.id === accountId);
        if (theirs.length > 0) this.recheck(room, theirs);
      }
    });
    services.events.subscribe('reconnected', () => this.rooms.forEach(askToReconnect));
  }

  join(socket: WebSocket, actor: Actor): void {
    const { tenantId } = actor;
    const room = this.rooms.get(tenantId) ?? {
      tenantId,
      sockets: new Map(),
      queue: Promise.resolve(),
    };
    if (room.sockets.size >= MAX_SOCKETS) throw tooManyRequests('Too many open sockets');
    this.rooms.set(tenantId, room);
    room.sockets.set(socket, actor);
    socket.once('close', () => {
      room.sockets.delete(socket);
      if (room.sockets.size === 0) this.rooms.delete(tenantId);
    });
    // The session may have ended while its token was being checked.
    this.recheck(room, [[socket, actor]]);
  }

  private deliver(room: Room, id: string): void {
    this.enqueue(room, async (ctx) => {
      for (const message of await asWorkspace(ctx, (inner) => findMessages(inner, [id])))
        sendFrame(room.sockets.keys(), { type: 'message.new', ...message });
    });
  }

  private recheck(room: Room, sockets: [WebSocket, Actor][]): void {
    this.enqueue(room, async (ctx) => {
      const live = await liveSessions(
        ctx,
        sockets.map(([, actor]) => actor),
      );
      for (const [socket, { sessionId }] of sockets)
        if (!live.has(sessionId)) socket.close(closeCodes.unauthenticated, 'Please sign in again');
    });
  }

  private enqueue(room: Room, job: (ctx: Context) => Promise<void>): void {
    room.queue = room.queue
      .then(() => job(systemContext(this.services, room.tenantId)))
      .catch((error: Error) => {
        this.services.log.warn({ err: error }, 'chat delivery failed');
        askToReconnect(room);
      });
  }
}
