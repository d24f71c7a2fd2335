import { applicationRoutes, type RightToWork, type Seeker } from '@flexshift/contract/workers';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form';
import { ProfileFields } from '@/components/seekers/ProfileFields';
import { RightToWorkFacts } from '@/components/seekers/RightToWork';
import { Card, KeyValue, QueryView, Screen, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

const TITLE = 'Your profile';

export default function ProfileScreen(): ReactNode {
  const query = useApiQuery(applicationRoutes.get);
  if (query.data) return <ProfileForm seeker={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ProfileForm({ seeker }: { seeker: Seeker }): ReactNode {
  const { name, mode, skills, dob } = seeker;
  const isVerified = !!seeker.idVerifiedAt;
  const form = useApiForm(applicationRoutes.update, {
    defaults: {
      ...{ name, mode, skills, phone: seeker.phone ?? '', postcode: seeker.postcode ?? '' },
      ...(!isVerified && { dob, rtwType: seeker.rtwType as RightToWork }),
    },
    success: 'Profile saved',
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save" busyLabel="Saving…">
      <ProfileFields form={form} isVerified={isVerified} />
      {isVerified && (
        <Section title="Checked against your ID" hint="Ask your coordinator to change these.">
          <Card>
            <KeyValue label="Name" value={name} />
            <RightToWorkFacts seeker={seeker} />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
