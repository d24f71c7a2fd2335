import { earningsRoutes, payslipRoutes, type Earnings } from '@flexshift/contract/earnings';
import {
  formatAs,
  formatDay,
  formatDuration,
  formatHours,
  formatPence,
} from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { PayslipCard } from '@/components/earnings/PayslipCard';
import { ShiftPayCard } from '@/components/earnings/ShiftPayCard';
import {
  BarChart,
  Button,
  Callout,
  Card,
  KeyValue,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const SHOWN = 3;

export default function EarningsScreen(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(earningsRoutes.summary);
  return (
    <Screen title="Earnings">
      <QueryView query={query} loading="Adding up your pay…">
        {({ week, lastWeek, holiday, recentWeeks, latestPayslip, hasPayDetails }) => (
          <>
            {!hasPayDetails && (
              <Callout
                tone="warning"
                title="Finish your pay details"
                action={
                  <Button small label="Add pay details" onPress={() => nav.go('PayDetails')} />
                }
              >
                We need your bank details to pay you, and your tax details to take the right tax.
              </Callout>
            )}
            {latestPayslip && <PayslipCard heading="Latest payslip" payslip={latestPayslip} />}
            {lastWeek && (
              <Callout icon="clock">
                Last week's {formatPence(lastWeek.grossPence)}, before tax, is due on{' '}
                {formatDay(lastWeek.payday)}.
              </Callout>
            )}
            <ThisWeek week={week} />
            <Holiday holiday={holiday} />
            <RecentShifts />
            {recentWeeks.some(({ grossPence }) => grossPence > 0) && (
              <Section title="Recent weeks" hint="Pay for work, before tax.">
                <Card>
                  <BarChart
                    label="Pay in recent weeks"
                    format={formatPence}
                    bars={recentWeeks.map(({ weekStart, grossPence }) => ({
                      label: formatAs(weekStart, 'd LLL'),
                      value: grossPence,
                      tone: weekStart === week.weekStart ? 'warning' : 'primary',
                    }))}
                  />
                </Card>
              </Section>
            )}
            <RecentPayslips />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ThisWeek({ week }: Pick<Earnings, 'week'>): ReactNode {
  return (
    <Card testID="this-week">
      <Stack gap="none">
        <Text variant="overline">This week so far</Text>
        <Text variant="display">{formatPence(week.takeHomePence)}</Text>
        <Text tone="secondary">Estimated take-home, paid {formatDay(week.payday)}</Text>
      </Stack>
      <KeyValue label="Hours this week" value={formatHours(week.paidMinutes)} />
      <KeyValue label="Gross pay" value={formatPence(week.grossPence)} />
      {week.rolledUpPence > 0 && (
        <KeyValue label="Rolled-up holiday pay" value={`+${formatPence(week.rolledUpPence)}`} />
      )}
      {week.leavePence > 0 && (
        <KeyValue label="Holiday pay" value={`+${formatPence(week.leavePence)}`} />
      )}
      {!!week.adjustmentPence && (
        <KeyValue
          label="Adjustments"
          value={`${week.adjustmentPence > 0 ? '+' : ''}${formatPence(week.adjustmentPence)}`}
        />
      )}
      {week.taxRefundPence > 0 && (
        <KeyValue
          label="Tax refund"
          hint="You have paid more tax this year than is due so far. It shrinks as you earn more."
          value={`+${formatPence(week.taxRefundPence)}`}
        />
      )}
      {week.deductedPence > 0 && (
        <KeyValue label="Tax and other deductions" value={formatPence(-week.deductedPence)} />
      )}
      <KeyValue label="Holiday accrued" value={formatPence(week.holidayAccruedPence)} />
    </Card>
  );
}

function Holiday({ holiday }: Pick<Earnings, 'holiday'>): ReactNode {
  const nav = useNav();
  return (
    <Card>
      <Stack gap="none">
        <Row spread>
          <Text variant="title">Holiday balance</Text>
          <Text variant="section">{formatPence(holiday.balancePence)}</Text>
        </Row>
        <Text tone="secondary">
          {formatDuration(holiday.balanceMinutes)} of leave, with{' '}
          {formatDuration(holiday.availableMinutes)} ready to book
        </Text>
      </Stack>
      <Row wrap>
        <Button
          small
          variant="tinted"
          label="Request holiday pay"
          onPress={() => nav.openLink('/holiday/request')}
        />
        <Button small variant="link" label="See holiday" onPress={() => nav.openLink('/holiday')} />
      </Row>
    </Card>
  );
}

function RecentShifts(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(earningsRoutes.shifts, { limit: SHOWN });
  const seeAll = (
    <Button small variant="link" label="All shifts" onPress={() => nav.go('ShiftPay')} />
  );
  return (
    <Section title="Shifts" action={!!query.data?.nextCursor && seeAll}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">
              Each shift that you work appears here, with its pay and its payday.
            </Text>
          ) : (
            items.map((shift) => <ShiftPayCard key={shift.id} shift={shift} />)
          )
        }
      </QueryView>
    </Section>
  );
}

function RecentPayslips(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(payslipRoutes.list);
  const seeAll = (
    <Button small variant="link" label="All payslips" onPress={() => nav.go('Payslips')} />
  );
  return (
    <Section title="Payslips" action={!!query.data?.items.length && seeAll}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">
              Your first payslip comes in the week after your first shift.
            </Text>
          ) : (
            items
              .slice(0, SHOWN)
              .map((payslip) => <PayslipCard key={payslip.id} payslip={payslip} />)
          )
        }
      </QueryView>
    </Section>
  );
}
