import { invoiceRoutes } from '@flexshift/contract/invoices';
import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startGateway } from '#test/gateway';
import { startWorld, type World } from '#test/world';
import { httpsGateway } from './https-gateway';

async function sentInvoice({ coordinator, provider }: World) {
  const lines = [{ description: 'Staff', quantity: 1, ratePence: 10_000 }];
  const { id } = await coordinator.call(invoiceRoutes.create, {
    providerId: provider.providerId,
    lines,
  });
  await coordinator.call(invoiceRoutes.send, { id });
  return { id };
}

async function withGateway() {
  const gateway = await startGateway();
  onTestFinished(gateway.stop);
  const world = await startWorld('2027-01-04T09:00', { env: gateway.env });
  return { gateway, world, provider: world.provider, invoice: await sentInvoice(world) };
}

test('a declined payment leaves the invoice sent, and many retries at once charge once', async () => {
  const { gateway, provider, invoice } = await withGateway();
  gateway.next('decline');
  expect((await provider.refusal(invoiceRoutes.pay, invoice)).code).toBe('payment_declined');
  expect(await provider.call(invoiceRoutes.get, invoice)).toMatchObject({
    state: 'sent',
    lastPayment: 'declined',
  });

  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => provider.call(invoiceRoutes.pay, invoice)),
  );
  expect(replies.map((reply) => reply.state)).toEqual(['paid', 'paid', 'paid', 'paid']);
  expect(replies[0]!.paymentRef).toMatch(/^GW-/);
  expect(gateway.charged()).toEqual([10_000]);
});

test('a lost, unsigned or wrong answer settles nothing, and the retry charges nothing more', async () => {
  const { gateway, world, provider, invoice } = await withGateway();
  for (const behaviour of ['drop', 'unsigned', 'wrongAmount'] as const) {
    gateway.next(behaviour);
    expect((await provider.refusal(invoiceRoutes.pay, invoice)).code).toBe('payment_unconfirmed');
  }
  const receipt = await world.coordinator.refusal(invoiceRoutes.recordPayment, {
    ...invoice,
    reference: 'BACS',
  });
  expect(receipt.code).toBe('payment_unconfirmed');
  // The amount in flight cannot change, so this credit is owed as a refund.
  const note = await world.coordinator.call(invoiceRoutes.credit, {
    ...invoice,
    amountPence: 500,
    reason: 'Late',
  });
  expect(note.duePence).toBe(-500);

  expect((await provider.call(invoiceRoutes.pay, invoice)).state).toBe('paid');
  expect(gateway.charged()).toEqual([10_000]);
});

test('a sweep finds out what became of an unanswered payment, without charging', async () => {
  const { gateway, world, provider, invoice: taken } = await withGateway();
  const neverArrived = await sentInvoice(world);
  gateway.next('drop', 'ignore');
  await provider.refusal(invoiceRoutes.pay, taken);
  await provider.refusal(invoiceRoutes.pay, neverArrived);

  await world.sweep();
  expect((await provider.call(invoiceRoutes.get, taken)).state).toBe('paid');
  expect((await provider.call(invoiceRoutes.get, neverArrived)).lastPayment).toBe('pending');
  world.setTime('2027-01-04T09:15');
  await world.sweep();
  expect(await provider.call(invoiceRoutes.get, neverArrived)).toMatchObject({
    state: 'sent',
    lastPayment: 'declined',
  });
  expect(gateway.charged()).toEqual([10_000]);
});

test('a gateway that stalls is given up on, with the payment still pending', async () => {
  const { env, next, stop } = await startGateway();
  onTestFinished(stop);
  const gateway = httpsGateway({
    url: env.PAYMENT_GATEWAY_URL,
    secret: env.PAYMENT_GATEWAY_SECRET,
    log: pino({ level: 'silent' }),
    timeoutMs: 50,
  });
  next('stall');
  expect(
    await gateway.charge({
      id: 'one',
      amountPence: 100,
      invoiceNumber: 'INV-000001',
      customerId: 'c',
    }),
  ).toEqual({ status: 'pending' });
});

test('outside the demo, with no gateway, only a recorded receipt pays an invoice', async () => {
  const world = await startWorld();
  const invoice = await sentInvoice(world);
  expect(
    (await world.provider.refusal(invoiceRoutes.pay, { ...invoice, simulate: 'succeed' })).code,
  ).toBe('no_gateway');
  expect(await world.provider.call(invoiceRoutes.get, invoice)).toMatchObject({
    state: 'sent',
    paymentMethod: 'transfer',
  });

  const receipt = { ...invoice, reference: 'BACS 77' };
  expect((await world.provider.refusal(invoiceRoutes.recordPayment, receipt)).status).toBe(403);
  const paid = await world.coordinator.call(invoiceRoutes.recordPayment, receipt);
  expect(paid).toMatchObject({ state: 'paid', paymentRef: 'BACS 77', duePence: 0 });
  expect(await world.coordinator.call(invoiceRoutes.recordPayment, receipt)).toEqual(paid);
});
