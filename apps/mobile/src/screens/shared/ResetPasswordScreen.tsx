import { resetRoutes } from '@flexshift/contract/accounts';
import type { ReactNode } from 'react';
import { CodeField } from '@/components/accounts/CodeField';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { switchAccount } from '@/components/accounts/switch-account';
import { useCodePrompt } from '@/components/accounts/useCodePrompt';
import { FormScreen } from '@/components/form';
import { Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

export default function ResetPasswordScreen({ token }: { token?: string }): ReactNode {
  const { isAsked, onError } = useCodePrompt();
  const form = useApiForm(resetRoutes.complete, {
    defaults: { token },
    onSuccess: switchAccount,
    onError,
    success: 'Password changed',
  });
  return (
    <FormScreen
      title="Choose a new password"
      form={form}
      submitLabel="Save and sign in"
      busyLabel="Saving…"
    >
      <NewPasswordField form={form} name="newPassword" label="New password" />
      {isAsked && <CodeField form={form} name="code" />}
      <Text tone="secondary">Every other device will be signed out.</Text>
    </FormScreen>
  );
}
