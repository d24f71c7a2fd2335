import type { ImportReply, ImportRow } from '@flexshift/contract/core/import';
import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import {
  breakMinutes,
  headcount,
  MAX_UPLOAD_ROWS,
  workNotes,
  type requestRoutes,
} from '@flexshift/contract/requests';
import { scheduledMinutes, type Scheduled } from '@flexshift/rules/attendance';
import { countOf, formatAs, formatPence } from '@flexshift/rules/format';
import { payFor } from '@flexshift/rules/money';
import { shiftOn } from '@flexshift/rules/pattern';
import { addDays } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { ValidationError } from 'yup';
import { startStaffing } from '#modules/staffing/start-staffing';
import type { SignedIn } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { cells, type CellReader } from '#platform/files/cells';
import {
  importReplyOf,
  readCsv,
  type Column,
  type Sheet,
  type ValuesOf,
} from '#platform/files/read-csv';
import { writeCsv } from '#platform/files/write-csv';
import { Refusal } from '#platform/refusal';
import { checkTimes } from './check-times';
import { createRequests, type NewRequest } from './create-request';
import { loadTerms } from './terms';
import { loadNames, type Names } from './upload-names';

// A break of 1 surely means an hour, and must not pass as a minute.
const breakCell: CellReader<number> = {
  expects: 'a number of minutes, like 30',
  read(text) {
    const minutes = cells.count.read(text.replace(/ ?min(ute)?s?$/i, ''));
    return minutes === 0 || (minutes && minutes >= 5) ? minutes : undefined;
  },
};

const columns = {
  site: { names: ['Site', 'Site name', 'Location', 'Postcode'], read: cells.text },
  role: { names: ['Role', 'Job', 'Job title', 'Position'], read: cells.text },
  date: { names: ['Date', 'Shift date', 'Start date'], read: cells.date },
  startTime: { names: ['Start', 'Start time', 'From'], read: cells.time },
  endTime: { names: ['End', 'End time', 'Finish', 'Finish time', 'To'], read: cells.time },
  headcount: { names: ['Headcount', 'People', 'Staff', 'Places', 'Quantity'], read: cells.count },
  breakMinutes: {
    names: [
      'Break minutes',
      'Break mins',
      'Unpaid break',
      'Unpaid break minutes',
      'Unpaid break mins',
      'Break length',
      'Break',
      'Breaks',
    ],
    read: breakCell,
    optional: true,
  },
  urgent: { names: ['Urgent'], read: cells.yesNo, optional: true },
  kit: { names: ['Kit'], read: cells.text, optional: true },
  safetyNotes: { names: ['Safety notes', 'Safety'], read: cells.text, optional: true },
} satisfies Record<string, Column>;

type Place = Pick<ImportRow, 'row' | 'line'>;

interface Planned {
  place: Place;
  /** What, where and when, in words. */
  title: string;
  request: Omit<NewRequest, 'shifts'> & { shifts: [Scheduled]; uploadKey: string };
}

function planRows(sheet: Sheet<typeof columns>, names: Names): Planned[] {
  const seen = new Map<string, number>();
  const dayNames = new Map<string, string>();
  const plan = (place: Place, values: ValuesOf<typeof columns>): Planned => {
    const [site, role] = [names.site(values.site), names.role(values.role)];
    const { date, startTime, endTime } = values;
    const { startsAt, endsAt } = shiftOn(date, values);
    // Two like rows in one file are two requests, and each is known again by its turn.
    const same = [site.id, role.id, startsAt, endsAt, values.headcount].join();
    seen.set(same, (seen.get(same) ?? 0) + 1);
    if (!dayNames.has(date)) dayNames.set(date, formatAs(date, 'ccc d LLL yyyy'));
    const unpaid = values.breakMinutes ? breakMinutes.validateSync(values.breakMinutes) : 0;
    return {
      place,
      title: `${role.name} at ${site.name}. ${dayNames.get(date)}, ${startTime}–${endTime}${endTime < startTime ? ' next day' : ''}${unpaid ? `, ${unpaid} min unpaid break` : ''}`,
      request: {
        siteId: site.id,
        roleId: role.id,
        kind: 'oneOff',
        shifts: [{ startsAt, endsAt, breakMinutes: unpaid }],
        headcount: headcount.validateSync(values.headcount),
        breakMinutes: unpaid,
        kit: values.kit && workNotes.kit.validateSync(values.kit),
        safetyNotes: values.safetyNotes && workNotes.safetyNotes.validateSync(values.safetyNotes),
        urgent: values.urgent,
        uploadKey: `${same},${seen.get(same)}`,
      },
    };
  };
  return sheet.rows.flatMap((row) => unlessFaulty(sheet, row, () => plan(row, row.values)));
}

