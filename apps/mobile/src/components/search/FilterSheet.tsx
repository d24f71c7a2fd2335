import { searchRoutes, type SearchCriteria } from '@flexshift/contract/search';
import { EVERY_DAY, weekdayName } from '@flexshift/rules/pattern';
import { dayPartNames, formatTally, RADIUS_STEPS, workKindNames } from '@flexshift/rules/search';
import { nationNames } from '@flexshift/rules/vocabulary';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceField, DateField, MoneyField, SwitchField, TextField } from '@/components/form';
import { Callout, IconButton, optionsOf, Sheet, SheetButtons } from '@/components/ui';
import { Deferred } from '@/components/ui/Deferred';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useToday } from '@/hooks/useNow';
import { filtersOf, readCriteria } from './criteria';
import type { ChangeCriteria } from './useCriteria';

const distances = [
  ...RADIUS_STEPS.map((miles) => ({ value: miles, label: `${miles} miles` })),
  { value: 0, label: 'Anywhere in the UK' },
];
const nations = [{ value: '', label: 'Any nation' }, ...optionsOf(nationNames)];
const weekdays = EVERY_DAY.map((day) => ({ value: day, label: weekdayName(day) }));

// A form field that is undefined falls back to its first value, so "no filter" needs one of its own.
const noFilters = {
  postcode: '',
  miles: 0,
  nation: '',
  from: '',
  to: '',
  weekdays: [],
  times: [],
  kinds: [],
  minPayPence: null,
  urgent: false,
  canTake: false,
};
type Filters = Record<keyof typeof noFilters, unknown>;

interface FilterSheetProps {
  criteria: SearchCriteria;
  /** Set by a view that shows only some kinds of work. */
  kinds?: SearchCriteria['kinds'];
  onApply: ChangeCriteria;
  onClose: () => void;
}

export function FilterButton(props: Omit<FilterSheetProps, 'onClose'>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const count = filtersOf(props.criteria).length;
  return (
    <>
      <IconButton icon="sliders" label="Filters" count={count} onPress={() => setOpen(true)} />
      {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

type FormProps = FilterSheetProps & { form: UseFormReturn<Filters> };

function FilterSheet(props: FilterSheetProps): ReactNode {
  const form = useForm<Filters>({ defaultValues: { ...noFilters, ...props.criteria } });
  const footer = (
    <Deferred>
      <CountAndApply {...props} form={form} />
    </Deferred>
  );
  return (
    <Sheet title="Filters" onClose={props.onClose} footer={footer}>
      <FilterFields {...props} form={form} />
    </Sheet>
  );
}

function CountAndApply({ form, criteria, kinds, onApply, onClose }: FormProps): ReactNode {
  const filters = useWatch({ control: form.control });
  const draft = readCriteria({ ...filters, role: criteria.role, sort: criteria.sort });
  const counted = useDebounced({ ...draft, sort: undefined, kinds: kinds ?? draft.kinds }, 300);
  const { data: tally, error } = useApiQuery(searchRoutes.count, counted, { isPrivate: true });

  const isPayUnreadable =
    filters.minPayPence != null && filters.minPayPence !== 0 && !draft.minPayPence;
  const problem = isPayUnreadable
    ? 'Enter the hourly pay in pounds, like 12.50'
    : error?.status === 422 && error.message;
  const label = tally
    ? `Show ${formatTally(tally)} ${tally.count === 1 ? 'result' : 'results'}`
    : 'Show results';

  function apply(): void {
    onClose();
    onApply(draft);
  }

  return (
    <>
      {!!problem && <Callout tone="danger">{problem}</Callout>}
      <SheetButtons
        cancelLabel="Reset"
        onCancel={() => form.reset(noFilters)}
        confirm={{ label, disabled: !!problem, onPress: apply }}
      />
    </>
  );
}

function FilterFields({ form, kinds }: FormProps): ReactNode {
  const today = useToday();
  const { from } = readCriteria({ from: useWatch({ control: form.control, name: 'from' }) });
  return (
    <>
      {!kinds && (
        <ChoiceField
          form={form}
          name="kinds"
          label="Kind of work"
          multiple
          options={optionsOf(workKindNames)}
        />
      )}
      <ChoiceField form={form} name="miles" label="Distance" options={distances} />
      <TextField
        form={form}
        name="postcode"
        kind="postcode"
        label="From postcode"
        placeholder="Your own"
        hint="A full postcode, or its first part"
        maxLength={20}
      />

      <DateField form={form} name="from" label="First date" min={today} />
      <DateField form={form} name="to" label="Last date" min={from ?? today} />

      <ChoiceField form={form} name="weekdays" label="Days" multiple options={weekdays} />
      <ChoiceField
        form={form}
        name="times"
        label="Starts in the"
        hint="Morning is from 05:00, afternoon from 12:00 and night from 18:00"
        multiple
        options={optionsOf(dayPartNames)}
      />
      <ChoiceField form={form} name="nation" label="Nation" options={nations} />
      <MoneyField form={form} name="minPayPence" label="Minimum hourly pay" />
      <SwitchField form={form} name="urgent" label="Only urgent work" />
      <SwitchField
        form={form}
        name="canTake"
        label="Only what I can take"
        hint="Hides clashes, and work that needs a qualification you do not have"
      />
    </>
  );
}
