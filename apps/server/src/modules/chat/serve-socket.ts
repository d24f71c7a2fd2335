import { closeCodes, members, newMessage, type NewMessage } from '@flexshift/contract/chat';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { systemContext, type Actor, type Services } from '#platform/context';
import { asWorkspace } from '#platform/database/isolation';
import { forbidden, invalid, Refusal, unauthenticated } from '#platform/refusal';
import { requireMember } from './require-member';
import { liveSessions, Rooms, sendFrame } from './rooms';
import { sendMessage } from './send-message';

// Room for 2,000 emoji, each written as two JSON escapes.
const MAX_FRAME_BYTES = 32 * 1024;
const MAX_FRAMES = 100;
const FRAME_WINDOW_MS = 10_000;
const AUTHENTICATE_WITHIN_MS = 5000;
const PING_EVERY_MS = 30_000;

type Frame = Record<string, unknown>;

function readFrame(text: string): Frame {
  try {
    return { ...JSON.parse(text) };
  } catch {
    throw invalid('invalid_input', 'A frame must be a JSON object');
  }
}

function readMessage({ channelId, body, clientId }: Frame): NewMessage {
  try {
    return newMessage.validateSync({ channelId, body, clientId });
  } catch (error) {
    throw ValidationError.isError(error) ? invalid('invalid_input', error.message) : error;
  }
}

/** One socket, from its handshake to its close. Frames are handled one at a time, in order. */
class Conversation {
  private actor: Actor | undefined;
  private turn = Promise.resolve();
  private frames = 0;
  private windowStart = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly request: FastifyRequest,
    private readonly services: Services,
    private readonly rooms: Rooms,
  ) {}

  start(): void {
    const { socket } = this;
    const deadline = setTimeout(() => {
      if (!this.actor) socket.close(closeCodes.unauthenticated, 'Please sign in');
    }, AUTHENTICATE_WITHIN_MS);
    let hasAnswered = true;
    const heartbeat = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
    }, PING_EVERY_MS);
    socket.on('pong', () => (hasAnswered = true));
    socket.once('close', () => [deadline, heartbeat].forEach(clearTimeout));

    const token = /^Bearer (.+)$/i.exec(this.request.headers.authorization ?? '')?.[1];
    if (token) this.inTurn(() => this.admit(token));
    socket.on('message', (data) => {
      if (this.isFlooding()) socket.close(closeCodes.tooManyRequests, 'Too many frames');
      else this.inTurn(() => this.answer(readFrame(String(data))));
    });
  }

  private isFlooding(): boolean {
    if (performance.now() - this.windowStart > FRAME_WINDOW_MS) {
      this.windowStart = performance.now();
      this.frames = 0;
    }
    return ++this.frames > MAX_FRAMES;
  }

  private inTurn(work: () => Promise<void>): void {
    this.turn = this.turn.then(work).catch((error: Error) => this.refuse(error));
  }

  private async admit(token: string): Promise<void> {
    const actor = await this.request.server.authenticate(token);
    const { workspace } = this.request.query as Frame;
    if (!members.some((role) => role === actor.role) || workspace !== actor.tenantId)
      throw forbidden('You are not a member of that workspace');
    await requireMember({ db: this.services.pool, actor });
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.rooms.join(this.socket, actor);
    this.actor = actor;
    sendFrame([this.socket], { type: 'ready' });
  }

  private async answer(frame: Frame): Promise<void> {
    const { actor } = this;
    if (!actor) {
      if (frame.type === 'auth' && typeof frame.token === 'string') return this.admit(frame.token);
      throw unauthenticated('Send an auth frame first');
    }
    if (frame.type === 'ping') return sendFrame([this.socket], { type: 'pong' });
    if (frame.type !== 'message.send')
      throw invalid('invalid_input', 'The type must be message.send or ping');
    const clientId = typeof frame.clientId === 'string' ? frame.clientId : undefined;
    await this.post(actor, frame).catch((error: Error) => this.refuse(error, clientId));
  }

  private async post(actor: Actor, frame: Frame): Promise<void> {
    const message = readMessage(frame);
    const ctx = { ...systemContext(this.services, actor.tenantId), actor };
    const first = await asWorkspace(ctx, async (tx) => {
      if ((await liveSessions(tx, [actor])).size === 0) throw unauthenticated();
      return sendMessage(tx, message);
    });
    if (first) sendFrame([this.socket], { type: 'message.new', ...first });
  }

  /** A member is told and stays connected. Anyone else is shut out. */
  private refuse(error: Error, clientId?: string): void {
    if (!(error instanceof Refusal)) this.services.log.error({ err: error }, 'chat frame failed');
    const { status, code, message } =
      error instanceof Refusal
        ? error
        : new Refusal(500, 'fault', 'Something went wrong on our side');
    if (this.actor && status !== 401)
      sendFrame([this.socket], { type: 'error', code, message, clientId });
    else this.socket.close(4000 + status, message);
  }
}

export async function serveSocket(app: FastifyInstance, services: Services): Promise<void> {
  const rooms = new Rooms(services);
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A malformed or oversized frame is the sender's mistake, and `ws` has closed the socket.
    errorHandler: (error) => services.log.debug({ err: error }, 'bad chat frame'),
  });
  app.get('/ws', { websocket: true }, (socket, request) =>
    new Conversation(socket, request, services, rooms).start(),
  );
}
