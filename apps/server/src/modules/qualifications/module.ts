import { qualificationRoutes } from '@flexshift/contract/qualifications';
import { handle, type Module } from '#platform/module';
import { listQualifications } from './list-qualifications';
import { remindOfExpiry } from './remind-of-expiry';
import { removeQualification, setQualification } from './set-qualification';

export const qualifications: Module = {
  handlers: [
    handle(qualificationRoutes.list, listQualifications),
    handle(qualificationRoutes.set, setQualification),
    handle(qualificationRoutes.remove, removeQualification),
  ],
  sweeps: [{ name: 'Remind of expiring qualifications', run: remindOfExpiry }],
};
