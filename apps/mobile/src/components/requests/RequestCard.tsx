import type { RequestSummary } from '@flexshift/contract/requests';
import { countOf, formatCount, formatDay, formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Badge, Card, IconLine, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { describeEnd, describeSchedule, stateBadges } from './wording';

function whenOf({ schedule, startsAt, endsAt, shiftCount, kind }: RequestSummary): string {
  if (schedule) return `${describeSchedule(schedule)} · ${describeEnd(schedule)}`;
  const first = `${formatDay(startsAt)}, ${formatTimes(startsAt, endsAt)}`;
  return shiftCount > 1
    ? `${first} · ${countOf(shiftCount, kind === 'hub' ? 'day' : 'date')} in all`
    : first;
}

export function RequestFacts({ request }: { request: RequestSummary }): ReactNode {
  const { state, kind, filled, needed } = request;
  const isLive = state !== 'completed' && state !== 'cancelled';
  const isProvider = useMe().role === 'provider';
  return (
    <>
      <Row folds align="flex-start">
        <Text grow variant="title">
          {request.roleName}
        </Text>
        <Row>
          {request.urgent && state === 'open' && <Badge label="Urgent" tone="danger" icon="zap" />}
          <Badge {...stateBadges[state]} />
        </Row>
      </Row>
      <Stack gap="xs">
        <IconLine icon="map-pin">
          {[request.siteName, !isProvider && request.companyName, kind === 'hub' && 'Hub trip']
            .filter(Boolean)
            .join(' · ')}
        </IconLine>
        <IconLine icon={request.schedule ? 'repeat' : 'calendar'}>{whenOf(request)}</IconLine>
      </Stack>
      {needed > 0 && (
        <Stack gap="xs">
          <Row spread>
            <Text variant="label">{`${formatCount(filled)} of ${formatCount(needed)} filled`}</Text>
            {isLive && filled < needed && (
              <Text variant="caption">{`${countOf(needed - filled, 'place')} to fill`}</Text>
            )}
          </Row>
          <ProgressBar
            label="Places filled"
            value={filled}
            max={needed}
            tone={filled < needed ? 'primary' : 'success'}
          />
        </Stack>
      )}
    </>
  );
}

export function RequestCard({ request }: { request: RequestSummary }): ReactNode {
  const nav = useNav();
  return (
    <Card
      stripe={stateBadges[request.state].tone}
      onPress={() => nav.go('Request', { id: request.id })}
    >
      <RequestFacts request={request} />
    </Card>
  );
}
