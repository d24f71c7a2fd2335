import { taxRoutes } from '@flexshift/contract/tax';
import { formatPence } from '@flexshift/rules/format';
import { formatTaxYear } from '@flexshift/rules/payroll/tax-year';
import type { ReactNode } from 'react';
import { TaxYearWarning } from '@/components/payroll/TaxYearWarning';
import { Button, Menu, MenuRow, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

export default function TaxYearsScreen(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(taxRoutes.listYears);
  const open = (year: number): void => nav.go('TaxYear', { year: String(year) });
  return (
    <Screen title="Tax years">
      <QueryView query={query} loading="Loading tax years…">
        {({ items, yearToConfirm }) => {
          const nextYear = (items[0]?.year ?? 0) + 1;
          return (
            <>
              <TaxYearWarning />
              <Menu>
                {items.map(({ year, standardCode, nationalInsurance: ni }) => (
                  <MenuRow
                    key={year}
                    icon="calendar"
                    title={formatTaxYear(year)}
                    description={`Code ${standardCode}L · National Insurance ${ni.mainPercent}% above ${formatPence(ni.primaryThresholdPence)} a week`}
                    onPress={() => open(year)}
                  />
                ))}
              </Menu>
              {yearToConfirm !== nextYear && (
                <Button
                  variant="tinted"
                  icon="plus"
                  label={`Add ${formatTaxYear(nextYear)}`}
                  onPress={() => open(nextYear)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
