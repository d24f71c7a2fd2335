import { tripRoutes } from '@flexshift/contract/trips';
import { handle, type Module } from '#platform/module';
import { createTrip } from './create-trip';
import { joinTrip } from './join-trip';

export const trips: Module = {
  handlers: [handle(tripRoutes.create, createTrip), handle(tripRoutes.join, joinTrip)],
};
