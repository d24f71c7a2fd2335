import { payrollRoutes } from '@flexshift/contract/payroll';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import { Card, ListScreen } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNav } from '@/navigation/useNav';

export default function PayrollPeopleScreen(): ReactNode {
  const nav = useNav();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 200);
  return (
    <ListScreen
      title="People on the payroll"
      toolbar={
        <SearchBox label="Search by name or payroll number" value={text} onChange={setText} />
      }
      list={useApiList(payrollRoutes.people, { q }, { keepPrevious: true })}
      loading="Loading people…"
      empty={{
        icon: 'users',
        title: q ? 'Nobody matches' : 'Nobody is on the payroll yet',
        hint: q ? 'Try part of a name.' : 'People appear here once they can work.',
      }}
      renderItem={({ id, name, payrollNumber, hasBank }) => (
        <Card onPress={() => nav.go('WorkerPay', { workerId: id })}>
          <PersonLine
            name={name}
            detail={`Payroll number ${payrollNumber}`}
            badge={hasBank ? undefined : { label: 'No bank details', tone: 'warning' }}
          />
        </Card>
      )}
    />
  );
}
