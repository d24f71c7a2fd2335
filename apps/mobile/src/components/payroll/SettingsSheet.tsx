import { payrollSettingRoutes, type PayrollSettings } from '@flexshift/contract/payroll';
import { countOf } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, TextField } from '../form';
import { optionsOf } from '../ui';

const postponements = [0, 1, 2, 3].map((value) => ({
  value,
  label: value ? countOf(value, 'month') : 'None',
}));

export function SettingsSheet({
  settings,
  onClose,
}: {
  settings: PayrollSettings;
  onClose: () => void;
}): ReactNode {
  return (
    <FormSheet
      route={payrollSettingRoutes.set}
      defaults={settings}
      title="Payroll settings"
      submitLabel="Save"
      success="Payroll settings saved"
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="payeReference"
            label="Employer PAYE reference"
            kind="code"
            placeholder="123/AB456"
          />
          <TextField
            form={form}
            name="accountsOfficeReference"
            label="Accounts Office reference"
            kind="code"
            placeholder="123PA00045678"
          />
          <ChoiceField
            form={form}
            name="pensionMethod"
            label="Pension tax relief"
            hint="Your pension provider will tell you which it uses."
            options={optionsOf({ reliefAtSource: 'Relief at source', netPay: 'Net pay' })}
          />
          <ChoiceField
            form={form}
            name="postponementMonths"
            label="Postpone enrolment by"
            hint="Counted from the first payday on which someone qualifies."
            options={postponements}
          />
        </>
      )}
    </FormSheet>
  );
}
