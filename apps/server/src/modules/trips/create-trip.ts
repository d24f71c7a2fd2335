import type { InputOf } from '@flexshift/contract/core/route';
import type { tripRoutes } from '@flexshift/contract/trips';
import { addDays } from '@flexshift/rules/time/dates';
import { addMinutes, ukInstant, type Instant } from '@flexshift/rules/time/instants';
import { HUB_DAY_MINUTES } from '@flexshift/rules/trip-runs';
import type { Qualification } from '@flexshift/rules/vocabulary';
import { createRequest } from '#modules/requests/create-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

/** What a trip keeps from the request whose gaps it covers. */
interface Source {
  qualifications?: Qualification[];
  sourceShiftIds?: string[];
}

export function createTrip(
  ctx: Context,
  input: InputOf<typeof tripRoutes.create>,
  { qualifications, sourceShiftIds }: Source = {},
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
      qualifications,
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
        sourceShiftIds,
        sourcePlaces: sourceShiftIds ? capacity : 0,
      })
      .execute();
    return { id };
  });
}
