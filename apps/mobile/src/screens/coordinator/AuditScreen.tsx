import { auditRoutes, type AuditSubject } from '@flexshift/contract/audit';
import { formatDate } from '@flexshift/rules/format';
import { ukTimeOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { Badge, Card, Chips, ListScreen, optionsOf, Row, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';

const subjectNames: Record<AuditSubject, string> = {
  timesheet: 'Hours',
  rate: 'Rates',
  run: 'Payroll',
  booking: 'Bookings',
  request: 'Requests',
  worker: 'People',
  provider: 'Providers',
  invoice: 'Invoices',
  holiday: 'Holiday',
  settings: 'Settings',
};

const filters = [{ value: undefined, label: 'Everything' }, ...optionsOf(subjectNames)];

export default function AuditScreen({ subjectId }: { subjectId?: string }): ReactNode {
  const [subject, setSubject] = useState<AuditSubject>();
  const list = useApiList(auditRoutes.list, { subject, subjectId });
  return (
    <ListScreen
      title="Audit trail"
      toolbar={
        !subjectId && (
          <Chips scroll label="About" options={filters} value={subject} onChange={setSubject} />
        )
      }
      list={list}
      keyOf={(entry) => String(entry.id)}
      groupOf={(entry) => formatDate(entry.at)}
      renderItem={(entry) => (
        <Card gap="xs">
          <Row spread>
            <Text variant="caption">
              {ukTimeOf(entry.at)} · {entry.actorName ? `By ${entry.actorName}` : 'Automatic'}
            </Text>
            <Badge label={subjectNames[entry.subject]} />
          </Row>
          {!!entry.workerName && <Text variant="label">{entry.workerName}</Text>}
          <Text>{entry.summary}</Text>
        </Card>
      )}
      loading="Loading the audit trail…"
      empty={{
        icon: 'list',
        title: 'No changes recorded',
        hint: 'Every change to hours, rates and payroll is kept here for good.',
      }}
    />
  );
}
