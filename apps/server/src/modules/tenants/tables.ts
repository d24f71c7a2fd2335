import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    tenant: {
      id: Generated<string>;
      name: string;
      address: Generated<string>;
      contactEmail: Generated<string>;
      vatNumber: string | null;
      paymentInstructions: Generated<string>;
    };
  }
}
