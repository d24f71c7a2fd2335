import type { ReactNode } from 'react';
import { QualificationsPanel } from '@/components/qualifications/QualificationsPanel';
import { Callout, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

export default function QualificationsScreen(): ReactNode {
  const { id, role } = useMe();
  return (
    <Screen title="Qualifications">
      <Callout>{`To add or renew one, show it to your ${role === 'seeker' ? 'coordinator' : 'manager'}. We remind you 60, 30 and 7 days before it runs out.`}</Callout>
      <QualificationsPanel workerId={id} />
    </Screen>
  );
}
