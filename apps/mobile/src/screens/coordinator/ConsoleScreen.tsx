import { consoleRoutes, type Queues } from '@flexshift/contract/console';
import { formatCount } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Columns } from '@/components/home/Columns';
import { Destinations } from '@/components/home/Destinations';
import { SetUpHints } from '@/components/home/SetUpHints';
import { RecentNotices } from '@/components/notices/RecentNotices';
import { TaxYearWarning } from '@/components/payroll/TaxYearWarning';
import { RateWarnings } from '@/components/rates/RateWarnings';
import { UrgentQueue } from '@/components/staffing/UrgentQueue';
import { Grid, QueryView, Screen, Section, Stack, Tile, type IconName } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { useIsDesktop, type Tone } from '@/theme';

const REFRESH_MS = 30_000;

const tiles: Record<keyof Queues, [title: string, icon: IconName, tone: Tone, path: string]> = {
  urgent: ['Unfilled urgent', 'zap', 'danger', '/queue?only=urgent'],
  atRisk: ['Cover at risk', 'alert-triangle', 'warning', '/queue?only=atRisk'],
  exceptions: ['Exceptions', 'flag', 'warning', '/exceptions'],
  payrollRuns: ['Payroll runs', 'credit-card', 'success', '/payroll'],
  applications: ['Applications', 'inbox', 'open', '/seekers?status=submitted'],
  interviews: ['Interviews', 'message-square', 'open', '/appointments?kind=interview&view=waiting'],
  idChecks: ['ID checks', 'shield', 'open', '/appointments?kind=idCheck&view=waiting'],
  toTrain: ['To train or vet', 'book-open', 'open', '/seekers?status=idVerified'],
  toActivate: ['To activate', 'user-check', 'open', '/seekers?status=trained'],
  providerApprovals: ['New providers', 'briefcase', 'primary', '/providers?view=awaiting'],
  draftInvoices: ['Invoices to send', 'send', 'primary', '/invoices?view=draft'],
  overdueInvoices: ['Overdue invoices', 'clock', 'danger', '/invoices?view=overdue'],
};

export default function ConsoleScreen(): ReactNode {
  const nav = useNav();
  const isDesktop = useIsDesktop();
  const { tenantName } = useMe();
  const query = useApiQuery(consoleRoutes.queues, {}, { refetchInterval: REFRESH_MS });
  return (
    <Screen title="Console" subtitle={tenantName} wide>
      <SetUpHints />
      <TaxYearWarning />
      {!isDesktop && <UrgentQueue limit={2} />}
      <QueryView query={query} loading="Counting the queues…">
        {(counts) => (
          <Section title="Queues">
            <Grid>
              {Object.entries(tiles).map(([queue, [title, icon, tone, path]]) => {
                const count = counts[queue as keyof Queues];
                return (
                  <Tile
                    key={queue}
                    {...{ title, icon }}
                    tone={count > 0 ? tone : 'neutral'}
                    count={formatCount(count)}
                    onPress={() => nav.openLink(path)}
                  />
                );
              })}
            </Grid>
          </Section>
        )}
      </QueryView>
      <RateWarnings />
      <Columns>
        <Stack>
          {isDesktop && <UrgentQueue limit={3} />}
          <RecentNotices />
        </Stack>
        <Stack>
          <Destinations groups={['Work', 'Pay', 'Manage', 'Reports']} />
        </Stack>
      </Columns>
    </Screen>
  );
}
