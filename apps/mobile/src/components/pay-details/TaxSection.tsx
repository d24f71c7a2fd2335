import { payDetailRoutes, type PayDetails } from '@flexshift/contract/pay-details';
import { formatDate } from '@flexshift/rules/format';
import { niCategoryNames } from '@flexshift/rules/payroll/national-insurance';
import { studentLoanNames } from '@flexshift/rules/payroll/tax-year';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '../form';
import { Card, KeyValue, Section, Text } from '../ui';
import { StarterForm } from './StarterForm';

/** `children` are a manager's extra actions. */
export function TaxSection({
  details,
  children,
}: {
  details: PayDetails;
  children?: ReactNode;
}): ReactNode {
  const { workerId, starter, niNumber, niCategory, studentLoanPlan, codeNotices } = details;
  const isKnown = starter !== null || codeNotices.length > 0;
  const loans = [
    studentLoanPlan && studentLoanNames[studentLoanPlan],
    details.hasPostgraduateLoan && 'Postgraduate',
  ];
  return (
    <>
      <Section title="Tax">
        <Card stripe={isKnown ? 'success' : 'warning'}>
          {!isKnown && <Text>Without a P45 or a starter statement, every pound is taxed.</Text>}
          <KeyValue label="Tax code" hint="For the next payslip" value={details.taxCode} />
          {codeNotices.map(({ effectiveFrom, taxCode }) => (
            <KeyValue
              key={effectiveFrom}
              label={`Code from ${formatDate(effectiveFrom)}`}
              value={taxCode}
            />
          ))}
          {starter && (
            <KeyValue
              label="Started with"
              value={
                starter.p45LeftOn
                  ? `P45 of ${formatDate(starter.p45LeftOn)}`
                  : `Statement ${starter.kind}`
              }
            />
          )}
          <KeyValue label="Student loans" value={loans.filter(Boolean).join(' and ') || 'None'} />
          {details.canChangeStarter ? (
            <StarterForm details={details} />
          ) : (
            <Text variant="caption">
              If your code looks wrong, tell HMRC. They will send us a new one, and any tax that you
              overpaid comes back in your pay.
            </Text>
          )}
          {children}
        </Card>
      </Section>
      <Section title="National Insurance">
        <Card stripe={niNumber ? 'success' : 'neutral'}>
          <KeyValue
            label="Number"
            hint={niNumber ? undefined : 'Pay does not wait for it'}
            value={niNumber ?? 'Not given'}
          />
          <KeyValue label="Category" value={`${niCategory} (${niCategoryNames[niCategory]})`} />
          <FormButton
            button={{
              label: niNumber ? 'Change number' : 'Add number',
              variant: niNumber ? 'secondary' : 'tinted',
              small: true,
            }}
            route={payDetailRoutes.setNiNumber}
            defaults={{ workerId }}
            title="National Insurance"
            submitLabel="Save"
            success="National Insurance number saved"
          >
            {(form) => (
              <TextField
                form={form}
                name="niNumber"
                label="National Insurance number"
                kind="code"
                hint="It is on a payslip, a P60 or a letter about tax or benefits."
              />
            )}
          </FormButton>
        </Card>
      </Section>
    </>
  );
}
