import { payDetailRoutes, type PayDetails } from '@flexshift/contract/pay-details';
import type { ReactNode } from 'react';
import { DateField, FormButton, MoneyField, SwitchField, TextField } from '@/components/form';
import { BankSection } from '@/components/pay-details/BankSection';
import { LoanFields } from '@/components/pay-details/LoanFields';
import { PensionSection } from '@/components/pay-details/PensionSection';
import { TaxSection } from '@/components/pay-details/TaxSection';
import { AdjustmentsSection } from '@/components/payroll/AdjustmentsSection';
import { Menu, MenuRow, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

export default function WorkerPayScreen({ workerId }: { workerId: string }): ReactNode {
  const nav = useNav();
  const query = useApiQuery(payDetailRoutes.get, { workerId }, { isPrivate: true });
  return (
    <Screen title="Pay" subtitle={query.data?.workerName}>
      <QueryView query={query} loading="Loading their pay…">
        {(details) => (
          <>
            <Menu>
              <MenuRow
                icon="file-text"
                title="Payslips"
                onPress={() => nav.go('Payslips', { workerId })}
              />
              <MenuRow
                icon="sun"
                title="Holiday"
                onPress={() => nav.openLink(`/holiday/workers/${workerId}`)}
              />
            </Menu>
            <AdjustmentsSection workerId={workerId} />
            <TaxSection details={details}>
              <HmrcNotices details={details} />
            </TaxSection>
            <BankSection details={details} />
            <PensionSection details={details} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function HmrcNotices({ details }: { details: PayDetails }): ReactNode {
  const { workerId, isApprentice, studentLoanPlan, hasPostgraduateLoan } = details;
  const today = useToday();
  return (
    <>
      <FormButton
        button={{ label: 'Change tax code', variant: 'secondary', small: true }}
        route={payDetailRoutes.setTaxCode}
        defaults={{ workerId, effectiveFrom: today }}
        title="New tax code"
        submitLabel="Save"
        success="Tax code saved"
      >
        {(form) => (
          <>
            <TextField
              form={form}
              name="taxCode"
              label="Tax code"
              kind="code"
              placeholder="1257L"
            />
            <SwitchField
              form={form}
              name="week1"
              label="Week 1 basis"
              hint="Marked W1, M1 or X on HMRC's notice"
            />
            <DateField
              form={form}
              name="effectiveFrom"
              label="For paydays from"
              hint="Approved payslips stay as they are."
            />
            <MoneyField
              form={form}
              name="previousPayPence"
              label="Previous pay"
              hint="Copy both figures if HMRC's notice has them. Otherwise leave them empty."
            />
            <MoneyField form={form} name="previousTaxPence" label="Previous tax" />
          </>
        )}
      </FormButton>
      <FormButton
        button={{ label: 'Loans and apprenticeship', variant: 'secondary', small: true }}
        route={payDetailRoutes.setDeductions}
        defaults={{ workerId, isApprentice, studentLoanPlan, hasPostgraduateLoan }}
        title="Loans and apprenticeship"
        submitLabel="Save"
        success="Saved"
      >
        {(form) => (
          <>
            <LoanFields form={form} />
            <SwitchField
              form={form}
              name="isApprentice"
              label="Apprentice"
              hint="National Insurance category H, until they are 25"
            />
          </>
        )}
      </FormButton>
    </>
  );
}
