import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import type { HolidayEntry, holidayRoutes } from '@flexshift/contract/holiday';
import { formatDate, formatDuration, formatPence } from '@flexshift/rules/format';
import { entryNames } from '@flexshift/rules/holiday/books';
import type { SignedIn } from '#platform/context';
import { writePdf, type PdfBlock } from '#platform/files/pdf';
import { writeCsv } from '#platform/files/write-csv';
import { entryColumns } from './entry-columns';
import { findHolder } from './holder';
import { reportYear, type YearReport } from './leave-year';
import { selectEntries } from './list-entries';

const AMOUNT_COLUMNS = [
  { title: 'Money', align: 'right' },
  { title: 'Leave', align: 'right' },
] as const;

function totalsOf(report: YearReport): PdfBlock[] {
  const line = (label: string, { pence, minutes }: YearReport['opening']): string[] => [
    label,
    formatPence(pence),
    formatDuration(minutes),
  ];
  const rows = [
    line('Carried over', report.opening),
    line('Built up', report.accrued),
    line('Opening balance, corrections and write-offs', report.adjusted),
    line('Less paid', report.paid),
  ];
  return [
    {
      table: {
        columns: [{ title: 'This leave year', share: 4 }, ...AMOUNT_COLUMNS],
        rows,
        totals: [line('Balance', report.closing)],
      },
    },
    {
      text: `Top-ups to average hourly pay came to a further ${formatPence(report.topUpPence)}. The balance carries over in full.`,
    },
  ];
}

function rowOf({ kind, shift, working, ...entry }: HolidayEntry): string[] {
  const title = shift
    ? `${entryNames[kind]}: ${shift.siteName}, ${formatDate(shift.workDate)}`
    : entryNames[kind];
  const time = entry.prepaidMinutes
    ? `${formatDuration(entry.prepaidMinutes)}, already paid`
    : formatDuration(entry.minutes);
  return [formatDate(entry.postedOn), `${title}\n${working}`, formatPence(entry.pence), time];
}

export async function writeStatement(
  ctx: SignedIn,
  input: InputOf<typeof holidayRoutes.statement>,
): Promise<FileReply> {
  const holder = await findHolder(ctx, input);
  const report = await reportYear(ctx, input.year, holder.id);
  const { from, to, name } = report.leaveYear;
  const entries = await selectEntries(ctx)
    .where('workerId', '=', holder.id)
    .where('postedOn', '>=', from)
    .where('postedOn', '<=', to)
    .orderBy('id')
    .execute();
  const fileName = `holiday-statement-${name.replace('/', '-')}.${input.format}`;

  if (input.format === 'csv') {
    const carried: HolidayEntry = {
      ...report.opening,
      id: 0,
      kind: 'opening',
      postedOn: from,
      working: 'Carried over from earlier years',
      prepaidMinutes: 0,
      topUpPence: 0,
      weekStart: null,
      sourceId: null,
      shift: null,
    };
    return writeCsv(fileName, entryColumns, [carried, ...entries]);
  }
  const employer = await ctx.db
    .selectFrom('tenant')
    .select('name')
    .where('id', '=', ctx.tenantId)
    .executeTakeFirstOrThrow();
  const columns = [{ title: 'Posted' }, { title: 'Entry', share: 4.5 }, ...AMOUNT_COLUMNS];
  return writePdf({
    fileName,
    title: `Holiday statement ${name}`,
    subtitle: `${formatDate(from)} to ${formatDate(to)}`,
    blocks: [
      {
        facts: [
          ['Worker', holder.name],
          ['Employer', employer.name],
        ],
      },
      ...totalsOf(report),
      { heading: 'Every entry' },
      entries.length > 0
        ? { table: { columns, rows: entries.map(rowOf) } }
        : { text: 'There were none in this year.' },
    ],
  });
}
