import { rateRoutes } from '@flexshift/contract/rates';
import { countOf, formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';
import { Button, Callout } from '../ui';

/** Shows nothing until the minimum wage is within eight weeks of overtaking a rate. */
export function RateWarnings({ linked = true }: { linked?: boolean }): ReactNode {
  const nav = useNav();
  const today = useToday();
  const rates = useApiQuery(rateRoutes.list).data?.items ?? [];
  const dates = rates.flatMap(({ warning }) => warning?.overtakenOn ?? []).sort();
  const [first] = dates;
  if (!first) return null;
  const count = countOf(dates.length, 'rate');
  return (
    <Callout
      tone="warning"
      title={
        first > today
          ? `The minimum wage overtakes ${count} on ${formatDate(first)}`
          : `The minimum wage has overtaken ${count}`
      }
      action={
        linked && (
          <Button label="Review rates" variant="secondary" small onPress={() => nav.go('Rates')} />
        )
      }
    >
      Until a higher rate is set, that work is paid the minimum wage plus 1p.
    </Callout>
  );
}
