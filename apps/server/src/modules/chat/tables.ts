import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    channel: {
      id: Generated<string>;
      tenantId: string;
      name: string;
      lastPosition: Generated<number>;
    };
    message: {
      id: Generated<string>;
      tenantId: string;
      channelId: string;
      position: number;
      senderId: string;
      clientId: string | null;
      body: string;
      sentAt: Instant;
    };
    /** How far an account has read. */
    channelReader: { tenantId: string; accountId: string; channelId: string; position: number };
  }
}