/** A row's refusal becomes one of the sheet's errors. */
function unlessFaulty<Result>(
  sheet: Sheet<typeof columns>,
  { row, line }: Place,
  work: () => Result,
): Result[] {
  try {
    return [work()];
  } catch (error) {
    if (!(error instanceof Refusal || ValidationError.isError(error))) throw error;
    sheet.errors.push({ row, line, message: error.message });
    return [];
  }
}

async function keysPosted(ctx: SignedIn, planned: Planned[]): Promise<Set<string | null>> {
  const posted = await ctx.db
    .selectFrom('request')
    .select('uploadKey')
    .where('providerId', '=', ctx.actor.orgId)
    .where('uploadKey', '=', sql<string>`any(${planned.map(({ request }) => request.uploadKey)})`)
    .where('cancelledAt', 'is', null)
    .execute();
  return new Set(posted.map(({ uploadKey }) => uploadKey));
}

/** Posts every new row or, if any row has an error, none. A row that an earlier upload posted is skipped. */
export async function uploadRequests(
  ctx: SignedIn,
  { file, commit }: InputOf<typeof requestRoutes.upload>,
): Promise<ImportReply> {
  const sheet = readCsv(file, { columns, maxRows: MAX_UPLOAD_ROWS });
  const planned = planRows(sheet, await loadNames(ctx));
  if (planned.length === 0) return importReplyOf([], sheet.errors, false);
  const termsOf = await loadTerms(
    ctx,
    planned.map(({ request }) => request),
  );

  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, `upload ${tx.actor.orgId}`);
    const posted = await keysPosted(tx, planned);
    const outcomes = planned.flatMap(({ place, title, request }) => {
      const { chargePence } = termsOf(request);
      const [shift] = request.shifts;
      const state = posted.has(request.uploadKey) ? ('skipped' as const) : ('ready' as const);
      return unlessFaulty(sheet, place, () => {
        if (state === 'ready') checkTimes(tx.now, shift);
        const cost = formatPence(payFor(scheduledMinutes(shift) * request.headcount, chargePence));
        const summary = `${title}. ${countOf(request.headcount, 'person', 'people')}, ${cost}`;
        return { row: place.row, line: place.line, state, summary, request };
      });
    });
    const fresh = outcomes.filter(({ state }) => state === 'ready').map(({ request }) => request);
    const posts = commit && sheet.errors.length === 0 && fresh.length > 0;
    if (posts)
      await startStaffing(
        tx,
        (await createRequests(tx, fresh)).map(({ id }) => id),
      );
    return { ...importReplyOf(outcomes, sheet.errors, posts), unread: sheet.unread };
  });
}

/** One example row, at a site of the provider's own. */
export async function uploadTemplate(ctx: SignedIn): Promise<FileReply> {
  const example: Record<keyof typeof columns, string | number> = {
    site: (await loadNames(ctx)).firstSite,
    role: 'Warehouse operative',
    date: formatAs(addDays(ukDateOf(ctx.now), 7), 'dd/MM/yyyy'),
    startTime: '09:00',
    endTime: '17:00',
    headcount: 2,
    breakMinutes: 0,
    urgent: 'No',
    kit: '',
    safetyNotes: '',
  };
  const keys = Object.keys(columns) as (keyof typeof columns)[];
  return writeCsv(
    'requests-template.csv',
    keys.map((key) => [columns[key].names[0], () => example[key]]),
    [example],
  );
}
