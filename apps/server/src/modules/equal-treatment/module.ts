import { equalTreatmentRoutes } from '@flexshift/contract/equal-treatment';
import { handle, type Module } from '#platform/module';
import { addBreak, listClocks, removeBreak, setComparableRate } from './manage-clocks';

export const equalTreatment: Module = {
  handlers: [
    handle(equalTreatmentRoutes.list, listClocks),
    handle(equalTreatmentRoutes.setRate, setComparableRate),
    handle(equalTreatmentRoutes.addBreak, addBreak),
    handle(equalTreatmentRoutes.removeBreak, removeBreak),
  ],
  invariants: [
    {
      name: 'A timesheet pays at least its comparable rate',
      query: `select count(*) as broken from timesheet t join booking b on b.id = t.booking_id
        where t.base_pay_pence < b.comparable_pay_pence`,
    },
  ],
};
