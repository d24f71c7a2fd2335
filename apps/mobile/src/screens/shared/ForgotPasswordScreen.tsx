import { resetRoutes } from '@flexshift/contract/accounts';
import { useState, type ReactNode } from 'react';
import { SubmitButton, TextField } from '@/components/form';
import { Callout, Screen, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

export default function ForgotPasswordScreen(): ReactNode {
  const [canEmail, setCanEmail] = useState<boolean | null>(null);
  const form = useApiForm(resetRoutes.request, {
    onSuccess: (reply) => setCanEmail(reply.canEmail),
  });
  return (
    <Screen title="Forgotten password">
      <Text>
        Enter the email that you sign in with, and we will help you choose a new password.
      </Text>
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        icon="mail"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Get a reset link" busyLabel="Asking…" />
      {canEmail === true && (
        <Callout tone="success" title="Check your email">
          If that address has an account, a link is on its way. It works once, for an hour.
        </Callout>
      )}
      {canEmail === false && (
        <Callout title="Ask for your link in person">
          {
            "This agency does not send email. Your coordinator, or your workspace's admin, can make you a reset link."
          }
        </Callout>
      )}
    </Screen>
  );
}
