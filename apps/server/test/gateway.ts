import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** What the stand-in does with its next request. `drop` charges first; `ignore` does not. */
type Behaviour = 'succeed' | 'decline' | 'drop' | 'ignore' | 'stall' | 'unsigned' | 'wrongAmount';

/** A payment gateway on loopback that follows docs/invoices.md. */
export async function startGateway() {
  const secret = 'a-shared-secret-of-thirty-two-letters';
  const sign = (signed: string) => createHmac('sha256', secret).update(signed).digest('hex');
  const orders = new Map<string, { status: string; amountPence: number }>();
  const script: Behaviour[] = [];

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    const signature = String(request.headers['x-flexshift-signature']);
    if (signature !== sign(body)) return response.writeHead(401).end();
    const { action, id, amountPence } = JSON.parse(body);
    const behaviour = script.shift() ?? 'succeed';
    if (behaviour === 'ignore') return request.socket.destroy();
    if (action === 'charge' && !orders.has(id)) {
      orders.set(id, { status: behaviour === 'decline' ? 'declined' : 'succeeded', amountPence });
    }
    if (behaviour === 'drop') return request.socket.destroy();
    if (behaviour === 'stall') return;
    const reply = JSON.stringify({
      id,
      status: orders.get(id)?.status ?? 'unknown',
      amountPence: behaviour === 'wrongAmount' ? 1 : amountPence,
      reference: `GW-${id.slice(0, 8)}`,
    });
    const signed =
      behaviour === 'unsigned' ? {} : { 'x-flexshift-signature': sign(`${signature}.${reply}`) };
    response.writeHead(200, signed).end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/payments`;
  return {
    env: { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_SECRET: secret },
    next: (...behaviours: Behaviour[]) => script.push(...behaviours),
    /** The amount of each charge that it has taken. */
    charged: () =>
      [...orders.values()]
        .filter((order) => order.status === 'succeeded')
        .map((order) => order.amountPence),
    stop: () => void server.close().closeAllConnections(),
  };
}
