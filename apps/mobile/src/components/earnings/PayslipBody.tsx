import type { Explained, Payslip } from '@flexshift/contract/earnings';
import { formatDuration, formatHours, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useNav } from '@/navigation/useNav';
import { Badge, Callout, Card, KeyValue, Row, Section, Stack, Text, Touchable } from '../ui';
import { formatPayday, formatPayWeek, payslipBadges } from './wording';

function Item({ item, isTaken }: { item: Explained; isTaken?: boolean }): ReactNode {
  const value = formatPence(isTaken ? -item.pence : item.pence);
  return (
    <KeyValue
      label={item.label}
      hint={item.working.join('\n')}
      value={isTaken && item.pence < 0 ? `+${value}` : value}
    />
  );
}

function Items({ items, isTaken }: { items: Explained[]; isTaken?: boolean }): ReactNode {
  return items.map((item, index) => <Item key={index} item={item} isTaken={isTaken} />);
}

/** `children` go under the headline. */
export function PayslipBody({
  payslip,
  children,
}: {
  payslip: Payslip;
  children: ReactNode;
}): ReactNode {
  const nav = useNav();
  const { holiday, minimumWageCheck, employerCosts } = payslip;
  const badge = payslipBadges[payslip.state];
  return (
    <>
      <Card stripe={badge.tone}>
        <Row folds spread align="flex-start">
          <Stack grow gap="none">
            <Text variant="title">{payslip.workerName}</Text>
            <Text tone="secondary">{formatPayWeek(payslip.weekStart)}</Text>
          </Stack>
          <Badge {...badge} />
        </Row>
        <Stack gap="none">
          <Text variant="display">{formatPence(payslip.netPence)}</Text>
          <Text tone="secondary">Take-home pay · {formatPayday(payslip)}</Text>
        </Stack>
      </Card>
      {children}

      <Section
        title="Pay"
        hint={payslip.shifts.length > 0 ? 'Tap a shift to check or query it.' : undefined}
      >
        <Card>
          {payslip.shifts.map((shift) => (
            <Touchable
              key={shift.timesheetId}
              onPress={() => nav.go('Timesheet', { id: shift.timesheetId })}
            >
              <Item item={shift} />
            </Touchable>
          ))}
          <Items items={payslip.additions} />
          <KeyValue
            total
            label="Gross pay"
            hint={`${formatHours(payslip.paidMinutes)} worked`}
            value={formatPence(payslip.grossPence)}
          />
        </Card>
        {!!minimumWageCheck && (
          <Callout tone="success" title="Above the minimum wage">
            {minimumWageCheck}
          </Callout>
        )}
      </Section>

      <Section title="Deductions">
        <Card>
          <Items isTaken items={payslip.deductions} />
          <KeyValue total label="Net pay" tone="success" value={formatPence(payslip.netPence)} />
        </Card>
      </Section>

      <Section title="Holiday">
        <Card>
          <KeyValue label="Accrued on this payslip" value={formatPence(holiday.accruedPence)} />
          <KeyValue
            label="Balance after it"
            hint={`${formatDuration(holiday.balanceMinutes)} of leave`}
            value={formatPence(holiday.balancePence)}
          />
        </Card>
      </Section>

      <Section title="Tax year so far" hint="In this job, with this payslip.">
        <Card>
          <Items items={payslip.yearToDate} />
        </Card>
      </Section>

      {employerCosts.length > 0 && (
        <Section title="Also paid by the employer" hint="None of this comes out of pay.">
          <Card>
            <Items items={employerCosts} />
          </Card>
        </Section>
      )}

      <Section title="Details">
        <Card>
          <KeyValue label="Employer" value={payslip.employer} />
          {payslip.facts.map((fact) => (
            <KeyValue key={fact.label} {...fact} />
          ))}
        </Card>
      </Section>
    </>
  );
}
