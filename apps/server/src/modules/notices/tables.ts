import type { NoticeKind } from '@flexshift/contract/notices';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    notice: {
      id: Generated<number>;
      tenantId: string;
      accountId: string;
      kind: NoticeKind;
      title: string;
      body: string;
      link: string | null;
      onceKey: string | null;
      createdAt: Instant;
      readAt: Instant | null;
    };
  }
}
