import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { countOf } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { ExceptionCard, WhoAndWhen } from '@/components/attendance/ExceptionCard';
import { RecordHoursButton } from '@/components/attendance/RecordHoursButton';
import { ActionButton, Card, ListScreen, optionsOf, Row, Segments } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const views = optionsOf({ open: 'To decide', noShows: 'No-shows', decided: 'Decided' });

export default function ExceptionsScreen(props: { view?: string }): ReactNode {
  const nav = useNav();
  const view = views.find(({ value }) => value === props.view)?.value ?? 'open';
  const toolbar = (
    <Segments
      label="Show"
      options={views}
      value={view}
      onChange={(to) => nav.setParams({ view: to })}
    />
  );
  return view === 'noShows' ? (
    <NoShows toolbar={toolbar} />
  ) : (
    <Cases view={view} toolbar={toolbar} />
  );
}

function Cases({ view, toolbar }: { view: 'open' | 'decided'; toolbar: ReactNode }): ReactNode {
  return (
    <ListScreen
      title="Exceptions"
      toolbar={toolbar}
      list={useApiList(exceptionRoutes.list, { view })}
      renderItem={(exception) => <ExceptionCard key={exception.id} exception={exception} />}
      loading="Loading exceptions…"
      empty={{
        icon: 'check-circle',
        title: view === 'open' ? 'Nothing to decide' : 'Nothing decided yet',
        hint: 'Disputes, missed check-ins, unanswered extra time and requests to be released come here.',
      }}
    />
  );
}

function NoShows({ toolbar }: { toolbar: ReactNode }): ReactNode {
  return (
    <ListScreen
      title="Exceptions"
      toolbar={toolbar}
      list={useApiList(exceptionRoutes.noShows)}
      keyOf={(missed) => missed.bookingId}
      renderItem={({ bookingId: id, noShows, isSuspended, ...shift }) => (
        <Card key={id} stripe="danger">
          <WhoAndWhen
            shift={shift}
            status={{
              tone: 'danger',
              label: countOf(noShows, 'no-show') + (isSuspended ? ', suspended' : ''),
            }}
          />
          <Row equal>
            <RecordHoursButton booking={{ id, ...shift }} />
            <ActionButton
              route={exceptionRoutes.overturn}
              input={{ id }}
              label="Overturn"
              variant="tinted"
              small
              confirm={{
                title: 'Overturn this no-show?',
                message: `It stops counting against ${shift.workerName}, and nothing is paid. If they worked the shift, record their hours instead.`,
              }}
              success="No-show overturned"
            />
          </Row>
        </Card>
      )}
      loading="Loading no-shows…"
      empty={{
        icon: 'check-circle',
        title: 'No no-shows',
        hint: 'A shift that ends with no check-in is listed here.',
      }}
    />
  );
}
