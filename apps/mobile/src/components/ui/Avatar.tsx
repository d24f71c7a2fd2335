import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .split(/\s+/, 2)
    .map(([letter]) => letter?.toUpperCase())
    .join('');
  const backgroundColor = useTheme().tones.primary.tint;
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return (
    <View aria-hidden style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text
        variant={size > 48 ? 'header' : 'label'}
        weight="semibold"
        tone="primary"
        maxFontSizeMultiplier={1}
      >
        {initials}
      </Text>
    </View>
  );
}
