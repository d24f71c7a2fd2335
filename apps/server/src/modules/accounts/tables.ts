import type { AccountRole } from '@flexshift/contract/core/route';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    invitation: {
      id: Generated<string>;
      tenantId: string;
      digest: string;
      role: AccountRole;
      /** The employee whose id the new account takes. */
      workerId: string | null;
      email: string;
      name: string;
      issuedBy: string;
      expiresAt: Instant;
    };
    passwordReset: {
      digest: string;
      tenantId: string;
      accountId: string;
      /** Null when its owner asked for it by email. */
      issuedBy: string | null;
      expiresAt: Instant;
    };
  }
}
