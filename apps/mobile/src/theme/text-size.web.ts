import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

// Sizes reach the page as pixels, which a browser's font size setting would otherwise leave alone.
const textScale = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export function useTextScale(): number {
  return textScale;
}

export function atTextScale(style: StyleProp<TextStyle>, maxScale: number): StyleProp<TextStyle> {
  if (textScale === 1) return style;
  const scale = Math.min(textScale, maxScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
