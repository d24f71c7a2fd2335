import { invitationRoutes, type IssuedLink } from '@flexshift/contract/accounts';
import { useState, type ReactNode } from 'react';
import { FormButton, TextField } from '@/components/form';
import { Text } from '@/components/ui';
import { LinkSheet } from './LinkSheet';

interface InviteButtonProps {
  /** An employee. Without one, the invitation is to be a fellow manager. */
  workerId?: string;
  name?: string;
  email?: string;
}

export function InviteButton(defaults: InviteButtonProps): ReactNode {
  const [issued, setIssued] = useState<IssuedLink | null>(null);
  const isEmployee = !!defaults.workerId;
  return (
    <>
      <FormButton
        button={{
          label: isEmployee ? 'Invite to the app' : 'Invite',
          icon: 'user-plus',
          variant: isEmployee ? 'tinted' : 'primary',
          small: true,
        }}
        route={invitationRoutes.create}
        defaults={defaults}
        title={isEmployee ? 'Invite to the app' : 'Invite a colleague'}
        submitLabel="Create invitation"
        onSuccess={setIssued}
      >
        {(form) => (
          <>
            <Text>
              {isEmployee
                ? 'They will see their own rota, pay and messages.'
                : 'They will be able to do everything that you can, payroll included.'}
            </Text>
            {!defaults.name && <TextField form={form} name="name" label="Name" icon="user" />}
            <TextField form={form} name="email" label="Email" kind="email" icon="mail" />
          </>
        )}
      </FormButton>
      {issued && (
        <LinkSheet title="Invitation ready" issued={issued} onClose={() => setIssued(null)} />
      )}
    </>
  );
}
