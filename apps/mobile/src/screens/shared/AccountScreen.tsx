import { accountRoutes } from '@flexshift/contract/accounts';
import type { AccountRole } from '@flexshift/contract/core/route';
import { useState, type ReactNode } from 'react';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { FormSheet, PasswordField, TextField } from '@/components/form';
import { ActionButton, Card, IconLine, Menu, MenuRow, Screen, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { signOut } from '@/services/sign-in';

const ofWorkers = [
  'Your future shifts are cancelled.',
  'Wages and holiday pay that you are owed are paid in the next payroll. Your bank details are then erased.',
  'Pay records are kept for six years, as the law requires, under the name "Former user". Save your payslips first.',
];
const ofManagers = ['What you did stays in the audit trail, under the name "Former user".'];

const effectsOfDeleting: Record<AccountRole, string[]> = {
  seeker: ofWorkers,
  wsEmployee: ofWorkers,
  coordinator: ofManagers,
  wsAdmin: ofManagers,
  provider: [
    'Your future shifts are cancelled, and those booked are told.',
    'Hours already worked are still invoiced, and unpaid invoices are still owed.',
    'Invoices are kept with your company\'s name. Your own name becomes "Former user".',
  ],
};

export default function AccountScreen(): ReactNode {
  const me = useMe();
  const nav = useNav();
  const [sheet, setSheet] = useState<'name' | 'email' | 'password' | 'delete' | null>(null);
  const onClose = (): void => setSheet(null);
  return (
    <Screen title="Account and security">
      <Menu title="Signing in">
        <MenuRow icon="user" title="Name" description={me.name} onPress={() => setSheet('name')} />
        <MenuRow
          icon="mail"
          title="Email"
          description={me.email}
          onPress={() => setSheet('email')}
        />
        <MenuRow icon="lock" title="Change password" onPress={() => setSheet('password')} />
        <MenuRow
          icon="smartphone"
          title="Two-step sign-in"
          description="Add a code from an authenticator app"
          onPress={() => nav.go('SecondFactor')}
        />
      </Menu>
      <Card>
        <Text variant="title">Lost a phone?</Text>
        <Text>Sign out on every device, this one included.</Text>
        <ActionButton
          route={accountRoutes.signOutEverywhere}
          input={{}}
          label="Sign out everywhere"
          icon="log-out"
          variant="tinted"
          small
          confirm={{ title: 'Sign out on every device?' }}
          onSuccess={signOut}
        />
      </Card>
      <Card>
        <Text variant="title">Your data</Text>
        <Text>Save a copy of your details and records, as one JSON file.</Text>
        <ActionButton
          route={accountRoutes.exportData}
          input={{}}
          label="Export my data"
          icon="download"
          variant="tinted"
          small
        />
      </Card>
      <Menu>
        <MenuRow
          icon="trash-2"
          tone="danger"
          title="Delete account"
          description="This cannot be undone"
          onPress={() => setSheet('delete')}
        />
      </Menu>

      {sheet === 'name' && (
        <FormSheet
          route={accountRoutes.rename}
          defaults={{ name: me.name }}
          title="Your name"
          submitLabel="Save"
          success="Name saved"
          onClose={onClose}
        >
          {(form) => <TextField form={form} name="name" label="Name" kind="name" />}
        </FormSheet>
      )}
      {sheet === 'email' && (
        <FormSheet
          route={accountRoutes.changeEmail}
          defaults={{ email: me.email }}
          title="Your email"
          submitLabel="Save"
          success="Email changed"
          onClose={onClose}
        >
          {(form) => (
            <>
              <TextField form={form} name="email" label="Email" kind="email" />
              <PasswordField form={form} name="password" label="Current password" />
            </>
          )}
        </FormSheet>
      )}
      {sheet === 'password' && (
        <FormSheet
          route={accountRoutes.changePassword}
          title="Change password"
          submitLabel="Save"
          success="Password changed. Your other devices are signed out."
          onClose={onClose}
        >
          {(form) => (
            <>
              <PasswordField form={form} name="password" label="Current password" icon="lock" />
              <NewPasswordField form={form} name="newPassword" label="New password" />
            </>
          )}
        </FormSheet>
      )}
      {sheet === 'delete' && (
        <FormSheet
          route={accountRoutes.remove}
          title="Delete your account?"
          submitLabel="Delete"
          destructive
          success="Your account is deleted"
          onSuccess={signOut}
          onClose={onClose}
        >
          {(form) => (
            <>
              {effectsOfDeleting[me.role].map((effect) => (
                <IconLine key={effect} icon="chevron-right">
                  {effect}
                </IconLine>
              ))}
              <PasswordField form={form} name="password" label="Current password" />
            </>
          )}
        </FormSheet>
      )}
    </Screen>
  );
}
