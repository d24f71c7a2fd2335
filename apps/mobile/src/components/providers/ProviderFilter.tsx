import { providerRoutes } from '@flexshift/contract/providers';
import type { ReactNode } from 'react';
import { Chip, Row } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

/** Names the business in the screen's `providerId`, and clears it when pressed. */
export function ProviderFilter({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const kind = useMe().workspaceId ? 'client' : 'provider';
  const name = useApiQuery(providerRoutes.get, { id }).data?.companyName;
  return (
    <Row wrap>
      <Chip
        icon="x"
        label={name ?? `One ${kind}`}
        accessibilityLabel={`Show every ${kind}`}
        onPress={() => nav.setParams({ providerId: undefined })}
      />
    </Row>
  );
}
