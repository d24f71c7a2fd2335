import { payDetailRoutes as routes } from '@flexshift/contract/pay-details';
import { handle, type Module } from '#platform/module';
import {
  choosePension,
  setBank,
  setDeductions,
  setNiNumber,
  setStarter,
  setTaxCode,
} from './change-pay-details';
import { eraseSpentBankDetails } from './erase-bank-details';
import { describePayDetails } from './read-pay-details';

export const payDetails: Module = {
  handlers: [
    handle(routes.get, describePayDetails),
    // Outside a workspace's transaction, so that a wrong password still counts as an attempt.
    { ...handle(routes.setBank, setBank), crossesTenants: true },
    handle(routes.setNiNumber, setNiNumber),
    handle(routes.setStarter, setStarter),
    handle(routes.choosePension, choosePension),
    handle(routes.setTaxCode, setTaxCode),
    handle(routes.setDeductions, setDeductions),
  ],
  sweeps: [{ name: 'erase spent bank details', run: eraseSpentBankDetails }],
};
