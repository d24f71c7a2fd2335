import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import type { ScreenDefinition } from './screen';

const loaded = new Map<ScreenDefinition, ComponentType>();

export async function loadScreen(definition: ScreenDefinition): Promise<ComponentType> {
  const component = (await definition.load()).default as ComponentType;
  loaded.set(definition, component);
  return component;
}

interface LazyScreenProps {
  definition: ScreenDefinition;
  params?: object;
}

/** Unlike `React.lazy`, this tries again after a download has failed. */
export const LazyScreen = memo(function LazyScreen({
  definition,
  params,
}: LazyScreenProps): ReactNode {
  const [Component, setComponent] = useState(() => loaded.get(definition));
  const [hasFailed, setFailed] = useState(false);
  const isOnline = useOnline();
  useEffect(() => setFailed(false), [isOnline]);
  useEffect(() => {
    if (Component || hasFailed) return;
    loadScreen(definition).then(
      (component) => setComponent(() => component),
      () => setFailed(true),
    );
  }, [definition, Component, hasFailed]);

  if (Component) return <Component {...params} />;
  if (!hasFailed) return <Loading />;
  return (
    <Screen title="Not available">
      <EmptyState
        icon="wifi-off"
        title="This screen could not be downloaded"
        hint="Check your connection. If it keeps happening, reload the page."
        action={
          <Button label="Try again" variant="tinted" small onPress={() => setFailed(false)} />
        }
      />
    </Screen>
  );
});
