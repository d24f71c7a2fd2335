import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { atTextScale, makeStyles, MAX_TEXT_SCALE, weights, type Tone } from '@/theme';

export type Ink = Tone | 'heading' | 'body' | 'secondary' | 'onFill';

export const useInks = makeStyles(({ colours: { heading, body, secondary, onFill }, tones }) => ({
  heading: { color: heading },
  body: { color: body },
  secondary: { color: secondary },
  onFill: { color: onFill },
  primary: { color: tones.primary.text },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  danger: { color: tones.danger.text },
  open: { color: tones.open.text },
  neutral: { color: tones.neutral.text },
}));

export function useInk(ink: Ink): string {
  return useInks()[ink].color;
}

interface TextProps extends NativeTextProps {
  variant?: keyof ReturnType<typeof useStyles>;
  tone?: Ink;
  weight?: keyof typeof weights;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of a `Row`, and wraps. */
  grow?: boolean;
}

// Text that is large already grows less, as it does in the phone's own apps.
const largestScales: Record<string, number> = {
  display: 1.2,
  largeTitle: 1.2,
  figure: 1.3,
  header: 1.4,
  section: 1.6,
  title: 1.8,
};

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  grow,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const inks = useInks();
  const maxScale = maxFontSizeMultiplier ?? largestScales[variant] ?? MAX_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={atTextScale(
        [
          styles[variant],
          weight && shapes[weight],
          tone && inks[tone],
          align && shapes[align],
          grow ? shapes.grow : shapes.shrink,
          style,
        ],
        maxScale,
      )}
    />
  );
}

const shapes = StyleSheet.create({
  ...weights,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

const useStyles = makeStyles(({ colours: { heading, body, secondary } }) => ({
  display: { ...weights.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8, color: heading },
  largeTitle: {
    ...weights.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    color: heading,
  },
  figure: { ...weights.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4, color: heading },
  header: {
    ...weights.semibold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
    color: heading,
  },
  section: { ...weights.semibold, fontSize: 18, lineHeight: 24, color: heading },
  title: { ...weights.semibold, fontSize: 16, lineHeight: 22, color: heading },
  label: { ...weights.medium, fontSize: 14, lineHeight: 20, color: heading },
  body: { ...weights.regular, fontSize: 14, lineHeight: 20, color: body },
  caption: { ...weights.regular, fontSize: 12, lineHeight: 17, color: secondary },
  overline: {
    ...weights.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: secondary,
  },
}));
