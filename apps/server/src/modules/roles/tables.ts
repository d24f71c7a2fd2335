import type { Qualification } from '@flexshift/rules/vocabulary';

declare module '#platform/database/schema' {
  interface Tables {
    catalogueEdition: { tenantId: string; edition: string };
    role: {
      tenantId: string;
      id: string;
      name: string;
      sector: string;
      socCode: string;
      qualifications: Qualification[];
      everydayNames: string[];
      compensatoryRest: boolean;
    };
  }
}
