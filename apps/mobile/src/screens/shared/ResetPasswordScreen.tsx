import { resetRoutes } from '@flexshift/contract/accounts';
import type { ReactNode } from 'react';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { switchAccount } from '@/components/accounts/switch-account';
import { FormScreen } from '@/components/form';
import { Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

export default function ResetPasswordScreen({ token }: { token?: string }): ReactNode {
  const form = useApiForm(resetRoutes.complete, {
    defaults: { token },
    onSuccess: switchAccount,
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
      <Text tone="secondary">Every other device will be signed out.</Text>
    </FormScreen>
  );
}
