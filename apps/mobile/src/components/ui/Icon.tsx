import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, useTheme, type Tone } from '@/theme';
import { useInks, type Ink } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

export const loadIcons = Feather.loadFont;

// One element, where the library's own component is three. A list shows dozens.
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, useInks()[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Feather.glyphMap[name] as number)}
    </Text>
  );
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

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: 'none' },
});
