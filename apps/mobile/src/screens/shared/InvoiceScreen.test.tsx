import { invoiceRoutes, type Invoice } from '@flexshift/contract/invoices';
import { screen } from '@testing-library/react-native';
import { account, freshDevice, launch, press } from '@/test/launch';
import { sampleReply } from '@/test/samples';

async function openInvoice(details: Partial<Invoice>) {
  const api = await freshDevice(account({ role: 'provider', providerStatus: 'approved' }));
  const invoice = {
    kind: 'invoice',
    state: 'sent',
    number: 'INV-000007',
    duePence: 18720,
    lastPayment: null,
  } as const;
  api.on(invoiceRoutes.get, sampleReply(invoiceRoutes.get, { ...invoice, ...details }));
  await launch('/invoices/one');
  return api;
}

test('with no gateway, Pay shows the bank details and charges nothing', async () => {
  const api = await openInvoice({
    paymentMethod: 'transfer',
    paymentInstructions: 'Sort code 00-00-00',
  });
  await press('Pay £187.20');
  expect(await screen.findByText('Sort code 00-00-00')).toBeTruthy();
  expect(screen.getByText(/with the reference INV-000007/)).toBeTruthy();
  expect(api.callsTo(invoiceRoutes.pay)).toEqual([]);
});

test('an unconfirmed payment offers a retry, and a real gateway shows no simulator', async () => {
  await openInvoice({ paymentMethod: 'gateway', lastPayment: 'pending' });
  expect(await screen.findByText(/will not charge you twice/)).toBeTruthy();
  expect(screen.getByText('Retry payment')).toBeTruthy();
  expect(screen.queryByText(/simulator/)).toBeNull();
});
