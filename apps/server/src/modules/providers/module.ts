import { providerRoutes, siteRoutes } from '@flexshift/contract/providers';
import { handle, type Module } from '#platform/module';
import {
  approveProvider,
  declineProvider,
  removeChargeRate,
  setChargeRate,
  updateProvider,
} from './change-provider';
import { findProvider } from './find-provider';
import { listProviders } from './list-providers';
import { addClient, onboardProvider } from './register-provider';
import { createSite, listSites, removeSite, updateSite } from './sites';

export const providers: Module = {
  handlers: [
    handle(providerRoutes.onboard, onboardProvider),
    handle(providerRoutes.create, addClient),
    handle(providerRoutes.list, listProviders),
    handle(providerRoutes.get, findProvider),
    handle(providerRoutes.update, updateProvider),
    handle(providerRoutes.approve, approveProvider),
    handle(providerRoutes.decline, declineProvider),
    handle(providerRoutes.setRate, setChargeRate),
    handle(providerRoutes.removeRate, removeChargeRate),
    handle(siteRoutes.list, listSites),
    handle(siteRoutes.add, createSite),
    handle(siteRoutes.update, updateSite),
    handle(siteRoutes.remove, removeSite),
  ],
};
