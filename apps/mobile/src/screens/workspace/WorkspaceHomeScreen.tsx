import type { ReplyOf } from '@flexshift/contract/core/route';
import { rotaRoutes } from '@flexshift/contract/rota';
import type { ReactNode } from 'react';
import { RecentNotices } from '@/components/notices/RecentNotices';
import { TaxYearWarning } from '@/components/payroll/TaxYearWarning';
import {
  Grid,
  Menu,
  MenuRow,
  QueryView,
  Screen,
  Section,
  Text,
  Tile,
  type IconName,
} from '@/components/ui';
import { RotaShiftCard } from '@/components/workspace/RotaShiftCard';
import { useShiftOpener } from '@/components/workspace/useShiftOpener';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

type Home = ReplyOf<typeof rotaRoutes.home>;
type Queue = [
  count: Exclude<keyof Home, 'today'>,
  title: string,
  description: string,
  icon: IconName,
  path: string,
];

const queues: Queue[] = [
  ['candidates', 'Candidates', 'In the pipeline', 'user-plus', '/candidates'],
  ['interviews', 'Interviews', 'Booked', 'calendar', '/appointments?kind=interview'],
  ['timesheets', 'Timesheets', 'To approve', 'clock', '/timesheets'],
  ['exceptions', 'Exceptions', 'To decide', 'alert-triangle', '/exceptions'],
  ['payRuns', 'Payroll', 'Runs to approve or pay', 'credit-card', '/payroll'],
  ['invoices', 'Invoices', 'To issue or chase', 'file-text', '/invoices'],
];

function FirstSteps({ home: { sites, employees } }: { home: Home }): ReactNode {
  const nav = useNav();
  if (sites > 0 && employees > 0) return null;
  return (
    <Menu title="Before your first rota">
      {sites === 0 && (
        <MenuRow
          icon="map-pin"
          title="Add where you work"
          description="A client and its site. For your own premises, add yourself at a rate of £0."
          onPress={() => nav.openLink('/providers')}
        />
      )}
      {employees === 0 && (
        <MenuRow
          icon="users"
          title="Add your employees"
          description="Then invite them to see their rota and pay."
          onPress={() => nav.go('Employees')}
        />
      )}
    </Menu>
  );
}

export default function WorkspaceHomeScreen(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(rotaRoutes.home);
  const { open, sheet } = useShiftOpener(query.data?.today);
  return (
    <Screen title="Home" subtitle={useMe().tenantName} wide>
      <TaxYearWarning />
      <QueryView query={query} loading="Loading your workspace…">
        {(home) => (
          <>
            <FirstSteps home={home} />
            <Grid>
              {queues.map(([count, title, description, icon, path]) => (
                <Tile
                  key={title}
                  {...{ title, description, icon }}
                  count={home[count]}
                  tone={home[count] > 0 ? 'primary' : 'neutral'}
                  onPress={() => nav.openLink(path)}
                />
              ))}
            </Grid>
            <Section title="Today's shifts">
              {home.today.length === 0 && (
                <Text tone="secondary">Nobody is on the rota today.</Text>
              )}
              {home.today.map((shift) => (
                <RotaShiftCard key={shift.id} shift={shift} onPress={() => open(shift)} />
              ))}
            </Section>
            <RecentNotices />
          </>
        )}
      </QueryView>
      {sheet}
    </Screen>
  );
}
