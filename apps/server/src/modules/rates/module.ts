import { rateRoutes } from '@flexshift/contract/rates';
import { handle, type Module } from '#platform/module';
import { wholeList } from '#platform/paging';
import { listRates } from './list-rates';
import { listMinimumWages, setMinimumWage } from './minimum-wage';
import { removeRate, setRate } from './set-rate';

export const rates: Module = {
  handlers: [
    handle(rateRoutes.list, async (ctx) => wholeList(await listRates(ctx))),
    handle(rateRoutes.set, setRate),
    handle(rateRoutes.remove, removeRate),
    handle(rateRoutes.minimumWages, async (ctx) => wholeList(await listMinimumWages(ctx))),
    handle(rateRoutes.setMinimumWage, setMinimumWage),
  ],
};
