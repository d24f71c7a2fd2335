import { payrollRoutes, type Run } from '@flexshift/contract/payroll';
import type { Concern } from '@flexshift/rules/payroll/concerns';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { SearchBox } from '../form';
import { Chips, ListScreen } from '../ui';
import type { ScreenFrameProps } from '../ui/ScreenFrame';
import { PayLineCard } from './PayLineCard';
import { concernWording } from './wording';

interface RunPeopleProps extends ScreenFrameProps {
  run: Run;
  concern: Concern | undefined;
  onConcern: (concern: Concern | undefined) => void;
}

export function RunPeople({ run, concern, onConcern, ...frame }: RunPeopleProps): ReactNode {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 200);
  const lines = useApiList(payrollRoutes.lines, { id: run.id, concern, q }, { keepPrevious: true });
  return (
    <ListScreen
      {...frame}
      list={lines}
      keyOf={(line) => line.workerId}
      loading="Loading the lines…"
      empty={{
        icon: 'users',
        title: q || concern ? 'Nobody matches' : 'Nobody has pay due for this week',
        hint: q && concern ? 'Choose Everyone to search the whole run.' : undefined,
      }}
      header={
        <>
          <SearchBox label="Search by name or payroll number" value={text} onChange={setText} />
          {run.concerns.length > 0 && (
            <Chips
              scroll
              label="Exceptions"
              value={concern}
              onChange={onConcern}
              options={[
                { value: undefined, label: 'Everyone' },
                ...run.concerns.map(({ concern: value }) => ({
                  value,
                  label: concernWording[value].label,
                })),
              ]}
            />
          )}
        </>
      }
      renderItem={(line) => <PayLineCard runId={run.id} line={line} />}
    />
  );
}
