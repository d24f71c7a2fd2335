import { providerRoutes, type Provider } from '@flexshift/contract/providers';
import type { ReactNode } from 'react';
import { ResetLinkButton } from '@/components/accounts/ResetLinkButton';
import { FormButton } from '@/components/form';
import { Columns } from '@/components/home/Columns';
import { HistoryRow } from '@/components/home/HistoryRow';
import { Approval } from '@/components/providers/Approval';
import { BusinessFields } from '@/components/providers/BusinessFields';
import { ChargeRates } from '@/components/providers/ChargeRates';
import { Sites } from '@/components/providers/Sites';
import { standingOf } from '@/components/providers/standing';
import { PersonLine } from '@/components/seekers/PersonLine';
import {
  Callout,
  Card,
  IconLine,
  Menu,
  MenuRow,
  QueryView,
  Row,
  Screen,
  Stack,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

/** A coordinator's provider, a workspace's client or, with no id, a provider's own business. */
export default function ProviderScreen({ id }: { id?: string }): ReactNode {
  const { orgId, workspaceId } = useMe();
  const query = useApiQuery(providerRoutes.get, { id: id ?? orgId ?? '' });
  return (
    <Screen title={orgId ? 'Business and sites' : workspaceId ? 'Client' : 'Provider'} wide>
      <QueryView query={query}>
        {(provider) => (
          <Columns>
            <Stack>
              <Details provider={provider} />
              {provider.approved && !provider.deletedAt && <ChargeRates provider={provider} />}
            </Stack>
            <Stack>
              {!provider.deletedAt && <Sites providerId={provider.id} />}
              {!orgId && <Records providerId={provider.id} />}
            </Stack>
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}

function Records({ providerId }: { providerId: string }): ReactNode {
  const nav = useNav();
  return (
    <Menu title="Records">
      {useMe().role === 'coordinator' && (
        <MenuRow
          icon="clipboard"
          title="Requests"
          description="What they have posted, and its cover"
          onPress={() => nav.go('Requests', { providerId })}
        />
      )}
      <MenuRow
        icon="file-text"
        title="Invoices"
        description="Drafts, unpaid and paid"
        onPress={() => nav.go('Invoices', { providerId })}
      />
      <HistoryRow subjectId={providerId} />
    </Menu>
  );
}

function Details({ provider }: { provider: Provider }): ReactNode {
  const { role } = useMe();
  const {
    id,
    companyName,
    companyNumber,
    contactName,
    contactPhone,
    billingEmail,
    billingAddress,
    signInEmail,
  } = provider;
  const lines = [
    ['user', contactName],
    ['phone', contactPhone],
    ['mail', billingEmail],
    ['file-text', billingAddress],
  ] as const;
  return (
    <Card>
      <PersonLine
        name={companyName}
        detail={companyNumber ? `Company number ${companyNumber}` : 'No company number'}
        badge={role === 'wsAdmin' ? undefined : standingOf(provider)}
      />
      {!!provider.declinedReason && <Callout tone="warning">{provider.declinedReason}</Callout>}
      {lines.map(
        ([icon, text]) =>
          !!text && (
            <IconLine key={icon} icon={icon}>
              {text}
            </IconLine>
          ),
      )}
      {!provider.deletedAt && (
        <>
          <Row equal>
            <FormButton
              button={{ label: 'Edit details', icon: 'edit-2', variant: 'secondary', small: true }}
              route={providerRoutes.update}
              defaults={{
                id,
                companyName,
                companyNumber,
                contactName,
                contactPhone,
                billingEmail,
                billingAddress,
              }}
              title="Business details"
              submitLabel="Save"
              success="Details saved"
            >
              {(form) => <BusinessFields form={form} />}
            </FormButton>
            {role === 'coordinator' && !!signInEmail && <ResetLinkButton email={signInEmail} />}
          </Row>
          {role === 'coordinator' && <Approval provider={provider} />}
        </>
      )}
    </Card>
  );
}
