import { searchRoutes, type Work } from '@flexshift/contract/search';
import type { ReactNode } from 'react';
import { Divider, QueryView, Sheet } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useStore, type Store } from '@/services/store';
import { BookButton } from './BookButton';
import { SiteFacts } from './SiteFacts';
import { CancellingNote, WorkPay } from './WorkPay';
import { WorkSummary } from './WorkSummary';

/** Confirms a booking from its card. It is open while some work is chosen. */
export function BookSheet({ chosen }: { chosen: Store<Work | null> }): ReactNode {
  const work = useStore(chosen);
  return work && <Confirmation work={work} onClose={() => chosen.set(null)} />;
}

function Confirmation({
  work: { id, trip },
  onClose,
}: {
  work: Work;
  onClose: () => void;
}): ReactNode {
  const query = useApiQuery(trip ? searchRoutes.trip : searchRoutes.shift, { id });
  return (
    <Sheet
      title={trip ? 'Join this trip?' : 'Claim this shift?'}
      onClose={onClose}
      footer={query.data && <BookButton work={query.data} onBooked={onClose} />}
    >
      <QueryView query={query}>
        {(work) => (
          <>
            <WorkSummary work={work} isApproximate={work.isApproximate} />
            <Divider />
            <WorkPay work={work} />
            <CancellingNote work={work} />
            <SiteFacts work={work} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
