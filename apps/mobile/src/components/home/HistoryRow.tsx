import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui';
import { useNav } from '@/navigation/useNav';

/** Opens the audit trail of one person or business. */
export function HistoryRow({ subjectId }: { subjectId: string }): ReactNode {
  const nav = useNav();
  return (
    <MenuRow
      icon="list"
      title="History"
      description="Who changed what, and when"
      onPress={() => nav.openLink(`/audit?subjectId=${subjectId}`)}
    />
  );
}
