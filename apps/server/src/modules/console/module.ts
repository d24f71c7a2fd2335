import { consoleRoutes } from '@flexshift/contract/console';
import { handle, type Module } from '#platform/module';
import { countQueues } from './count-queues';
import { summariseProvider } from './provider-home';

export const coordinatorConsole: Module = {
  handlers: [
    handle(consoleRoutes.queues, countQueues),
    handle(consoleRoutes.providerHome, summariseProvider),
  ],
};
