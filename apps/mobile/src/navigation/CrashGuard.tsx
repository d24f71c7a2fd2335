import { QueryClientContext, type QueryClient } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  static contextType = QueryClientContext;
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  // Data saved by an older release is the likeliest cause, so that goes first.
  retry = (): void => {
    (this.context as QueryClient).removeQueries({ type: 'inactive' });
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="This screen stopped working"
          hint="Nothing that you had saved is lost."
          action={<Button label="Try again" variant="tinted" small onPress={this.retry} />}
        />
      </Screen>
    );
  }
}
