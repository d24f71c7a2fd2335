import { seekerRoutes, type Seeker } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { ResetLinkButton } from '@/components/accounts/ResetLinkButton';
import { AppointmentsPanel } from '@/components/appointments/AppointmentsPanel';
import { Columns } from '@/components/home/Columns';
import { QualificationsPanel } from '@/components/qualifications/QualificationsPanel';
import { useRoleName } from '@/components/roles/RolePicker';
import { PersonLine } from '@/components/seekers/PersonLine';
import { RecordsMenu } from '@/components/seekers/RecordsMenu';
import { Checklist, StandingButton } from '@/components/seekers/Review';
import { RightToWorkButton, RightToWorkFacts } from '@/components/seekers/RightToWork';
import { isApplicant } from '@/components/seekers/Steps';
import { modeNames, statusBadges } from '@/components/seekers/wording';
import { Callout, Card, IconLine, QueryView, Row, Screen, Section, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function SeekerScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(seekerRoutes.get, { id });
  return (
    <Screen title="Seeker" wide>
      <QueryView query={query}>
        {(seeker) => (
          <Columns>
            <Stack>
              <Contact seeker={seeker} />
              <Section title="Checks">
                <Checklist seeker={seeker} />
              </Section>
              {isApplicant(seeker) && !seeker.idVerifiedAt && (
                <Section title="Meetings">
                  <AppointmentsPanel workerId={id} />
                </Section>
              )}
            </Stack>
            <Records seeker={seeker} />
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}

function Contact({ seeker }: { seeker: Seeker }): ReactNode {
  const nameOf = useRoleName();
  const lines = [
    ['phone', seeker.phone],
    ['mail', seeker.email],
    ['map-pin', seeker.postcode],
    ['briefcase', seeker.skills.map(nameOf).join(', ')],
  ] as const;
  return (
    <Card>
      <PersonLine
        name={seeker.name}
        badge={statusBadges[seeker.status]}
        detail={`${modeNames[seeker.mode]} · applied ${formatDate(seeker.createdAt)}`}
      />
      {!!seeker.statusReason && <Callout tone="warning">{seeker.statusReason}</Callout>}
      {lines.map(
        ([icon, text]) =>
          !!text && (
            <IconLine key={icon} icon={icon}>
              {text}
            </IconLine>
          ),
      )}
    </Card>
  );
}

function Records({ seeker }: { seeker: Seeker }): ReactNode {
  const { id } = seeker;
  return (
    <Stack>
      <Card>
        <RightToWorkFacts seeker={seeker} />
        {!!seeker.idVerifiedAt && seeker.status !== 'rejected' && (
          <RightToWorkButton seeker={seeker} purpose="update" />
        )}
      </Card>
      <QualificationsPanel workerId={id} />
      <RecordsMenu workerId={id} />
      <Row equal>
        {!!seeker.email && <ResetLinkButton email={seeker.email} />}
        <StandingButton seeker={seeker} />
      </Row>
    </Stack>
  );
}
