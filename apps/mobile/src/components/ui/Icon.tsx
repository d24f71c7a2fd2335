import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, useTheme, type Tone } from '@/theme';
import { useInk, type Ink } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useInk(tone)} />;
}

/** An icon on a tinted square. */
export function IconTile({
  name,
  size = 40,
  tone = 'primary',
}: IconProps & { tone?: Tone }): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const square = { width: size, height: size, borderRadius: radius.card, backgroundColor };
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
