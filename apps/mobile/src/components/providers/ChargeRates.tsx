import { slug } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import { providerRoutes, type Provider } from '@flexshift/contract/providers';
import { formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { FormSheet, MoneyField } from '@/components/form';
import { RolePicker } from '@/components/roles/RolePicker';
import { ActionButton, Button, Menu, MenuRow, Section, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

type Rate = Partial<Provider['roleRates'][number]>;

// With no role, the route would change the usual rate.
const forOneRole = providerRoutes.setRate.input.shape({ role: slug.label('Role') });

export function ChargeRates({ provider }: { provider: Provider }): ReactNode {
  const { orgId, workspaceId } = useMe();
  const { id, roleRates } = provider;
  const [editing, setEditing] = useState<Rate | null>(null);
  const close = (): void => setEditing(null);
  const usual = {
    roleName: roleRates.length > 0 ? 'Every other role' : 'Every role',
    allInRatePence: provider.allInRatePence,
  };
  return (
    <Section
      title="Hourly rates"
      hint={
        workspaceId
          ? 'What you invoice. Hours at £0.00 are never invoiced.'
          : 'All-inclusive, before any VAT.'
      }
      action={
        !orgId && (
          <Button
            label="Role rate"
            accessibilityLabel="Add a rate for a role"
            icon="plus"
            variant="tinted"
            small
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <Menu>
        {[...roleRates, usual].map((rate) => (
          <MenuRow
            key={rate.roleName}
            title={rate.roleName}
            end={formatPence(rate.allInRatePence)}
            onPress={orgId ? undefined : () => setEditing(rate)}
          />
        ))}
      </Menu>
      {editing && (
        <FormSheet<typeof providerRoutes.setRate, InputOf<typeof providerRoutes.setRate>>
          route={providerRoutes.setRate}
          schema={editing.roleName ? undefined : forOneRole}
          defaults={{ id, role: editing.role, allInRatePence: editing.allInRatePence }}
          title={editing.roleName ?? 'A rate for one role'}
          submitLabel="Save"
          success="Rate saved"
          onClose={close}
        >
          {(form) => (
            <>
              {!editing.roleName && <RolePicker form={form} name="role" label="Role" />}
              <MoneyField
                form={form}
                name="allInRatePence"
                label="All-inclusive rate"
                end="an hour"
              />
              <Text tone="secondary">Shifts that are already posted keep their rate.</Text>
              {!!editing.role && (
                <ActionButton
                  route={providerRoutes.removeRate}
                  input={{ id, role: editing.role }}
                  label="Use the usual rate"
                  variant="secondary"
                  small
                  success="Rate removed"
                  onSuccess={close}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
    </Section>
  );
}
