import { invoiceRoutes, invoiceViews } from '@flexshift/contract/invoices';
import { countOf, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { useSending } from '@/components/invoices/useSending';
import { ProviderFilter } from '@/components/providers/ProviderFilter';
import {
  ActionButton,
  Chips,
  Figures,
  IconButton,
  ListScreen,
  optionsOf,
  Row,
  Stack,
} from '@/components/ui';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const views = optionsOf({
  all: 'All',
  draft: 'Drafts',
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
});

function DraftButtons({ drafts }: { drafts: number }): ReactNode {
  const { verb, busy, done, note } = useSending();
  return (
    <Row equal>
      <ActionButton
        route={invoiceRoutes.draft}
        input={{}}
        label="Draft invoices"
        busyLabel="Drafting…"
        variant="tinted"
        small
        success={(reply) =>
          reply.drafts
            ? `${countOf(reply.drafts, 'draft')} to ${verb.toLowerCase()}`
            : 'No approved hours from past weeks are unbilled'
        }
      />
      {drafts > 0 && (
        <ActionButton
          route={invoiceRoutes.sendAll}
          input={{}}
          label={`${verb} ${countOf(drafts, 'draft')}`}
          busyLabel={busy}
          small
          confirm={{
            title: `${verb} every draft?`,
            message: `Each gets its number, and can no longer be changed.${note}`,
          }}
          success={({ sent }) => `${sent} ${done}`}
        />
      )}
    </Row>
  );
}

export default function InvoicesScreen({
  view: wanted,
  providerId,
}: {
  view?: string;
  providerId?: string;
}): ReactNode {
  const nav = useNav();
  const isManager = useMe().role !== 'provider';
  const view = invoiceViews.find((known) => known === wanted);
  const list = useApiList(invoiceRoutes.list, { view, providerId });
  const summary = useApiQuery(invoiceRoutes.summary, {}, { enabled: !providerId }).data;
  return (
    <ListScreen
      title="Invoices"
      action={
        isManager && (
          <IconButton
            icon="plus"
            label="New invoice"
            onPress={() => nav.go('NewInvoice', { providerId })}
          />
        )
      }
      toolbar={
        <Chips
          scroll
          label="Show"
          options={views.filter(({ value }) => isManager || value !== 'draft')}
          value={view ?? 'all'}
          onChange={(next) => nav.setParams({ view: next === 'all' ? undefined : next })}
        />
      }
      header={
        providerId ? (
          <ProviderFilter id={providerId} />
        ) : (
          summary && (
            <Stack>
              <Figures
                items={[
                  {
                    label: isManager ? 'Owed to you' : 'To pay',
                    value: formatPence(summary.duePence),
                  },
                  {
                    label: 'Overdue',
                    value: formatPence(summary.overduePence),
                    tone: summary.overdue ? 'danger' : undefined,
                  },
                ]}
              />
              {isManager && <DraftButtons drafts={summary.drafts} />}
            </Stack>
          )
        )
      }
      list={list}
      loading="Loading invoices…"
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      empty={{
        icon: 'file-text',
        title: view ? 'No invoices here' : 'No invoices yet',
        hint: isManager
          ? "Each week's approved hours are drafted on Monday at 12:00."
          : 'You get one invoice a week, for the hours worked at your sites.',
      }}
    />
  );
}
