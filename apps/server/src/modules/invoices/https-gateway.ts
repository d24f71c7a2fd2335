import { createHmac, timingSafeEqual } from 'node:crypto';
import { number, object, oneOf, string, text } from '@flexshift/contract/core/fields';
import type { Logger } from 'pino';
import { realClock } from '#platform/clock';
import type { PaymentGateway, PaymentOrder, PaymentOutcome } from './payment-gateway';

const SIGNATURE_HEADER = 'x-flexshift-signature';

const answer = object({
  id: string,
  status: oneOf(['succeeded', 'declined', 'pending', 'unknown']),
  amountPence: number.optional(),
  reference: text(100).optional(),
});

interface GatewaySettings {
  url: string;
  secret: string;
  log: Logger;
  /** By default, short enough to answer before the app gives up. */
  timeoutMs?: number;
}

/** The protocol is in docs/invoices.md. */
export function httpsGateway({
  url,
  secret,
  log,
  timeoutMs = 8000,
}: GatewaySettings): PaymentGateway {
  const sign = (signed: string): string =>
    createHmac('sha256', secret).update(signed).digest('hex');

  async function exchange(action: string, order: PaymentOrder): Promise<PaymentOutcome> {
    const body = JSON.stringify({ action, ...order, currency: 'GBP', sentAt: realClock.now() });
    const signature = sign(body);
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: signature,
        ...(action === 'charge' && { 'idempotency-key': order.id }),
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const replyBody = await response.text();
    if (!response.ok) throw new Error(`It answered ${response.status}`);
    // The reply's signature covers the request's, so an old reply cannot be played again.
    const expected = Buffer.from(sign(`${signature}.${replyBody}`));
    const given = Buffer.from(response.headers.get(SIGNATURE_HEADER) ?? '');
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
      throw new Error('Its reply was not signed with the shared secret');
    }
    const { id, status, amountPence, reference } = answer.validateSync(JSON.parse(replyBody));
    if (id !== order.id) throw new Error('Its reply was for another payment');
    if (status !== 'succeeded') return { status };
    if (amountPence !== order.amountPence) throw new Error('It confirmed another amount');
    return { status, reference: reference ?? id };
  }

  function ask(action: string, order: PaymentOrder): Promise<PaymentOutcome> {
    return exchange(action, order).catch((error: Error) => {
      log.warn({ err: error, paymentId: order.id }, 'the payment gateway gave no usable answer');
      return { status: 'pending' };
    });
  }

  return {
    method: 'gateway',
    charge: (order) => ask('charge', order),
    lookUp: (order) => ask('lookup', order),
  };
}
