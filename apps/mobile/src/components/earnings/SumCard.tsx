import type { ReactNode } from 'react';
import { Badge, Card, Row, Stack, Text, type BadgeProps } from '../ui';

interface SumCardProps {
  /** Above the title. */
  heading?: string;
  title: string;
  details: string[];
  sum?: string;
  badge: BadgeProps;
  onPress: () => void;
  children?: ReactNode;
}

/** A period or a shift, with its money and its state at the right. */
export function SumCard({
  heading,
  title,
  details,
  sum,
  badge,
  onPress,
  children,
}: SumCardProps): ReactNode {
  return (
    <Card stripe={badge.tone} gap="sm" onPress={onPress}>
      {!!heading && <Text variant="overline">{heading}</Text>}
      <Row align="flex-start" gap="md">
        <Text variant="title" grow>
          {title}
        </Text>
        {!!sum && (
          <Text variant="title" weight="bold">
            {sum}
          </Text>
        )}
      </Row>
      <Row folds align="flex-end" gap="md">
        <Stack grow gap="none">
          {details.map((detail) => (
            <Text key={detail} tone="secondary">
              {detail}
            </Text>
          ))}
        </Stack>
        <Badge {...badge} />
      </Row>
      {children}
    </Card>
  );
}
