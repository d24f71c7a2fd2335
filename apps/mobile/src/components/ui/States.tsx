import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useOnline } from '@/hooks/useOnline';
import { space } from '@/theme';
import { Button } from './Button';
import { Callout } from './Facts';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text, useInk } from './Text';

const padded = { paddingVertical: 2 * space.gutter, paddingHorizontal: space.lg };

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ReactNode;
  tone?: 'neutral' | 'danger';
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  tone = 'neutral',
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="lg" style={padded}>
      <IconTile name={icon} size={64} tone={tone} />
      <Stack gap="xs">
        <Text variant="section" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text tone="secondary" align="center">
            {hint}
          </Text>
        )}
      </Stack>
      {action}
    </Stack>
  );
}

export function Loading({ caption = 'Loading…' }: { caption?: string }): ReactNode {
  return (
    <Stack align="center" style={padded} testID="loading">
      <ActivityIndicator aria-hidden size="large" color={useInk('primary')} />
      <Text tone="secondary" role="status">
        {caption}
      </Text>
    </Stack>
  );
}

/** Saved data stays on show through a failure, unless the server says that it is gone. */
export function shownDataOf<Data>({ data, error }: ApiQuery<Data>): Data | undefined {
  return error && !error.isTemporary ? undefined : data;
}

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  /** `Loading your payslips…` */
  loading?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data or else why there is none: it is loading, it failed, or there is no signal. */
export function QueryView<Data>({ query, loading, children }: QueryViewProps<Data>): ReactNode {
  const isOnline = useOnline();
  const data = shownDataOf(query);
  const error = isOnline && !query.isRetrying ? query.error : null;
  const retry = <Button label="Try again" variant="tinted" small onPress={query.refetch} />;

  if (data !== undefined) {
    return (
      <>
        {error && (
          <Callout tone="warning" title="This may be out of date" action={retry}>
            {error.message}
          </Callout>
        )}
        {children(data)}
      </>
    );
  }
  if (!isOnline) {
    const hint = 'This has not been saved on your device. It will load when you reconnect.';
    return <EmptyState icon="wifi-off" title="No connection" hint={hint} />;
  }
  if (!error) return <Loading caption={loading} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="We could not load this"
      hint={error.message}
      action={error.isTemporary && retry}
    />
  );
}
