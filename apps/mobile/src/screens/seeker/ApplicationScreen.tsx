import { applicationRoutes } from '@flexshift/contract/workers';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form';
import { ProfileFields, type ProfileValues } from '@/components/seekers/ProfileFields';
import { Callout } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';

const { submit } = applicationRoutes;

export default function ApplicationScreen(): ReactNode {
  const { name, email } = useMe();
  const form = useApiForm<typeof submit, ProfileValues>(submit, {
    defaults: { name: name === email ? '' : name, mode: 'flex', skills: [] },
    success: 'Application sent',
  });
  return (
    <FormScreen
      title="Apply"
      subtitle="It takes about two minutes"
      form={form}
      submitLabel="Submit application"
      busyLabel="Submitting…"
    >
      <ProfileFields form={form} />
      <Callout>Next you book a time to meet us and show your ID. Joining is free.</Callout>
    </FormScreen>
  );
}
