import type { Role } from '@flexshift/contract/roles';

declare module '#platform/database/schema' {
  interface Tables {
    catalogueEdition: { tenantId: string; edition: string };
    role: Role & { tenantId: string };
  }
}
