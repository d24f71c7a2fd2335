import type { AccountRole } from '@flexshift/contract/core/route';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    account: {
      id: Generated<string>;
      tenantId: string;
      role: AccountRole;
      /** Chosen at registration; the `provider` row takes it at onboarding. */
      orgId: string | null;
      email: string;
      name: string;
      passwordHash: string;
      createdAt: Instant;
    };
    session: {
      id: Generated<string>;
      tenantId: string;
      accountId: string;
      generation: Generated<number>;
      usedGeneration: Generated<number>;
      startedAt: Generated<Instant>;
      refreshedAt: Generated<Instant>;
    };
    secondFactor: {
      accountId: string;
      tenantId: string;
      sealedSecret: string;
      recoveryDigests: string[];
      /** False until a first code shows that the authenticator has the secret. */
      isOn: Generated<boolean>;
      /** The 30-second step of the latest code to be accepted. */
      lastStep: number;
    };
  }
}
