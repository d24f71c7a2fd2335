import { applicationRoutes, seekerRoutes } from '@flexshift/contract/workers';
import { handle, type Module } from '#platform/module';
import { acceptTerms, submitApplication, updateProfile } from './application';
import { describeSeeker } from './describe-seeker';
import { keyInformationFor, writeDocument } from './key-information';
import { listSeekers } from './list-seekers';
import {
  activateSeeker,
  markCheck,
  reinstateSeeker,
  rejectSeeker,
  setRightToWork,
  suspendSeeker,
  verifyId,
} from './review-seeker';

export const workers: Module = {
  handlers: [
    handle(applicationRoutes.submit, submitApplication),
    handle(applicationRoutes.get, (ctx) => describeSeeker(ctx, ctx.actor)),
    handle(applicationRoutes.update, updateProfile),
    handle(applicationRoutes.keyInformation, keyInformationFor),
    handle(applicationRoutes.document, writeDocument),
    handle(applicationRoutes.acceptTerms, acceptTerms),
    handle(seekerRoutes.list, listSeekers),
    handle(seekerRoutes.get, describeSeeker),
    handle(seekerRoutes.verifyId, verifyId),
    handle(seekerRoutes.setRightToWork, setRightToWork),
    handle(seekerRoutes.markCheck, markCheck),
    handle(seekerRoutes.activate, activateSeeker),
    handle(seekerRoutes.reject, rejectSeeker),
    handle(seekerRoutes.suspend, suspendSeeker),
    handle(seekerRoutes.reinstate, reinstateSeeker),
  ],
  invariants: [
    {
      name: 'A deleted account leaves no name, contact details or sign-in',
      query: `select count(*) as broken from worker w where deleted_at is not null
        and (name <> 'Former user' or status <> 'left' or phone is not null or postcode is not null
          or exists (select from account where id = w.id))`,
    },
  ],
};
