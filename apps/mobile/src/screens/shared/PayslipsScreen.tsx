import { payslipRoutes } from '@flexshift/contract/earnings';
import { formatPence } from '@flexshift/rules/format';
import { formatTaxYear } from '@flexshift/rules/payroll/tax-year';
import { useState, type ReactNode } from 'react';
import { PayslipCard } from '@/components/earnings/PayslipCard';
import { Chips, Figures, ListScreen } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';

export default function PayslipsScreen({ workerId }: { workerId?: string }): ReactNode {
  const [taxYear, setTaxYear] = useState<number>();
  const list = useApiList(payslipRoutes.list, { workerId, taxYear }, { keepPrevious: true });
  const year = list.data;
  return (
    <ListScreen
      title="Payslips"
      list={list}
      loading="Loading payslips…"
      empty={{
        icon: 'file-text',
        title: 'No payslips yet',
        hint: "One appears here when a week's pay is approved.",
      }}
      header={
        !!year?.items.length && (
          <>
            <Chips
              scroll
              label="Tax year"
              options={year.taxYears.map((value) => ({ value, label: formatTaxYear(value) }))}
              value={year.taxYear}
              onChange={setTaxYear}
            />
            <Figures
              items={[
                { label: 'Gross', value: formatPence(year.totals.grossPence) },
                { label: 'Income tax', value: formatPence(year.totals.taxPence) },
                { label: 'Take-home', value: formatPence(year.totals.netPence), tone: 'success' },
              ]}
            />
          </>
        )
      }
      renderItem={(payslip) => <PayslipCard payslip={payslip} workerId={workerId} />}
    />
  );
}
