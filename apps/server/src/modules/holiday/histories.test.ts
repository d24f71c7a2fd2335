import { holidayRoutes, leaveRoutes } from '@flexshift/contract/holiday';
import { absenceRoutes, holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { taxRoutes } from '@flexshift/contract/tax';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { sumOf } from '@flexshift/rules/money';
import { addDays } from '@flexshift/rules/time/dates';
import { addMinutes } from '@flexshift/rules/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setRate } from '#modules/rates/set-rate';
import { payWeek, workDays } from '#test/holiday';
import { ROLE, startWorld } from '#test/world';

// The rules' own property test lives many more histories. This one takes a few through the routes, the locks and payroll.

const turn = fc.record({
  hours: fc.array(fc.integer({ min: 4, max: 12 }), { maxLength: 2 }),
  leaveShare: fc.constantFrom(0, 0.3, 0.6, 1),
  event: fc.constantFrom('none', 'none', 'recount', 'sickness', 'changeMethod', 'correction'),
  size: fc.integer({ min: 1, max: 12 }),
});
const week = fc.record({
  gap: fc.integer({ min: 1, max: 13 }),
  rate: fc.integer({ min: 1400, max: 2400 }),
  turns: fc.tuple(turn, turn),
});

test(
  'three random years keep every balance whole, and close against payroll',
  { timeout: 120_000 },
  async () => {
    const [weeks = []] = fc.sample(fc.array(week, { minLength: 24, maxLength: 24 }), 1);
    const world = await startWorld('2025-04-01T09:00');
    const { call } = world.coordinator;
    const [table] = (await call(taxRoutes.listYears)).items;
    const people = await Promise.all(
      [0, 1].map(async () => ({
        seeker: await world.seeker(),
        sheets: [] as Awaited<ReturnType<typeof workDays>>,
        rolledUp: false,
      })),
    );
    const stretch = 156 / sumOf(weeks, ({ gap }) => gap);
    let [monday, paidPence, taxYear] = ['2025-04-07', 0, table!.year];

    for (const { gap, rate, turns } of weeks) {
      world.setTime(`${monday}T13:00`);
      while (addDays(monday, 11) >= `${taxYear + 1}-04-06`)
        await call(taxRoutes.confirmYear, { ...table!, year: ++taxYear });
      await setRate(world.context(), { role: ROLE, effectiveFrom: monday, basePayPence: rate });
      const floors = [];
      for (const [index, person] of people.entries()) {
        const { hours, leaveShare, event, size } = turns[index]!;
        const { seeker, sheets } = person;
        const workerId = seeker.id;
        if (event === 'changeMethod')
          await seeker.call(holidayRoutes.setMethod, {
            rolledUp: (person.rolledUp = !person.rolledUp),
          });
        if (hours.length > 0)
          sheets.push(...(await workDays(world, seeker, addDays(monday, 2), hours)));
        if (event === 'sickness')
          await call(absenceRoutes.record, {
            workerId,
            kind: 'sick',
            startsOn: monday,
            endsOn: addDays(monday, 1),
          });

        const free = (await seeker.call(leaveRoutes.options, {})).freeMinutes;
        const minutes = Math.min(Math.floor(free * leaveShare), 720);
        const sheet = sheets.at(-3);
        await Promise.all([
          ...[5, 6].map((day) =>
            seeker.send(leaveRoutes.book, { dates: [addDays(monday, day)], minutes }),
          ),
          event === 'recount' &&
            sheet &&
            call(timesheetRoutes.changeHours, {
              id: sheet.id,
              finishedAt: addMinutes(sheet.countedFrom, size * 60),
              reason: 'Recounted',
            }),
          event === 'correction' &&
            call(holidayAdminRoutes.correct, {
              workerId,
              pence: -400 * size,
              minutes: -20 * size,
              reason: 'Audit',
            }),
        ]);

        const { balance } = await seeker.call(holidayRoutes.summary, {});
        expect(Math.min(...Object.values(balance).map(Number))).toBeGreaterThanOrEqual(0);
        const worked = await world.db
          .selectFrom('timesheet')
          .select(['grossPence', 'paidMinutes'])
          .where('workerId', '=', workerId)
          .where('weekStart', '>', addDays(monday, -7 * 104))
          .execute();
        const statutory =
          (balance.reservedMinutes * sumOf(worked, (row) => row.grossPence)) /
          sumOf(worked, (row) => row.paidMinutes);
        floors.push(Math.max(balance.reservedPence, Math.round(statutory) || 0));
      }

      const lineOf = await payWeek(world, monday);
      for (const [index, { seeker }] of people.entries()) {
        const paid = lineOf(seeker)?.holidayPaidPence ?? 0;
        expect(paid).toBeGreaterThanOrEqual(floors[index]!);
        paidPence += paid;
      }
      monday = addDays(monday, 7 * Math.max(1, Math.round(gap * stretch)));
    }

    let carried = (await call(holidayAdminRoutes.report, { year: 2024 })).closing;
    let reported = 0;
    for (const year of [2025, 2026, 2027, 2028]) {
      const { opening, accrued, adjusted, paid, closing, payroll, reconciles } = await call(
        holidayAdminRoutes.report,
        { year },
      );
      expect([opening, reconciles]).toEqual([carried, true]);
      expect(opening.pence + accrued.pence + adjusted.pence - paid.pence).toBe(closing.pence);
      carried = closing;
      reported += payroll.ledgerPaidPence;
    }
    expect(paidPence).toBeGreaterThan(0);
    expect(reported).toBe(paidPence);
  },
);
