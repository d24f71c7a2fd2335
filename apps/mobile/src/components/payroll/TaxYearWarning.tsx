import { taxRoutes } from '@flexshift/contract/tax';
import { formatTaxYear } from '@flexshift/rules/payroll/tax-year';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { Button, Callout } from '../ui';

/** Shows from 8 weeks before a tax year that has no figures. */
export function TaxYearWarning(): ReactNode {
  const nav = useNav();
  const canConfirm = useMe().role === 'coordinator';
  const year = useApiQuery(taxRoutes.listYears).data?.yearToConfirm;
  if (!year) return null;
  return (
    <Callout
      tone="warning"
      title={`The tax figures for ${formatTaxYear(year)} need confirming`}
      action={
        canConfirm && (
          <Button
            small
            label="Check the figures"
            onPress={() => nav.go('TaxYear', { year: String(year) })}
          />
        )
      }
    >
      Pay from 6 April {year} cannot be approved until{' '}
      {canConfirm ? 'they are' : 'the agency has confirmed them'}.
    </Callout>
  );
}
