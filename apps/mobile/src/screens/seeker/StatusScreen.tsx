import { applicationRoutes, type Seeker } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppointmentsPanel } from '@/components/appointments/AppointmentsPanel';
import { isApplicant, Steps } from '@/components/seekers/Steps';
import { statusBadges } from '@/components/seekers/wording';
import { Badge, Callout, Card, Menu, MenuRow, QueryView, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const CHECK_EVERY_MS = 30_000;

const closedStates: Partial<Record<Seeker['status'], { title: string; advice: string }>> = {
  rejected: {
    title: 'Your application was not successful',
    advice: 'Contact us if you think that this is a mistake.',
  },
  suspended: {
    title: 'Your account is suspended',
    advice:
      'You cannot book work until a coordinator reinstates you. All that you have earned is still paid: see Earnings.',
  },
  left: {
    title: 'You have left the agency',
    advice:
      'Your last pay includes all the holiday pay that you built up. Your payslips stay under Earnings.',
  },
};

export default function StatusScreen(): ReactNode {
  const query = useApiQuery(applicationRoutes.get, {}, { refetchInterval: CHECK_EVERY_MS });
  const status = query.data?.status;
  useUnlocking(status);
  return (
    <Screen title="Status" subtitle={status && statusBadges[status].label}>
      <QueryView query={query} loading="Loading your application…">
        {(seeker) =>
          isApplicant(seeker) ? <Progress seeker={seeker} /> : <Closed seeker={seeker} />
        }
      </QueryView>
    </Screen>
  );
}

/** The tabs follow the account, so it is fetched again when the status here moves ahead of it. */
function useUnlocking(status?: Seeker['status']): void {
  const client = useQueryClient();
  const { workerStatus } = useMe();
  useEffect(() => {
    if (status && status !== workerStatus) void client.invalidateQueries();
  }, [client, status, workerStatus]);
}

function Closed({ seeker }: { seeker: Seeker }): ReactNode {
  const state = closedStates[seeker.status];
  if (!state) return null;
  return (
    <Callout tone={seeker.status === 'left' ? 'primary' : 'warning'} title={state.title}>
      {[seeker.statusReason, state.advice].filter(Boolean).join('\n\n')}
    </Callout>
  );
}

function Progress({ seeker }: { seeker: Seeker }): ReactNode {
  const nav = useNav();
  const { termsAcceptedAt, hasPayDetails } = seeker;
  const badgeFor = (isDone: boolean): ReactNode => (
    <Badge label={isDone ? 'Done' : 'To do'} tone={isDone ? 'success' : 'warning'} />
  );
  return (
    <>
      <Card>
        <Steps seeker={seeker} />
      </Card>
      {!seeker.idVerifiedAt && (
        <Section title="Meet us" hint="Bring your passport, or your share code, to the ID meeting.">
          <AppointmentsPanel />
        </Section>
      )}
      <Section title="Before your first shift">
        <Menu>
          <MenuRow
            icon="file-text"
            title="Key information and terms"
            description={
              termsAcceptedAt ? `Accepted on ${formatDate(termsAcceptedAt)}` : 'Read and accept'
            }
            end={badgeFor(!!termsAcceptedAt)}
            onPress={() => nav.go('Terms')}
          />
          <MenuRow
            icon="credit-card"
            title="Pay details"
            description="Your bank and tax details"
            end={badgeFor(hasPayDetails)}
            onPress={() => nav.openLink('/pay-details')}
          />
        </Menu>
      </Section>
    </>
  );
}
