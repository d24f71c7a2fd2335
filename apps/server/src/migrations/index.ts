import type { Migrations } from '#platform/database/migrate';
import platform from './001-platform';
import auth from './002-auth';
import roles from './003-roles';
import workers from './004-workers';
import providers from './005-providers';
import rates from './006-rates';
import requests from './007-requests';
import bookings from './008-bookings';
import trips from './009-trips';
import notices from './010-notices';
import audit from './011-audit';
import timesheets from './012-timesheets';
import payroll from './013-payroll';
import holiday from './014-holiday';
import postcodes from './015-postcodes';
import search from './016-search';
import placements from './017-placements';
import invoices from './018-invoices';
import staffing from './019-staffing';
import appointments from './020-appointments';
import accounts from './021-accounts';
import workspaces from './022-workspaces';
import chat from './023-chat';
import demo from './024-demo';
import searchIndexes from './025-search-indexes';
import urgentByRole from './026-urgent-by-role';
import secondFactor from './030-second-factor';
import frozenWording from './035-frozen-wording';
import laterRoleNames from './036-later-role-names';
import earlierPay from './040-earlier-pay';
import pastJobs from './041-past-jobs';
import urgentInOrder from './042-urgent-in-order';

/** A released migration never changes: add another at the end. */
export const migrations: Migrations = {
  '001-platform': platform,
  '002-auth': auth,
  '003-roles': roles,
  '004-workers': workers,
  '005-providers': providers,
  '006-rates': rates,
  '007-requests': requests,
  '008-bookings': bookings,
  '009-trips': trips,
  '010-notices': notices,
  '011-audit': audit,
  '012-timesheets': timesheets,
  '013-payroll': payroll,
  '014-holiday': holiday,
  '015-postcodes': postcodes,
  '016-search': search,
  '017-placements': placements,
  '018-invoices': invoices,
  '019-staffing': staffing,
  '020-appointments': appointments,
  '021-accounts': accounts,
  '022-workspaces': workspaces,
  '023-chat': chat,
  '024-demo': demo,
  '025-search-indexes': searchIndexes,
  '026-urgent-by-role': urgentByRole,
  '030-second-factor': secondFactor,
  '035-frozen-wording': frozenWording,
  '036-later-role-names': laterRoleNames,
  '040-earlier-pay': earlierPay,
  '041-past-jobs': pastJobs,
  '042-urgent-in-order': urgentInOrder,
};
