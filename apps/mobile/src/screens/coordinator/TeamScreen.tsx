import { invitationRoutes, teamRoutes } from '@flexshift/contract/accounts';
import { formatDayTime } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { InviteButton } from '@/components/accounts/InviteButton';
import { ResetLinkButton } from '@/components/accounts/ResetLinkButton';
import { PersonLine } from '@/components/seekers/PersonLine';
import { ActionButton, Card, QueryView, Row, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';

export default function TeamScreen(): ReactNode {
  const me = useMe();
  const query = useApiQuery(teamRoutes.list);
  return (
    <Screen title={me.workspaceId ? 'Admins' : 'Coordinators'} action={<InviteButton />}>
      <QueryView query={query}>
        {({ members, invitations }) => (
          <>
            {members.map(({ id, name, email }) => (
              <Card key={id}>
                <PersonLine
                  name={name}
                  detail={email}
                  badge={id === me.id ? { label: 'You', tone: 'primary' } : undefined}
                />
                {id !== me.id && (
                  <Row equal>
                    <ResetLinkButton email={email} />
                    <ActionButton
                      route={teamRoutes.remove}
                      input={{ id }}
                      label="Remove"
                      accessibilityLabel={`Remove ${name}`}
                      variant="dangerTinted"
                      small
                      confirm={{
                        title: `Remove ${name}?`,
                        message:
                          'Their account is deleted and signed out at once. The audit trail will show "Former user".',
                      }}
                      success="Removed"
                    />
                  </Row>
                )}
              </Card>
            ))}
            {invitations.map(({ id, name, email, expiresAt }) => (
              <Card key={id} stripe="warning">
                <PersonLine
                  name={name}
                  detail={`${email}\nLink works until ${formatDayTime(expiresAt)}`}
                  badge={{ label: 'Invited', tone: 'warning' }}
                />
                <ActionButton
                  route={invitationRoutes.revoke}
                  input={{ id }}
                  label="Withdraw invitation"
                  accessibilityLabel={`Withdraw the invitation to ${name}`}
                  variant="dangerTinted"
                  small
                  success="Invitation withdrawn"
                />
              </Card>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
