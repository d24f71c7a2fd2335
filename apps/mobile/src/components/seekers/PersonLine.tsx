import type { ReactNode } from 'react';
import { Avatar, Badge, Row, Stack, Text, type BadgeProps } from '@/components/ui';

interface PersonLineProps {
  name: string;
  detail: string;
  badge?: BadgeProps;
}

/** Initials, a name and a status: the top of a person's or a business's card. */
export function PersonLine({ name, detail, badge }: PersonLineProps): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Stack grow gap="xs">
        <Row spread wrap gap="xs">
          <Text variant="title" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <Text tone="secondary">{detail}</Text>
      </Stack>
    </Row>
  );
}
