import type { ReactNode } from 'react';
import { BalanceList } from '@/components/holiday/BalanceList';
import { LiabilityReport } from '@/components/holiday/LiabilityReport';
import { optionsOf, Screen, Segments } from '@/components/ui';
import { useNav } from '@/navigation/useNav';

const views = optionsOf({ liability: 'Liability', people: 'By person' });

export default function HolidayLiabilityScreen({ view }: { view?: string }): ReactNode {
  const nav = useNav();
  const isByPerson = view === 'people';
  const toolbar = (
    <Segments
      label="View"
      options={views}
      value={isByPerson ? 'people' : 'liability'}
      onChange={(next) => nav.setParams({ view: next })}
    />
  );
  if (isByPerson) return <BalanceList title="Holiday" toolbar={toolbar} />;
  return (
    <Screen title="Holiday" toolbar={toolbar}>
      <LiabilityReport />
    </Screen>
  );
}
