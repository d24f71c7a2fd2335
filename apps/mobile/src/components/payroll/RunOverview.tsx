import {
  payrollRoutes,
  payrollSettingRoutes,
  type Run,
  type RunTotals,
} from '@flexshift/contract/payroll';
import { countOf, formatCount, formatHours, formatPence } from '@flexshift/rules/format';
import type { Concern } from '@flexshift/rules/payroll/concerns';
import { formatTaxYear } from '@flexshift/rules/payroll/tax-year';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { formatPayday } from '../earnings/wording';
import {
  ActionButton,
  Badge,
  Button,
  Callout,
  Card,
  KeyValue,
  Menu,
  MenuRow,
  Row,
  Section,
  Stack,
  Text,
} from '../ui';
import { SettingsSheet } from './SettingsSheet';
import { TaxYearWarning } from './TaxYearWarning';
import { concernWording, runBadge } from './wording';

interface RunOverviewProps {
  run: Run;
  totals: RunTotals;
  onConcern: (concern: Concern) => void;
}

export function RunOverview({ run, totals, onConcern }: RunOverviewProps): ReactNode {
  const badge = runBadge(run);
  return (
    <>
      <Card stripe={badge.tone}>
        <Row spread align="flex-start">
          <Stack grow gap="none">
            <Text variant="figure">{formatPence(totals.netPence)}</Text>
            <Text tone="secondary">
              Net pay for {countOf(totals.lineCount, 'person', 'people')}
            </Text>
          </Stack>
          <Badge {...badge} />
        </Row>
        <Text>
          {formatPayday(run)} · Tax week {run.taxWeek} of {formatTaxYear(run.taxYear)}
        </Text>
      </Card>
      {!run.hasTaxTable && <TaxYearWarning />}
      {run.changeCount > 0 && <Changes run={run} />}
      {(run.state === 'approved' || run.state === 'paid') && totals.lineCount > 0 && (
        <Files run={run} />
      )}
      {totals.lineCount > 0 && <Exceptions run={run} onConcern={onConcern} />}
      {totals.lineCount > 0 && <Totals totals={totals} />}
    </>
  );
}

function Changes({ run: { changes, changeCount, wasApprovalStopped } }: { run: Run }): ReactNode {
  return (
    <Callout
      tone="warning"
      title={
        wasApprovalStopped ? 'Not approved yet: the figures changed' : 'Changed by the last refresh'
      }
      action={changes.map((change) => (
        <KeyValue
          key={change.workerId}
          label={change.workerName}
          hint={
            change.wasGrossPence === change.grossPence
              ? 'Only the deductions changed'
              : `Gross ${formatPence(change.wasGrossPence)} to ${formatPence(change.grossPence)}`
          }
          value={`${formatPence(change.wasNetPence)} to ${formatPence(change.netPence)} net`}
        />
      ))}
    >
      {countOf(changeCount, 'line')} changed
      {changeCount > changes.length ? ', and these are the largest' : ''}. Check, then approve.
    </Callout>
  );
}

function Exceptions({ run, onConcern }: Omit<RunOverviewProps, 'totals'>): ReactNode {
  const nav = useNav();
  const { openCases, shiftsUnderWay, concerns } = run;
  if (openCases + shiftsUnderWay + concerns.length === 0)
    return (
      run.state === 'draft' && (
        <Callout tone="success">Nothing in this run needs a second look.</Callout>
      )
    );
  return (
    <Section
      title="Exceptions"
      hint={run.state === 'draft' ? 'None of these holds up anybody else.' : undefined}
    >
      <Menu>
        {openCases > 0 && (
          <MenuRow
            title="Disputes and reports"
            description="Clocked hours are paid now, and the rest once decided"
            end={formatCount(openCases)}
            onPress={() => nav.go('Exceptions')}
          />
        )}
        {shiftsUnderWay > 0 && (
          <MenuRow
            title="Still on shift"
            description="Approve after they finish, or they wait a week"
            end={formatCount(shiftsUnderWay)}
          />
        )}
        {concerns.map(({ concern, count }) => (
          <MenuRow
            key={concern}
            title={concernWording[concern].label}
            description={concernWording[concern].meaning}
            end={formatCount(count)}
            onPress={() => onConcern(concern)}
          />
        ))}
      </Menu>
    </Section>
  );
}

function Files({ run: { id, heldPence, totals } }: { run: Run }): ReactNode {
  const settings = useApiQuery(payrollSettingRoutes.get).data;
  const [isInSettings, setInSettings] = useState(false);
  const held = heldPence > 0 ? `. Another ${formatPence(heldPence)} is held` : '';
  const files = [
    [
      'bank',
      'Bank payments',
      `${formatPence((totals?.netPence ?? 0) - heldPence)}, to upload to your bank${held}`,
    ],
    ['fps', 'HMRC figures', 'For your filing software, by payday'],
    ['journal', 'Journal', 'For your accounts'],
  ] as const;
  return (
    <Section title="Files" hint="This app neither moves money nor files with HMRC.">
      {settings && !(settings.payeReference && settings.accountsOfficeReference) && (
        <Callout
          tone="warning"
          title="HMRC needs your PAYE and Accounts Office references"
          action={<Button small label="Add references" onPress={() => setInSettings(true)} />}
        >
          Add both before you save the HMRC figures.
        </Callout>
      )}
      {isInSettings && settings && (
        <SettingsSheet settings={settings} onClose={() => setInSettings(false)} />
      )}
      <Menu>
        {files.map(([kind, title, description]) => (
          <MenuRow
            key={kind}
            title={title}
            description={description}
            end={
              <ActionButton
                small
                variant="tinted"
                icon="download"
                label="CSV"
                accessibilityLabel={`${title} CSV`}
                route={payrollRoutes.file}
                input={{ id, kind }}
              />
            }
          />
        ))}
      </Menu>
    </Section>
  );
}

function Totals({ totals }: { totals: RunTotals }): ReactNode {
  const { grossPence, employerNiPence, employerPensionPence } = totals;
  const toHmrcPence =
    totals.taxPence + totals.employeeNiPence + employerNiPence + totals.loansPence;
  return (
    <Section title="Totals">
      <Card>
        <KeyValue
          label="Gross pay"
          hint={`${formatHours(totals.paidMinutes)} worked, and ${formatPence(totals.holidayPaidPence)} of holiday pay`}
          value={formatPence(grossPence)}
        />
        <KeyValue label="Income tax" value={formatPence(-totals.taxPence)} />
        <KeyValue label="National Insurance" value={formatPence(-totals.employeeNiPence)} />
        <KeyValue label="Student loans" value={formatPence(-totals.loansPence)} />
        <KeyValue label="Pension" value={formatPence(-totals.pensionPence)} />
        <KeyValue total label="Net pay" tone="success" value={formatPence(totals.netPence)} />
      </Card>
      <Card>
        <KeyValue label="Employer's National Insurance" value={formatPence(employerNiPence)} />
        <KeyValue label="Employer's pension" value={formatPence(employerPensionPence)} />
        <KeyValue label="Owed to HMRC" value={formatPence(toHmrcPence)} />
        <KeyValue label="Holiday accrued" value={formatPence(totals.holidayAccruedPence)} />
      </Card>
    </Section>
  );
}
