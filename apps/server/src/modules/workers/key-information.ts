import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import type { applicationRoutes, KeyInformation } from '@flexshift/contract/workers';
import { formatDate, formatHours, formatPence } from '@flexshift/rules/format';
import { holidayPayFor, payFor } from '@flexshift/rules/money';
import { bandOn, minimumWageOn } from '@flexshift/rules/pay-rate';
import { takeHomeExample } from '@flexshift/rules/payroll/example';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { HOUR, ukDateOf } from '@flexshift/rules/time/instants';
import { readTenant } from '#modules/accounts/settings';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { SignedIn } from '#platform/context';
import { writePdf } from '#platform/files/pdf';
import { keyInformationSections, termsSections } from './engagement-wording';
import { findWorker } from './find-worker';

const EXAMPLE_MINUTES = 35 * HOUR;

function exampleWeek(hourlyPence: number, today: PlainDate): KeyInformation['example'] {
  const grossPence = payFor(EXAMPLE_MINUTES, hourlyPence);
  const { taxPence, employeeNiPence, pensionPence, netPence } = takeHomeExample(grossPence, today);
  const holiday = formatPence(holidayPayFor(EXAMPLE_MINUTES, hourlyPence));
  const lines: [string, number][] = [
    [
      `${formatHours(EXAMPLE_MINUTES)} at ${formatPence(hourlyPence)}, which also builds up ${holiday} of holiday pay`,
      grossPence,
    ],
    ['Income tax, on the standard code', -taxPence],
    ['National Insurance', -employeeNiPence],
    ['Workplace pension, if you are in it', -pensionPence],
    ['Take-home pay', netPence],
  ];
  return lines.map(([label, pence]) => ({ label, value: formatPence(pence) }));
}

export async function keyInformationFor(ctx: SignedIn): Promise<KeyInformation> {
  const { dob, nation } = await findWorker(ctx, ctx.actor.id);
  const { name, address, contactEmail } = await readTenant(ctx);
  const { minimumWages } = await loadPayTables(ctx);
  const today = ukDateOf(ctx.now);
  const lowestPence = minimumWageOn(minimumWages, bandOn(dob, today), today) + 1;
  const engagement = {
    agency: name,
    contact: [address, contactEmail].filter(Boolean).join('\n'),
    lowestRate: formatPence(lowestPence),
    isInNorthernIreland: nation === 'northernIreland',
  };
  return {
    sections: keyInformationSections(engagement),
    example: exampleWeek(lowestPence, today),
    terms: termsSections(engagement),
  };
}

export async function writeDocument(
  ctx: SignedIn,
  { document }: InputOf<typeof applicationRoutes.document>,
): Promise<FileReply> {
  const { sections, example, terms } = await keyInformationFor(ctx);
  const isTerms = document === 'terms';
  const title = isTerms ? 'Terms of engagement' : 'Key Information Document';
  const facts = example.map(({ label, value }): [string, string] => [label, value]);
  return writePdf({
    fileName: `${title}.pdf`,
    title,
    subtitle: `For ${(await findWorker(ctx, ctx.actor.id)).name}, ${formatDate(ctx.now)}`,
    blocks: [
      ...(isTerms ? terms : sections).flatMap(({ heading, text }) => [{ heading }, { text }]),
      ...(isTerms ? [] : [{ heading: 'An example week' }, { facts }]),
    ],
  });
}
