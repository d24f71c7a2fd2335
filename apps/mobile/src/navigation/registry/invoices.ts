import { managers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const invoicesScreens = {
  Invoices: screen({
    path: 'invoices',
    access: ['provider', ...managers],
    load: () => import('@/screens/shared/InvoicesScreen'),
    more: {
      group: 'Pay',
      title: 'Invoices',
      description: 'Send, credit and record payment',
      icon: 'file-text',
      roles: managers,
    },
  }),
  NewInvoice: screen({
    path: 'invoices/new',
    access: managers,
    load: () => import('@/screens/shared/NewInvoiceScreen'),
  }),
  Invoice: screen({
    path: 'invoices/:id',
    access: ['provider', ...managers],
    load: () => import('@/screens/shared/InvoiceScreen'),
  }),
};
