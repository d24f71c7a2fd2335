import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type { Db } from './schema';

export const EVENT_CHANNEL = 'flexshift';

/** Each module adds its topics and their payloads to this. A payload is under 8 kB. */
export interface Topics {
  /** Events may have been missed while the connection was down: drop whatever relies on them. */
  reconnected: null;
}

/** Live events between the processes that share a database, over LISTEN/NOTIFY. */
export class Events {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  /** Every process hears it, this one included, once the transaction commits. */
  async publish<Topic extends keyof Topics>(
    db: Db,
    topic: Topic,
    payload: Topics[Topic],
  ): Promise<void> {
    await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify([topic, payload])})`.execute(db);
  }

  /** Tells this process alone, at once. */
  emit<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void {
    this.emitter.emit(topic, payload);
  }

  /** Returns the function that unsubscribes. */
  subscribe<Topic extends keyof Topics>(
    topic: Topic,
    listener: (payload: Topics[Topic]) => void,
  ): () => void {
    this.emitter.on(topic, listener);
    return () => this.emitter.off(topic, listener);
  }

  receive(notification: string): void {
    this.emitter.emit(...(JSON.parse(notification) as [string, unknown]));
  }
}
