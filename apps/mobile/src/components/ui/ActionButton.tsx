import type { InputOf, Route } from '@flexshift/contract/core/route';
import { useState, type ReactNode } from 'react';
import { useApiMutation, type MutationOptions } from '@/hooks/useApiMutation';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './Sheet';

interface Question {
  title: string;
  message?: string;
  details?: ReactNode;
  /** The button's own label by default. */
  label?: string;
  cancelLabel?: string;
}

interface ActionButtonProps<R extends Route>
  extends Omit<ButtonProps, 'onPress' | 'busy' | 'needsNetwork'>, MutationOptions<R> {
  route: R;
  input: InputOf<R>;
  /** Asked in a sheet first. */
  confirm?: Question;
}

/** A button that calls one route. It is busy meanwhile, off when offline, and shows any refusal. */
export function ActionButton<R extends Route>(props: ActionButtonProps<R>): ReactNode {
  // A list recycles its rows, and one row's state must not pass to the next.
  return <Action key={JSON.stringify(props.input)} {...props} />;
}

function Action<R extends Route>({
  route,
  input,
  confirm,
  success,
  haptic,
  onSuccess,
  onError,
  ...button
}: ActionButtonProps<R>): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const mutation = useApiMutation(route, { success, haptic, onSuccess, onError });
  const act = (): void => {
    setAsking(false);
    mutation.mutate(input);
  };
  return (
    <>
      <Button
        {...button}
        needsNetwork
        busy={mutation.isPending}
        onPress={confirm ? () => setAsking(true) : act}
      />
      {confirm && isAsking && (
        <ConfirmSheet
          title={confirm.title}
          message={confirm.message}
          cancelLabel={confirm.cancelLabel}
          onClose={() => setAsking(false)}
          confirm={{
            label: confirm.label ?? button.label,
            variant: button.variant?.startsWith('danger') ? 'danger' : 'primary',
            needsNetwork: true,
            onPress: act,
          }}
        >
          {confirm.details}
        </ConfirmSheet>
      )}
    </>
  );
}
