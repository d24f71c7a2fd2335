import { workerStatuses, workModes } from '@flexshift/rules/vocabulary';
import { isValid, toNormalised } from 'postcode';
import type { InferType } from 'yup';
import {
  byId,
  commaList,
  date,
  done,
  flag,
  freeText,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  slug,
  string,
  text,
  tidy,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';

export const personName = text(120).label('Name');

export const phone = text(30)
  .label('Phone')
  .matches(/^\+?([\s().-]*\d){10,15}$/, 'Enter a phone number like 07700 900123');

export const fullPostcode = text(12)
  .transform(tidy((typed) => toNormalised(typed.replace(/\s/g, '')) ?? typed))
  .label('Postcode')
  .test('postcode', 'Enter a full postcode, like LS1 4AP', (value) => !value || isValid(value));

export const rightToWorkNames = {
  citizen: 'British or Irish citizen',
  settled: 'Settled status or indefinite leave',
  preSettled: 'Pre-settled status',
  studentVisa: 'Student visa',
  otherVisa: 'Another visa that allows work',
} as const;
export type RightToWork = keyof typeof rightToWorkNames;

const rtwType = oneOf(Object.keys(rightToWorkNames) as RightToWork[]).label('Right to work');
const dob = date.label('Date of birth');

const ownDetails = {
  name: personName,
  phone,
  postcode: fullPostcode,
  mode: oneOf(workModes).label('Way of working'),
  skills: list(slug, 30).label('Skills'),
};

const rightToWork = object({
  id,
  name: personName.optional(),
  dob,
  rtwType,
  rtwExpiresOn: date
    .nullable()
    .label('Right to work ends')
    .when('rtwType', {
      is: (type: RightToWork) => type === 'studentVisa' || type === 'otherVisa',
      then: (end) => end.nonNullable('A visa needs its end date'),
    }),
  weeklyCapMinutes: wholeNumber(60, 84 * 60)
    .nullable()
    .label('Weekly limit')
    .when('rtwType', {
      is: 'studentVisa',
      then: (cap) => cap.nonNullable('A student visa needs its weekly limit'),
    }),
});

const seekerSummary = object({
  id: string,
  name: string,
  status: oneOf(workerStatuses),
  phone: string.nullable(),
  postcode: string.nullable(),
  mode: oneOf(workModes),
  createdAt: string,
});
export type SeekerSummary = InferType<typeof seekerSummary>;

const seeker = seekerSummary.shape({
  email: string.nullable(),
  dob: string,
  skills: list(string),
  rtwType: string.nullable(),
  rtwExpiresOn: string.nullable(),
  weeklyCapMinutes: number.nullable(),
  /** What the seeker was told on being rejected or suspended. */
  statusReason: string.nullable(),
  idVerifiedAt: string.nullable(),
  trainedAt: string.nullable(),
  vettedAt: string.nullable(),
  termsAcceptedAt: string.nullable(),
  hasPayDetails: flag,
});
export type Seeker = InferType<typeof seeker>;

const documentSections = list(object({ heading: string, text: string }));
const keyInformation = object({
  sections: documentSections,
  example: list(object({ label: string, value: string })),
  terms: documentSections,
});
export type KeyInformation = InferType<typeof keyInformation>;

const withReason = object({ id, reason: text(300).label('Reason') });

export const applicationRoutes = {
  submit: route({
    method: 'POST',
    path: '/application',
    summary: 'Apply to work for the agency',
    access: ['seeker'],
    input: object({ ...ownDetails, dob, rtwType }),
    reply: seeker,
    refusals: ['already_applied', 'bad_age', 'bad_postcode', 'unknown_role'],
    deduplicated: true,
  }),
  get: route({
    method: 'GET',
    path: '/application',
    summary: "The seeker's own profile and progress",
    access: ['seeker'],
    reply: seeker,
  }),
  update: route({
    method: 'PUT',
    path: '/application',
    summary:
      'Edit your profile. Name, date of birth and right to work are fixed once ID is verified',
    access: ['seeker'],
    input: object({ ...ownDetails, dob: dob.optional(), rtwType: rtwType.optional() }),
    reply: seeker,
    refusals: ['already_verified', 'bad_age', 'bad_postcode', 'unknown_role'],
  }),
  keyInformation: route({
    method: 'GET',
    path: '/application/key-information',
    summary: 'The Key Information Document and the terms of engagement',
    access: ['seeker'],
    reply: keyInformation,
  }),
  document: route({
    method: 'GET',
    path: '/application/document',
    summary: 'The Key Information Document, or the terms, as a PDF',
    access: ['seeker'],
    input: object({ document: oneOf(['keyInformation', 'terms']) }),
    reply: 'file',
  }),
  acceptTerms: route({
    method: 'POST',
    path: '/application/accept-terms',
    summary: 'Accept the terms of engagement',
    access: ['seeker'],
    reply: done,
  }),
};

export const seekerRoutes = {
  list: route({
    method: 'GET',
    path: '/seekers',
    summary: 'Seekers by name. `q` is part of a name, or a whole email',
    access: ['coordinator'],
    input: object({
      q: freeText(254).optional(),
      status: commaList(oneOf(workerStatuses), workerStatuses.length).optional(),
      ...paging,
    }),
    reply: page(seekerSummary),
  }),
  get: route({
    method: 'GET',
    path: '/seekers/:id',
    summary: "A seeker's profile and progress",
    access: ['coordinator'],
    input: byId,
    reply: seeker,
  }),
  verifyId: route({
    method: 'POST',
    path: '/seekers/:id/verify-id',
    summary: 'Mark ID verified after an attended ID check, and record the right to work',
    access: ['coordinator'],
    input: rightToWork,
    reply: seeker,
    refusals: ['no_id_check', 'wrong_status', 'bad_age', 'right_to_work_ended'],
  }),
  setRightToWork: route({
    method: 'PUT',
    path: '/seekers/:id/right-to-work',
    summary:
      "Correct what was checked against a seeker's ID. Bookings that it rules out are released",
    access: ['coordinator'],
    input: rightToWork,
    reply: seeker,
    refusals: ['wrong_status', 'bad_age'],
  }),
  markCheck: route({
    method: 'POST',
    path: '/seekers/:id/checks',
    summary: 'Mark training or vetting done. With both, the seeker is Trained',
    access: ['coordinator'],
    input: object({ id, check: oneOf(['training', 'vetting']) }),
    reply: seeker,
    refusals: ['wrong_status'],
  }),
  activate: route({
    method: 'POST',
    path: '/seekers/:id/activate',
    summary: 'Let a trained seeker who has accepted the terms claim work',
    access: ['coordinator'],
    input: byId,
    reply: seeker,
    refusals: ['wrong_status', 'terms_not_accepted'],
  }),
  reject: route({
    method: 'POST',
    path: '/seekers/:id/reject',
    summary: 'Turn an application down',
    access: ['coordinator'],
    input: withReason,
    reply: seeker,
    refusals: ['wrong_status'],
  }),
  suspend: route({
    method: 'POST',
    path: '/seekers/:id/suspend',
    summary: 'Suspend an Active seeker and release their future work',
    access: ['coordinator'],
    input: withReason,
    reply: seeker,
    refusals: ['wrong_status'],
  }),
  reinstate: route({
    method: 'POST',
    path: '/seekers/:id/reinstate',
    summary: 'Bring back a suspended seeker or a leaver, or reopen a rejected application',
    access: ['coordinator'],
    input: byId,
    reply: seeker,
    refusals: ['wrong_status'],
  }),
};
