import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const pill = {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    flexShrink: 1,
    backgroundColor: useTheme().tones[tone].tint,
  };
  // The outer row stops a column from stretching the pill.
  return (
    <View style={{ flexDirection: 'row', maxWidth: '100%' }}>
      <Row gap="xs" style={pill}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone}>
          {label}
        </Text>
      </Row>
    </View>
  );
}
