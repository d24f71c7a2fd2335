import { authRoutes } from '@flexshift/contract/auth';
import type { ReactNode } from 'react';
import { useCodePrompt } from '@/components/accounts/useCodePrompt';
import { CodeField } from '@/components/accounts/CodeField';
import { Brand } from '@/components/Brand';
import { DemoAccounts } from '@/components/demo/DemoAccounts';
import { PasswordField, SubmitButton, TextField } from '@/components/form';
import { Button, Menu, MenuRow, Screen, Stack, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useNav } from '@/navigation/useNav';
import { signIn } from '@/services/sign-in';
import { space } from '@/theme';
import { audiences } from './audiences';

export default function WelcomeScreen(): ReactNode {
  const nav = useNav();
  const { isAsked, onError } = useCodePrompt();
  const form = useApiForm(authRoutes.login, { onSuccess: signIn, onError });
  return (
    <Screen title="Welcome" hideHeader>
      <Stack gap="xs" style={{ paddingVertical: space.lg }}>
        <Brand />
        <Text tone="secondary" align="center">
          Work when you choose. Get paid every Friday.
        </Text>
      </Stack>
      <DemoAccounts />
      <TextField form={form} name="email" label="Email" kind="email" icon="mail" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        icon="lock"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {isAsked && <CodeField form={form} name="code" />}
      <Stack gap="sm">
        <SubmitButton form={form} label="Sign in" busyLabel="Signing in…" />
        <Button
          label="Forgotten password"
          variant="link"
          small
          onPress={() => nav.openLink('/forgot-password')}
        />
      </Stack>
      <Menu title="New here? Create an account">
        {audiences.map(({ value, label, description, icon }) => (
          <MenuRow
            key={value}
            icon={icon}
            title={label}
            description={description}
            onPress={() => nav.go('CreateAccount', { role: value })}
          />
        ))}
      </Menu>
      <Button
        label="Apply with a code"
        variant="link"
        small
        onPress={() => nav.go('ApplicationCode')}
      />
    </Screen>
  );
}
