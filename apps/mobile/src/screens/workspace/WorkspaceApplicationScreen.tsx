import { joinRoutes } from '@flexshift/contract/staff';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '@/components/form';
import { EmptyState, QueryView, Screen, Text } from '@/components/ui';
import { ApplicationFields } from '@/components/workspace/StaffFields';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function WorkspaceApplicationScreen({ code }: { code: string }): ReactNode {
  const workspace = useApiQuery(joinRoutes.describe, { code });
  const [isSent, setSent] = useState(false);
  const form = useApiForm(joinRoutes.apply, {
    defaults: { code },
    onSuccess: () => setSent(true),
  });
  const name = workspace.data?.workspaceName;
  if (name && !isSent) {
    return (
      <FormScreen
        title="Apply"
        subtitle={name}
        form={form}
        submitLabel="Send application"
        busyLabel="Sending…"
      >
        <ApplicationFields form={form} />
        <Text variant="caption">Only {name} sees these details. You do not need an account.</Text>
      </FormScreen>
    );
  }
  return (
    <Screen title="Apply" subtitle={name}>
      <QueryView query={workspace}>
        {() => (
          <EmptyState
            icon="check-circle"
            title="Application sent"
            hint={`${name} will contact you if they would like to meet you.`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
