import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useIsDesktop, useIsTextLarge, useTheme, type Space } from '@/theme';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the spare width of a `Row`. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
  /** Gives every child the same width, and folds. */
  equal?: boolean;
  /** Becomes a column when text is large. */
  folds?: boolean;
}

export function Row({
  spread,
  wrap,
  equal,
  folds = equal,
  style,
  children,
  ...props
}: RowProps): ReactNode {
  if (useIsTextLarge() && folds) {
    return (
      <Stack {...props} gap={equal ? 'sm' : 'xs'} align="stretch" style={style}>
        {children}
      </Stack>
    );
  }
  const layout = [styles.row, spread && styles.spread, wrap && styles.wrap];
  return (
    <Stack gap="sm" align={equal ? 'flex-start' : 'center'} {...props} style={[layout, style]}>
      {equal ? Children.map(children, (child) => child && <Stack grow>{child}</Stack>) : children}
    </Stack>
  );
}

/** Two columns on a phone and four on a desktop, or half as many with large text. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const columns = (useIsDesktop() ? 4 : 2) / (isTextLarge ? 2 : 1);
  const cell = { width: `${100 / columns}%`, padding: space.md / 2 } as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -cell.padding }}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colours.border }} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack style={{ marginTop: space.sm }}>
      <Row>
        <Stack grow gap="xs">
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!hint && <Text tone="secondary">{hint}</Text>}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

// A browser turns these into classes once, where it converts an inline style at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
