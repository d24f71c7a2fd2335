import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { countOf, formatAs, formatCount, formatPence } from '@flexshift/rules/format';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { HOUR } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { DateField, FormSheet, NumberField, SelectField } from '@/components/form';
import { Callout, Figures, Menu, MenuRow, QueryView, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';
import { RollForward } from './RollForward';

const SIX_YEARS_IN_DAYS = 2192;

const months = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatAs(`2000-${String(index + 1).padStart(2, '0')}-01`, 'LLLL'),
}));

function Tools({ yearStart }: { yearStart: PlainDate }): ReactNode {
  const nav = useNav();
  const today = useToday();
  const [sheet, setSheet] = useState<'records' | 'year' | null>(null);
  const close = (): void => setSheet(null);
  const exportBalances = useApiMutation(holidayAdminRoutes.exportBalances);
  return (
    <>
      <Menu>
        <MenuRow
          icon="archive"
          title="Export records"
          description="Six years of leave and holiday pay"
          onPress={() => setSheet('records')}
        />
        <MenuRow
          icon="download"
          title="Export balances"
          description={
            exportBalances.isPending ? 'Preparing the file…' : "Everyone's balance today"
          }
          onPress={() => exportBalances.mutate({})}
        />
        <MenuRow
          icon="upload"
          title="Import opening balances"
          description="From your old system, as CSV"
          onPress={() => nav.go('HolidayImport')}
        />
        <MenuRow
          icon="calendar"
          title="Leave year"
          description={`Starts on ${formatAs(yearStart, 'd LLLL')}`}
          onPress={() => setSheet('year')}
        />
      </Menu>
      {sheet === 'records' && (
        <FormSheet
          route={holidayAdminRoutes.exportRecords}
          defaults={{ from: addDays(today, -SIX_YEARS_IN_DAYS), to: today }}
          title="Export records"
          submitLabel="Export"
          busyLabel="Preparing…"
          onClose={close}
        >
          {(form) => (
            <>
              <DateField form={form} name="from" label="From" />
              <DateField form={form} name="to" label="To" />
            </>
          )}
        </FormSheet>
      )}
      {sheet === 'year' && (
        <FormSheet
          route={holidayAdminRoutes.setYear}
          defaults={{
            startMonth: Number(yearStart.slice(5, 7)),
            startDay: Number(yearStart.slice(8)),
          }}
          title="When the leave year starts"
          submitLabel="Save"
          success="Leave year saved"
          onClose={close}
        >
          {(form) => (
            <>
              <NumberField form={form} name="startDay" label="Day" />
              <SelectField form={form} name="startMonth" label="Month" options={months} />
              <Text variant="caption">
                No balance changes. Statements follow this date, and those with leave left are
                reminded 8 and 4 weeks before the year ends.
              </Text>
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}

export function LiabilityReport(): ReactNode {
  const [year, setYear] = useState<number>();
  const query = useApiQuery(holidayAdminRoutes.report, { year }, { keepPrevious: true });
  return (
    <QueryView query={query} loading="Adding it up…">
      {({ liability, payroll, reconciles, ...report }) => (
        <>
          <Figures
            items={[
              { label: 'Owed today', value: formatPence(liability.pence), tone: 'primary' },
              { label: 'Hours of leave', value: formatCount(Math.round(liability.minutes / HOUR)) },
              { label: 'People', value: formatCount(liability.workerCount) },
            ]}
          />
          <RollForward
            report={report}
            onYear={setYear}
            chart={{ title: 'Owed at the end of each month', value: 'closingPence' }}
          >
            <Callout
              tone={reconciles ? 'success' : 'danger'}
              title={reconciles ? 'Agrees with payroll' : 'Does not agree with payroll'}
            >
              {`${countOf(payroll.runCount, 'approved run')} paid ${formatPence(payroll.paidPence)} of holiday. The ledger shows ${formatPence(payroll.ledgerPaidPence)}, with top-ups.`}
            </Callout>
          </RollForward>
          <Tools yearStart={report.leaveYear.from} />
        </>
      )}
    </QueryView>
  );
}
