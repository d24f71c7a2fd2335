import { providerRoutes } from '@flexshift/contract/providers';
import { formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { FormButton, MoneyField, SearchBox } from '@/components/form';
import { BusinessFields } from '@/components/providers/BusinessFields';
import { standingOf } from '@/components/providers/standing';
import { PersonLine } from '@/components/seekers/PersonLine';
import { Card, ListScreen, Segments, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const views = [
  { value: 'all', label: 'All' },
  { value: 'awaiting', label: 'Awaiting approval' },
];

export default function ProvidersScreen({ view = 'all' }: { view?: string }): ReactNode {
  const nav = useNav();
  const isWorkspace = !!useMe().workspaceId;
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 200);
  const awaitingApproval = view === 'awaiting';
  const list = useApiList(providerRoutes.list, { q, awaitingApproval }, { keepPrevious: true });
  const hint = isWorkspace
    ? 'Add each business that you staff, or your own premises.'
    : 'Businesses appear here once they register in the app.';
  return (
    <ListScreen
      title={isWorkspace ? 'Clients and sites' : 'Providers'}
      action={isWorkspace && <AddClient />}
      toolbar={
        <>
          <SearchBox label="Search name or number" value={text} onChange={setText} />
          {!isWorkspace && (
            <Segments
              label="Show"
              options={views}
              value={view}
              onChange={(next) => nav.setParams({ view: next })}
            />
          )}
        </>
      }
      list={list}
      empty={{
        icon: 'briefcase',
        title: q ? 'Nothing matches' : awaitingApproval ? 'Nobody is waiting' : 'None yet',
        hint,
      }}
      renderItem={(provider) => (
        <Card onPress={() => nav.go('Provider', { id: provider.id })}>
          <PersonLine
            name={provider.companyName}
            badge={isWorkspace ? undefined : standingOf(provider)}
            detail={[
              provider.contactName,
              provider.approved && `${formatPence(provider.allInRatePence)} an hour`,
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        </Card>
      )}
    />
  );
}

function AddClient(): ReactNode {
  const nav = useNav();
  return (
    <FormButton
      button={{ label: 'Add', accessibilityLabel: 'Add a client', icon: 'plus', small: true }}
      route={providerRoutes.create}
      title="Add a client"
      submitLabel="Add"
      success="Client added. Now add a site."
      onSuccess={({ id }) => nav.go('Provider', { id })}
    >
      {(form) => (
        <>
          <Text>Only the rate and the name are needed.</Text>
          <MoneyField
            form={form}
            name="allInRatePence"
            label="Hourly rate"
            hint="What you invoice them. Enter 0 for your own premises."
            end="an hour"
          />
          <BusinessFields form={form} />
        </>
      )}
    </FormButton>
  );
}
