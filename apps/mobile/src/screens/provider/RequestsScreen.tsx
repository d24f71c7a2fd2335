import { requestRoutes } from '@flexshift/contract/requests';
import { useState, type ReactNode } from 'react';
import { ProviderFilter } from '@/components/providers/ProviderFilter';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button, ListScreen, optionsOf, Segments } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const views = { upcoming: 'Upcoming', longTerm: 'Long-term', past: 'Past' };

export default function RequestsScreen({ providerId }: { providerId?: string }): ReactNode {
  const nav = useNav();
  const canPost = useMe().role === 'provider';
  const [view, setView] = useState<keyof typeof views>('upcoming');
  const list = useApiList(requestRoutes.list, { view, providerId });
  const post = (): void => nav.go('PostRequest');
  return (
    <ListScreen
      title="Requests"
      action={
        canPost && (
          <Button
            label="Post"
            accessibilityLabel="Post a request"
            icon="plus"
            small
            onPress={post}
          />
        )
      }
      toolbar={
        <Segments
          label="Which requests"
          options={optionsOf(views)}
          value={view}
          onChange={setView}
        />
      }
      header={!!providerId && <ProviderFilter id={providerId} />}
      list={list}
      loading="Loading requests…"
      renderItem={(request) => <RequestCard request={request} />}
      empty={{
        icon: 'clipboard',
        title: `No ${views[view].toLowerCase()} requests`,
        hint: canPost
          ? 'Post the shifts that you need, and watch them fill here.'
          : 'Requests appear here as providers post them.',
        action: canPost && <Button label="Post request" variant="tinted" onPress={post} />,
      }}
    />
  );
}
