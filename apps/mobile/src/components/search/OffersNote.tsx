import { offerRoutes } from '@flexshift/contract/placements';
import { countOf } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

/** Offers expire, so they are shown where a seeker starts. */
export function OffersNote(): ReactNode {
  const nav = useNav();
  const count = useApiList(offerRoutes.list).data?.items.length;
  if (!count) return null;
  return (
    <Button
      small
      variant="tinted"
      icon="mail"
      label={`${countOf(count, 'offer')} waiting for you`}
      onPress={() => nav.go('Offers')}
    />
  );
}
