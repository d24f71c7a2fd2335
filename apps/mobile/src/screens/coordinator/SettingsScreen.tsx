import { settingsRoutes, type TenantSettings } from '@flexshift/contract/accounts';
import type { ReactNode } from 'react';
import { FormScreen, TextField } from '@/components/form';
import { QueryView, Screen, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

const TITLE = 'Organisation';

export default function SettingsScreen(): ReactNode {
  // Never an old copy: saving it would undo a colleague's change to the bank details.
  const query = useApiQuery(settingsRoutes.get, {}, { isPrivate: true });
  if (query.data && query.isFetchedAfterMount) return <SettingsForm defaults={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

function SettingsForm({ defaults }: { defaults: TenantSettings }): ReactNode {
  const form = useApiForm(settingsRoutes.update, { defaults, success: 'Details saved' });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" busyLabel="Saving…">
      <Section title="Who you are" hint="Shown on invoices, payslips and terms.">
        <TextField form={form} name="name" label="Name" icon="briefcase" />
        <TextField form={form} name="address" label="Address" multiline />
        <TextField form={form} name="contactEmail" label="Contact email" kind="email" icon="mail" />
      </Section>
      <Section title="Invoices">
        <TextField
          form={form}
          name="vatNumber"
          label="VAT number"
          hint="With one, VAT is added to invoices. Leave it empty if you are not registered."
          kind="code"
        />
        <TextField
          form={form}
          name="paymentInstructions"
          label="Bank transfer details"
          hint="Account name, sort code and account number, for those who pay you."
          multiline
        />
      </Section>
    </FormScreen>
  );
}
