import { joinRoutes } from '@flexshift/contract/staff';
import type { ReactNode } from 'react';
import { FormScreen, TextField } from '@/components/form';
import { useApiForm } from '@/hooks/useApiForm';
import { useNav } from '@/navigation/useNav';

export default function ApplicationCodeScreen(): ReactNode {
  const nav = useNav();
  const form = useApiForm(joinRoutes.describe, {
    onSuccess: (_, { code }) => nav.replace('WorkspaceApplication', { code }),
  });
  return (
    <FormScreen title="Apply with a code" form={form} submitLabel="Continue">
      <TextField
        form={form}
        name="code"
        label="Code"
        kind="code"
        hint="The employer gives you this. It looks like ABCDE-23456."
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
