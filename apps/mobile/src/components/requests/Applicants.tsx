import { placementRoutes } from '@flexshift/contract/placements';
import { countOf, formatDay } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { ActionButton, Avatar, Card, QueryView, Row, Section, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function Applicants({ requestId }: { requestId: string }): ReactNode {
  const query = useApiQuery(placementRoutes.applicants, { id: requestId });
  return (
    <QueryView query={query} loading="Loading applicants…">
      {({ items }) => (
        <Section
          title="Applicants"
          hint={
            items.length > 0
              ? 'Each is vetted and holds the qualifications.'
              : 'Nobody is waiting. You will be told when somebody applies.'
          }
        >
          {items.map(({ id, name, shiftCount, firstAt, workedCount }) => (
            <Card key={id} stripe="warning">
              <Row gap="md">
                <Avatar name={name} />
                <Stack grow gap="none">
                  <Text variant="title">{name}</Text>
                  <Text>{`${countOf(shiftCount, 'open shift')} from ${formatDay(firstAt)}`}</Text>
                  <Text variant="caption">
                    {workedCount > 0
                      ? `Has worked ${countOf(workedCount, 'shift')} here`
                      : 'New here'}
                  </Text>
                </Stack>
              </Row>
              <Row equal gap="md">
                <ActionButton
                  route={placementRoutes.decide}
                  input={{ id, accept: false }}
                  label="Decline"
                  accessibilityLabel={`Decline ${name}`}
                  variant="secondary"
                  small
                  confirm={{ title: `Decline ${name}?` }}
                />
                <ActionButton
                  route={placementRoutes.decide}
                  input={{ id, accept: true }}
                  label="Book"
                  accessibilityLabel={`Book ${name}`}
                  small
                  success={(reply) => `Booked on ${countOf(reply.shiftCount, 'shift')}`}
                />
              </Row>
            </Card>
          ))}
        </Section>
      )}
    </QueryView>
  );
}
