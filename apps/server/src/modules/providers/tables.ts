import type { Instant } from '@flexshift/rules/time/instants';
import type { Nation } from '@flexshift/rules/vocabulary';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    /** A business that the agency staffs, or a workspace's client. */
    provider: {
      id: Generated<string>;
      tenantId: string;
      companyName: string;
      companyNumber: string | null;
      contactName: Generated<string>;
      contactPhone: Generated<string>;
      billingEmail: Generated<string>;
      billingAddress: Generated<string>;
      approved: Generated<boolean>;
      declinedReason: string | null;
      allInRatePence: Generated<number>;
      deletedAt: Instant | null;
      createdAt: Instant;
    };
    providerRoleRate: {
      tenantId: string;
      providerId: string;
      roleId: string;
      allInRatePence: number;
    };
    site: {
      id: Generated<string>;
      tenantId: string;
      providerId: string;
      name: string;
      address: Generated<string>;
      postcode: string;
      locality: string;
      nation: Nation;
      lat: number;
      lng: number;
    };
  }
}
