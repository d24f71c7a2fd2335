import { resetRoutes, type IssuedLink } from '@flexshift/contract/accounts';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui';
import { LinkSheet } from './LinkSheet';

export function ResetLinkButton({ email }: { email: string }): ReactNode {
  const [issued, setIssued] = useState<IssuedLink | null>(null);
  return (
    <>
      <ActionButton
        route={resetRoutes.issue}
        input={{ email }}
        label="Reset password"
        accessibilityLabel={`Reset password for ${email}`}
        variant="secondary"
        small
        confirm={{
          title: 'Make a reset link?',
          message: `Be sure that the person asking is the owner of ${email}. They are told, and it goes in the audit trail.`,
          label: 'Make link',
        }}
        onSuccess={setIssued}
      />
      {issued && (
        <LinkSheet title="Reset link ready" issued={issued} onClose={() => setIssued(null)} />
      )}
    </>
  );
}
