import type { RequestInput } from '@flexshift/contract/requests';
import { MAX_TRAVELLERS_COUNTED, staffingRoutes } from '@flexshift/contract/staffing';
import { formatCount } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { SwitchField, type FieldProps } from '@/components/form';
import { Callout, Card, Figures, QueryView, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { UpliftCapField } from './UpliftCapField';

interface ReachPanelProps<Values extends FieldValues> {
  /** It has `hardToStaff` and `upliftCapPence` fields. */
  form: FieldProps<Values>['form'];
  /** Null until the form describes a request. */
  request: RequestInput | null | undefined;
}

function Reach<Values extends FieldValues>({
  form,
  request,
}: ReachPanelProps<Values> & { request: RequestInput }): ReactNode {
  const { upliftCapPence, hardToStaff, kit, safetyNotes, ...work } = request;
  const query = useApiQuery(staffingRoutes.reach, useDebounced(work), {
    keepPrevious: true,
    isPrivate: true,
  });
  const flag = 'hardToStaff' as Path<Values>;
  const [isFlagged, capPence] = useWatch({
    control: form.control,
    name: [flag, 'upliftCapPence' as Path<Values>],
  });
  // The form says what is wrong with a request that cannot be posted.
  if (query.error && !query.error.isTemporary) return null;
  return (
    <Section title="Who could take it" hint="Qualified seekers who are free at these times">
      <QueryView query={query} loading="Counting seekers…">
        {(reach) => (
          <>
            <Figures
              items={[
                { label: 'within 10 miles', value: formatCount(reach.within10) },
                {
                  label: 'within 25 miles',
                  value: formatCount(reach.within25),
                  tone: reach.hardReason ? 'warning' : 'success',
                },
                { label: 'within 50 miles', value: formatCount(reach.within50) },
                {
                  label: 'would go on a Hub trip',
                  value:
                    formatCount(reach.wouldTravel) +
                    (reach.wouldTravel < MAX_TRAVELLERS_COUNTED ? '' : '+'),
                },
              ]}
            />
            {!!reach.hardReason && (
              <Callout tone="warning" title="Hard to staff">
                {reach.hardReason} We will ask your favourites, then search further afield, and
                bring in a coordinator if gaps remain.
              </Callout>
            )}
            <Card>
              {!reach.hardReason && (
                <SwitchField
                  form={form}
                  name={flag}
                  label="Treat as hard to staff"
                  hint="We keep searching while gaps remain"
                />
              )}
              {!!(reach.hardReason || isFlagged || capPence) && (
                <UpliftCapField form={form} ratePence={reach.ratePence} minutes={reach.minutes} />
              )}
            </Card>
          </>
        )}
      </QueryView>
    </Section>
  );
}

/** Tells a provider how hard a request will be before they post it. */
export function ReachPanel<Values extends FieldValues>({
  form,
  request,
}: ReachPanelProps<Values>): ReactNode {
  return request ? <Reach form={form} request={request} /> : null;
}
