import type { InferType } from 'yup';
import {
  byId,
  date,
  done,
  email,
  flag,
  freeText,
  hourlyPence,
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
import { fullPostcode, personName, phone } from './workers';

const access = ['wsAdmin'] as const;

export const stageNames = {
  applied: 'Applied',
  interview: 'Interview',
  offer: 'Offer',
  rejected: 'Turned down',
} as const;
export type Stage = keyof typeof stageNames;
export const stages = Object.keys(stageNames) as Stage[];

/** The steps that an admin ticks. The others tick themselves. */
export const tickedSteps = ['rightToWork', 'contract', 'induction'] as const;
export type TickedStep = (typeof tickedSteps)[number];
const onboardingSteps = [...tickedSteps, 'payDetails', 'signIn'] as const;
export type OnboardingStep = (typeof onboardingSteps)[number];

const person = {
  name: personName.label('Full name'),
  dob: date.label('Date of birth'),
  email,
  phone: phone.optional(),
};

const application = object({
  ...person,
  position: text(80).label('Job wanted'),
  about: freeText(2000).label('Experience').optional(),
});
export type Application = InferType<typeof application>;

const terms = { role: slug.label('Role'), payPence: hourlyPence.label('Hourly pay') };

const employeeDetails = object({
  ...person,
  ...terms,
  email: email.optional(),
  postcode: fullPostcode.optional(),
  rtwExpiresOn: date.label('Right to work ends').optional(),
  weeklyCapMinutes: wholeNumber(60, 48 * 60)
    .label("Visa's weekly limit")
    .optional(),
});
export type EmployeeDetails = InferType<typeof employeeDetails>;

const contact = { id: string, name: string, email: string.nullable(), phone: string.nullable() };

const note = object({ id: string, author: string, body: string, createdAt: string });
export type Note = InferType<typeof note>;

const candidate = object({ ...contact, position: string, stage: oneOf(stages), appliedAt: string });
export type Candidate = InferType<typeof candidate>;

const employee = object({
  ...contact,
  role: string,
  roleName: string,
  payPence: number,
  leftOn: string.nullable(),
  /** Some of the steps that an admin ticks are still to do. */
  isOnboarding: flag,
});
export type Employee = InferType<typeof employee>;

const code = text(40)
  .transform(tidy((typed) => typed.toUpperCase().replaceAll(/[\s-]/g, '')))
  .label('Code');
const link = object({ code: string.nullable() });
const created = object({ id: string });

export const joinRoutes = {
  link: route({
    method: 'GET',
    path: '/workspace/application-code',
    summary: 'The code that people apply with, or null while applications are closed',
    access,
    reply: link,
  }),
  setOpen: route({
    method: 'PUT',
    path: '/workspace/application-code',
    summary: 'Open applications with a new code, or close them',
    access,
    input: object({ open: flag }),
    reply: link,
  }),
  describe: route({
    method: 'GET',
    path: '/join/:code',
    summary: 'The workspace that an application code belongs to',
    access: 'public',
    input: object({ code }),
    reply: object({ workspaceName: string }),
  }),
  apply: route({
    method: 'POST',
    path: '/join/:code',
    summary: 'Apply to a workspace. A repeat adds to the first application',
    access: 'public',
    input: application.shape({ code }),
    reply: done,
    refusals: ['bad_age'],
  }),
};

export const candidateRoutes = {
  list: route({
    method: 'GET',
    path: '/workspace/candidates',
    summary: 'The candidates at one stage, newest first',
    access,
    input: object({ stage: oneOf(stages).optional(), ...paging }),
    reply: page(candidate).shape({
      counts: object({ applied: number, interview: number, offer: number, rejected: number }),
    }),
  }),
  add: route({
    method: 'POST',
    path: '/workspace/candidates',
    summary: 'Add a candidate by hand',
    access,
    input: application,
    reply: created,
    refusals: ['bad_age'],
    deduplicated: true,
  }),
  get: route({
    method: 'GET',
    path: '/workspace/candidates/:id',
    summary: 'A candidate, with notes. The stage is null once they are hired',
    access,
    input: byId,
    reply: candidate.shape({ stage: oneOf(stages).nullable(), dob: string, notes: list(note) }),
  }),
  move: route({
    method: 'PUT',
    path: '/workspace/candidates/:id/stage',
    summary: 'Move a candidate to another stage',
    access,
    input: object({ id, stage: oneOf(stages) }),
    reply: done,
    refusals: ['already_hired'],
  }),
  hire: route({
    method: 'POST',
    path: '/workspace/candidates/:id/hire',
    summary: 'Make a candidate an employee, with the same id',
    access,
    input: object({ id, ...terms }),
    reply: created,
    refusals: ['already_hired', 'below_minimum_wage', 'unknown_role'],
  }),
  erase: route({
    method: 'DELETE',
    path: '/workspace/candidates/:id',
    summary: "Erase a candidate's details and notes",
    access,
    input: byId,
    reply: done,
    refusals: ['already_hired'],
  }),
  addNote: route({
    method: 'POST',
    path: '/workspace/people/:id/notes',
    summary: 'Add a note about a candidate or an employee, which only admins see',
    access,
    input: object({ id, body: text(2000).label('Note') }),
    reply: done,
    deduplicated: true,
  }),
};

const detailRefusals = ['bad_age', 'below_minimum_wage', 'unknown_role', 'bad_postcode'];

export const employeeRoutes = {
  list: route({
    method: 'GET',
    path: '/workspace/employees',
    summary: 'Current employees, or leavers, by name. `q` matches a name, email or role',
    access,
    input: object({ q: freeText(80).optional(), left: flag.optional(), ...paging }),
    reply: page(employee),
  }),
  add: route({
    method: 'POST',
    path: '/workspace/employees',
    summary: 'Add somebody who already works here',
    access,
    input: employeeDetails,
    reply: created,
    refusals: detailRefusals,
    deduplicated: true,
  }),
  get: route({
    method: 'GET',
    path: '/workspace/employees/:id',
    summary: 'An employee, with notes',
    access,
    input: byId,
    reply: employee.shape({
      dob: string,
      postcode: string.nullable(),
      rtwExpiresOn: string.nullable(),
      weeklyCapMinutes: number.nullable(),
      /** Null unless they have an account. */
      signInEmail: string.nullable(),
      /** Above their own rate once a birthday or a rise in the minimum wage has overtaken it. */
      payTodayPence: number,
      stepsDone: list(oneOf(onboardingSteps)),
      notes: list(note),
    }),
  }),
  update: route({
    method: 'PUT',
    path: '/workspace/employees/:id',
    summary: "Replace an employee's details",
    access,
    input: employeeDetails.shape({ id }),
    reply: done,
    refusals: [...detailRefusals, 'has_left'],
  }),
  tick: route({
    method: 'PUT',
    path: '/workspace/employees/:id/onboarding',
    summary: 'Tick or untick a step of the onboarding checklist',
    access,
    input: object({ id, step: oneOf(tickedSteps), done: flag }),
    reply: done,
    refusals: ['has_left'],
  }),
  removeAccess: route({
    method: 'DELETE',
    path: '/workspace/employees/:id/access',
    summary: "End an employee's sign-in, sockets and invitations at once",
    access,
    input: byId,
    reply: done,
  }),
  leave: route({
    method: 'POST',
    path: '/workspace/employees/:id/leave',
    summary: 'Record a leaver: access ends, future shifts are freed, and the next run settles up',
    access,
    input: byId,
    reply: done,
    refusals: ['has_left', 'on_shift'],
  }),
};
