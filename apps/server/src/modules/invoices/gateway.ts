import { AGENCY_ID, type Context } from '#platform/context';
import { httpsGateway } from './https-gateway';
import type { PaymentGateway } from './payment-gateway';

/** Moves no money, and exists only in the demo. */
function simulator(outcome: 'succeed' | 'decline'): PaymentGateway {
  return {
    method: 'simulator',
    charge: async ({ id }) =>
      outcome === 'succeed'
        ? { status: 'succeeded', reference: `SIMULATED-${id.slice(0, 8).toUpperCase()}` }
        : { status: 'declined' },
    lookUp: async () => ({ status: 'unknown' }),
  };
}

/** Null where invoices are paid by bank transfer, as a workspace's always are. */
export function gatewayFor(
  { tenantId, services }: Context,
  simulate: 'succeed' | 'decline' = 'succeed',
): PaymentGateway | null {
  const { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_SECRET: secret } = services.settings;
  if (tenantId !== AGENCY_ID) return null;
  // Made-up invoices must never reach a real gateway.
  if (services.isDemo) return simulator(simulate);
  return url && secret ? httpsGateway({ url, secret, log: services.log }) : null;
}
