import { invitationRoutes } from '@flexshift/contract/accounts';
import type { ReplyOf } from '@flexshift/contract/core/route';
import type { ReactNode } from 'react';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { switchAccount } from '@/components/accounts/switch-account';
import { SubmitButton, TextField } from '@/components/form';
import { Button, Card, EmptyState, QueryView, Screen, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

type Invitation = ReplyOf<typeof invitationRoutes.read>;

const positions: Partial<Record<Invitation['role'], string>> = {
  coordinator: 'a coordinator',
  wsAdmin: 'an admin',
};

export default function AcceptInvitationScreen({ token = '' }: { token?: string }): ReactNode {
  const query = useApiQuery(invitationRoutes.read, { token }, { isPrivate: true });
  return (
    <Screen title="Your invitation">
      {query.error?.code === 'bad_link' ? (
        <SpentLink />
      ) : (
        <QueryView query={query}>
          {(invitation) => <Acceptance {...invitation} token={token} />}
        </QueryView>
      )}
    </Screen>
  );
}

function SpentLink(): ReactNode {
  const nav = useNav();
  return (
    <EmptyState
      icon="link"
      title="This link has expired or has already been used"
      hint="If you have already accepted it, sign in with the email and password that you chose. Otherwise, ask for a new one."
      action={<Button label="Continue" variant="tinted" small onPress={nav.back} />}
    />
  );
}

function Acceptance({
  token,
  name,
  email,
  role,
  tenantName,
}: Invitation & { token: string }): ReactNode {
  const form = useApiForm(invitationRoutes.accept, {
    defaults: { token, email },
    onSuccess: switchAccount,
  });
  return (
    <>
      <Card stripe="primary">
        <Text variant="section">{`Welcome, ${name}`}</Text>
        <Text>{`${tenantName} has invited you to join as ${positions[role] ?? 'an employee'}.`}</Text>
      </Card>
      <TextField
        form={form}
        name="email"
        label="Email"
        hint="You will sign in with this"
        kind="email"
        icon="mail"
      />
      <NewPasswordField form={form} name="password" label="Password" />
      <SubmitButton form={form} label="Create account" busyLabel="Creating…" />
    </>
  );
}
