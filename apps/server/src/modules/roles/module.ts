import { roleRoutes } from '@flexshift/contract/roles';
import { handle, type Module } from '#platform/module';
import { listRoles } from './list-roles';
import { saveRole } from './save-role';

export const roles: Module = {
  handlers: [
    handle(roleRoutes.list, listRoles),
    handle(roleRoutes.create, saveRole),
    handle(roleRoutes.update, saveRole),
  ],
};
