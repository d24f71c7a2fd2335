import { employeeRoutes, type Employee } from '@flexshift/contract/staff';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { FormButton, SearchBox } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import { Card, ListScreen, Segments, type BadgeProps } from '@/components/ui';
import { EmployeeFields } from '@/components/workspace/StaffFields';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNav } from '@/navigation/useNav';

const views = [
  { value: false, label: 'Current' },
  { value: true, label: 'Leavers' },
];

function badgeOf({ leftOn, isOnboarding }: Employee): BadgeProps | undefined {
  if (leftOn) return { label: `Left ${formatDate(leftOn)}` };
  return isOnboarding ? { label: 'Onboarding', tone: 'warning' } : undefined;
}

export default function EmployeesScreen(): ReactNode {
  const nav = useNav();
  const [text, setText] = useState('');
  const [left, setLeft] = useState(false);
  const q = useDebounced(text.trim(), 200);
  const list = useApiList(employeeRoutes.list, { q, left }, { keepPrevious: true });
  const open = ({ id }: { id: string }): void => nav.go('Employee', { id });
  const empty = q
    ? { title: 'Nobody matches', hint: 'Try part of a name, an email or a role.' }
    : left
      ? { title: 'Nobody has left' }
      : { title: 'No employees yet', hint: 'Add the people who work here, or hire a candidate.' };

  return (
    <ListScreen
      title="Employees"
      list={list}
      loading="Loading employees…"
      empty={{ icon: 'users', ...empty }}
      action={
        <FormButton
          button={{ label: 'Add', icon: 'plus', small: true, accessibilityLabel: 'Add employee' }}
          route={employeeRoutes.add}
          title="Add an employee"
          submitLabel="Add employee"
          onSuccess={open}
        >
          {(form) => <EmployeeFields form={form} />}
        </FormButton>
      }
      toolbar={
        <SearchBox label="Search by name or role" value={text} onChange={setText} maxLength={80} />
      }
      header={<Segments label="Show" options={views} value={left} onChange={setLeft} />}
      renderItem={(employee) => (
        <Card onPress={() => open(employee)}>
          <PersonLine
            name={employee.name}
            detail={`${employee.roleName} · ${formatPence(employee.payPence)} an hour`}
            badge={badgeOf(employee)}
          />
        </Card>
      )}
    />
  );
}
