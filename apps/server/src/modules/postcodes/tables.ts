import type { ExactPostcode } from './read-postcode-file';

declare module '#platform/database/schema' {
  interface Tables {
    postcode: ExactPostcode;
  }
}
