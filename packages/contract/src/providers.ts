import type { InferType } from 'yup';
import {
  byId,
  done,
  email,
  flag,
  freeText,
  hourlyPence,
  id,
  list,
  number,
  object,
  page,
  paging,
  slug,
  string,
  text,
  tidy,
} from './core/fields';
import { managers, route } from './core/route';
import { fullPostcode, phone } from './workers';

const owners = ['provider', ...managers] as const;

const companyNumber = text(20)
  .transform(tidy((typed) => typed.replace(/\s/g, '').toUpperCase()))
  .label('Company number')
  .matches(
    /^[A-Z\d]{2}\d{4}[A-Z\d]{2}$/,
    'A company number has 8 characters, like 01234567 or SC123456',
  );

const business = {
  companyName: text(160).label('Company name'),
  companyNumber,
  contactName: text(120).label('Contact name'),
  contactPhone: phone,
  billingEmail: email,
  billingAddress: text(300).label('Billing address'),
};

/** A workspace's client need not be a company, or have a contact. */
const client = {
  ...business,
  companyNumber: companyNumber.nullable(),
  contactName: business.contactName.optional(),
  contactPhone: phone.optional(),
  billingEmail: email.optional(),
  billingAddress: business.billingAddress.optional(),
};

const siteDetails = {
  name: text(120).label('Site name'),
  address: freeText(200).label('Address').optional(),
  postcode: fullPostcode,
};

/** A workspace charges nothing for work at its own premises. */
const allInRatePence = hourlyPence.min(0).label('All-inclusive rate');

const providerSummary = object({
  id: string,
  companyName: string,
  companyNumber: string.nullable(),
  contactName: string,
  approved: flag,
  /** Set when a coordinator has declined the business, or withdrawn its approval. */
  declinedReason: string.nullable(),
  allInRatePence: number,
  deletedAt: string.nullable(),
});
export type ProviderSummary = InferType<typeof providerSummary>;

const provider = providerSummary.shape({
  contactPhone: string,
  billingEmail: string,
  billingAddress: string,
  signInEmail: string.nullable(),
  roleRates: list(object({ role: string, roleName: string, allInRatePence: number })),
});
export type Provider = InferType<typeof provider>;

const site = object({
  id: string,
  name: string,
  address: string,
  postcode: string,
  locality: string,
  providerId: string,
  providerName: string,
});
export type Site = InferType<typeof site>;

export const providerRoutes = {
  onboard: route({
    method: 'POST',
    path: '/providers/onboarding',
    summary: 'Register your business and its sites, for a coordinator to approve',
    access: ['provider'],
    input: object({ ...business, sites: list(object(siteDetails), 50).min(1).label('Sites') }),
    reply: provider,
    refusals: ['already_registered', 'bad_postcode', 'site_name_taken'],
    deduplicated: true,
  }),
  create: route({
    method: 'POST',
    path: '/providers',
    summary: 'Add a client to the workspace',
    access: ['wsAdmin'],
    input: object({ ...client, allInRatePence }),
    reply: provider,
    deduplicated: true,
  }),
  list: route({
    method: 'GET',
    path: '/providers',
    summary: "The agency's providers, or a workspace's clients, by name",
    access: managers,
    input: object({ q: freeText(160).optional(), awaitingApproval: flag.optional(), ...paging }),
    reply: page(providerSummary),
  }),
  get: route({
    method: 'GET',
    path: '/providers/:id',
    summary: 'A business and its rates',
    access: owners,
    input: byId,
    reply: provider,
  }),
  update: route({
    method: 'PUT',
    path: '/providers/:id',
    summary: 'Edit a business. Once approved, only a manager changes its name or company number',
    access: owners,
    input: object({ id, ...client }),
    reply: provider,
    refusals: ['already_verified'],
  }),
  approve: route({
    method: 'POST',
    path: '/providers/:id/approve',
    summary: 'Let a business post, at an all-inclusive hourly rate',
    access: ['coordinator'],
    input: object({ id, allInRatePence }),
    reply: provider,
    refusals: ['rate_too_low'],
  }),
  decline: route({
    method: 'POST',
    path: '/providers/:id/decline',
    summary: 'Decline a business, or stop an approved one from posting',
    access: ['coordinator'],
    input: object({ id, reason: text(300).label('Reason') }),
    reply: provider,
  }),
  setRate: route({
    method: 'PUT',
    path: '/providers/:id/rates',
    summary: "Set the all-inclusive rate, or one role's. Shifts already posted keep theirs",
    access: managers,
    input: object({ id, role: slug.optional(), allInRatePence }),
    reply: provider,
    refusals: ['rate_too_low', 'unknown_role'],
  }),
  removeRate: route({
    method: 'DELETE',
    path: '/providers/:id/rates/:role',
    summary: "Put a role back on the business's usual rate",
    access: managers,
    input: object({ id, role: slug }),
    reply: provider,
    refusals: ['unknown_role'],
  }),
};

export const siteRoutes = {
  list: route({
    method: 'GET',
    path: '/sites',
    summary: "A provider's own sites, or all of a manager's. `q` matches a name or a postcode",
    access: owners,
    input: object({ q: freeText(160).optional(), providerId: id.optional(), ...paging }),
    reply: page(site),
  }),
  add: route({
    method: 'POST',
    path: '/sites',
    summary: 'Add a site. Managers name the provider',
    access: owners,
    input: object({ providerId: id.optional(), ...siteDetails }),
    reply: site,
    refusals: ['bad_postcode', 'site_name_taken'],
    deduplicated: true,
  }),
  update: route({
    method: 'PUT',
    path: '/sites/:id',
    summary: 'Edit a site. Its postcode cannot change while it has work to come',
    access: owners,
    input: object({ id, ...siteDetails }),
    reply: site,
    refusals: ['bad_postcode', 'site_name_taken', 'site_in_use'],
  }),
  remove: route({
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Remove a site that has never had work posted',
    access: owners,
    input: byId,
    reply: done,
    refusals: ['site_in_use'],
  }),
};
