import { consoleRoutes } from '@flexshift/contract/console';
import { invoiceRoutes } from '@flexshift/contract/invoices';
import { providerRoutes, type Provider } from '@flexshift/contract/providers';
import { requestRoutes } from '@flexshift/contract/requests';
import { countOf, formatCount, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Columns } from '@/components/home/Columns';
import { Destinations } from '@/components/home/Destinations';
import { RecentNotices } from '@/components/notices/RecentNotices';
import { RequestCard } from '@/components/requests/RequestCard';
import {
  Button,
  Callout,
  Card,
  Grid,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  Tile,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const REFRESH_MS = 30_000;

export default function HomeScreen(): ReactNode {
  const query = useApiQuery(
    providerRoutes.get,
    { id: useMe().orgId ?? '' },
    { refetchInterval: REFRESH_MS },
  );
  return (
    <Screen title="Home" subtitle={query.data?.companyName} wide>
      <QueryView query={query}>
        {(provider) => (provider.approved ? <Overview /> : <NotApproved provider={provider} />)}
      </QueryView>
      <Columns>
        <Stack>
          <NextRequests />
          <RecentNotices />
        </Stack>
        <Stack>
          <Destinations groups={['Work', 'Pay', 'Manage', 'Reports']} />
        </Stack>
      </Columns>
    </Screen>
  );
}

function NotApproved({ provider }: { provider: Provider }): ReactNode {
  const nav = useNav();
  const action = (
    <Button label="Check your details" variant="tinted" small onPress={() => nav.go('Business')} />
  );
  return provider.declinedReason ? (
    <Callout tone="warning" title="Your business cannot post shifts" action={action}>
      {`${provider.declinedReason}\n\nSaving your details sends them for approval again.`}
    </Callout>
  ) : (
    <Callout icon="clock" title="Waiting for approval" action={action}>
      A coordinator is checking your business and setting your rate. We will tell you as soon as you
      can post shifts.
    </Callout>
  );
}

function Overview(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(consoleRoutes.providerHome, {}, { refetchInterval: REFRESH_MS });
  const invoices = useApiQuery(invoiceRoutes.summary).data;
  const owed = invoices?.overdue
    ? `${formatPence(invoices.overduePence)} overdue`
    : invoices?.unpaid
      ? `${formatPence(invoices.duePence)} to pay`
      : 'Nothing to pay';
  return (
    <QueryView query={query}>
      {({ filled, needed, pendingTimesheets }) => (
        <>
          <Card>
            <Row spread>
              <Text variant="title">Next 7 days</Text>
              <Text variant="label">
                {needed > 0
                  ? `${formatCount(filled)} of ${countOf(needed, 'place')} filled`
                  : 'No shifts posted'}
              </Text>
            </Row>
            {needed > 0 && (
              <ProgressBar
                label="Places filled"
                value={filled}
                max={needed}
                tone={filled === needed ? 'success' : 'primary'}
              />
            )}
            <Button
              label="Post a request"
              icon="plus"
              onPress={() => nav.openLink('/requests/new')}
            />
          </Card>
          <Grid>
            <Tile
              title="Timesheets"
              description={pendingTimesheets ? 'To approve' : 'All approved'}
              icon="clock"
              tone={pendingTimesheets ? 'warning' : 'success'}
              count={formatCount(pendingTimesheets)}
              onPress={() => nav.openLink('/timesheets')}
            />
            <Tile
              title="Invoices"
              description={invoices && owed}
              icon="file-text"
              tone={invoices?.overdue ? 'danger' : invoices?.unpaid ? 'warning' : 'success'}
              count={invoices?.unpaid}
              onPress={() => nav.openLink('/invoices')}
            />
            <Tile
              title="Upload requests"
              description="From a spreadsheet"
              icon="upload"
              tone="open"
              onPress={() => nav.openLink('/requests/upload')}
            />
            <Tile
              title="Sites"
              description="And your rates"
              icon="map-pin"
              onPress={() => nav.go('Business')}
            />
          </Grid>
        </>
      )}
    </QueryView>
  );
}

function NextRequests(): ReactNode {
  const nav = useNav();
  const requests =
    useApiQuery(requestRoutes.list, { view: 'upcoming', limit: 3 }).data?.items ?? [];
  if (requests.length === 0) return null;
  return (
    <Section
      title="Coming up"
      action={
        <Button
          label="All requests"
          variant="link"
          small
          onPress={() => nav.openLink('/requests')}
        />
      }
    >
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}
