import type { InputOf } from '@flexshift/contract/core/route';
import type { tripRoutes } from '@flexshift/contract/trips';
import { addDays } from '@flexshift/rules/time/dates';
import { addMinutes, HOUR, ukInstant, type Instant } from '@flexshift/rules/time/instants';
import { createRequest } from '#modules/requests/create-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

const HUB_DAY_MINUTES = 12 * HOUR;

export function createTrip(
  ctx: Context,
  input: InputOf<typeof tripRoutes.create>,
): Promise<{ id: string }> {
  const {
    siteId,
    role,
    days,
    capacity,
    kit,
    safetyNotes,
    pickupPoint,
    returnPoint,
    accommodation,
  } = input;
  const startOf = (day: number): Instant =>
    ukInstant(addDays(input.startDate, day), input.startTime);
  const shifts = Array.from({ length: days }, (_, day) => {
    const endsAt = addMinutes(startOf(day), HUB_DAY_MINUTES);
    return {
      startsAt: startOf(day),
      endsAt,
      blocksUntil: day === days - 1 ? endsAt : startOf(day + 1),
    };
  });
  return inTransaction(ctx, async (tx) => {
    const { id } = await createRequest(tx, {
      siteId,
      roleId: role,
      kind: 'hub',
      headcount: capacity,
      shifts,
      kit,
      safetyNotes,
    });
    await tx.db
      .insertInto('trip')
      .values({
        id,
        tenantId: tx.tenantId,
        startsAt: startOf(0),
        pickupPoint,
        returnPoint,
        accommodation,
      })
      .execute();
    return { id };
  });
}
