import type { InputOf } from '@flexshift/contract/core/route';
import type { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { formatDuration, formatPence } from '@flexshift/rules/format';
import { correct } from '@flexshift/rules/holiday/correction';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';
import { changeBooks } from './books';
import { findHolder } from './holder';

export function correctHoliday(
  ctx: SignedIn,
  input: InputOf<typeof holidayAdminRoutes.correct>,
): Promise<{ wroteOff: boolean }> {
  const { pence = 0, minutes = 0, reason } = input;
  return inTransaction(ctx, async (tx) => {
    const { id } = await findHolder(tx, input);
    if (pence === 0 && minutes === 0)
      throw invalid('invalid_input', 'Enter an amount of money, of time, or both', 'pence');
    const wroteOff = await changeBooks(tx, id, (books) =>
      correct(books, { pence, minutes, working: reason }),
    );
    const summary = `Holiday corrected by ${formatPence(pence)} and ${formatDuration(minutes)}`;
    await recordAudit(tx, { subject: 'holiday', subjectId: id, summary });
    await notify(tx, [id], {
      kind: 'holiday',
      title: summary,
      body: reason,
      link: '/holiday/ledger',
    });
    return { wroteOff };
  });
}
