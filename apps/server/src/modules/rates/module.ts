import { rateRoutes } from '@flexshift/contract/rates';
import { handle, type Module } from '#platform/module';
import { setRate } from './set-rate';

export const rates: Module = { handlers: [handle(rateRoutes.set, setRate)] };
