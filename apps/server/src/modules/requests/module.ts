import { requestRoutes } from '@flexshift/contract/requests';
import { handle, type Module } from '#platform/module';
import { estimateRequest } from './estimate-request';
import { postRequest } from './post-request';

export const requests: Module = {
  handlers: [
    handle(requestRoutes.post, postRequest),
    handle(requestRoutes.estimate, estimateRequest),
  ],
};
