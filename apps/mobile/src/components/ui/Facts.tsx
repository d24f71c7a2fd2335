import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  makeStyles,
  MAX_TEXT_SCALE,
  radius,
  space,
  useIsTextLarge,
  useTextScale,
  useTheme,
  type Tone,
} from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Text, type Ink } from './Text';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** Headline numbers on one card: up to three across, or else two to a row. */
export function Figures({ items }: { items: Figure[] }): ReactNode {
  const styles = useStyles();
  // A least width, so that a long amount moves to the next row whole and is never split.
  const minWidth = items.length === 3 ? '28%' : '40%';
  const isTight = items.length === 3 && items.some(({ value }) => value.length > 6);
  return (
    <Card>
      <Row wrap align="flex-start" style={{ rowGap: space.lg }}>
        {items.map(({ label, value, tone }) => (
          <View key={label} accessible style={[styles.figure, { minWidth }]}>
            <Text variant={isTight ? 'title' : 'figure'} weight="bold" tone={tone} align="center">
              {value}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

interface KeyValueProps {
  label: string;
  value: string;
  hint?: string;
  tone?: Ink;
  /** The last line of a sum: ruled off, and larger. */
  total?: boolean;
}

export function KeyValue({ label, value, hint, tone, total }: KeyValueProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {total && <Divider />}
      <Stack accessible gap="none">
        <Row wrap={isTextLarge} align="flex-start" style={styles.pair}>
          <Text grow={!isTextLarge} variant={total ? 'title' : 'body'}>
            {label}
          </Text>
          <Text
            variant={total ? 'section' : 'label'}
            tone={tone}
            align="right"
            style={[styles.value, !isTextLarge && styles.beside]}
          >
            {value}
          </Text>
        </Row>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </Stack>
    </>
  );
}

interface IconLineProps {
  icon: IconName;
  children: ReactNode;
  tone?: Ink;
}

const LINE_HEIGHT = 20;

/** A fact with an icon before it: the time, the place. */
export function IconLine({ icon, children, tone }: IconLineProps): ReactNode {
  const height = LINE_HEIGHT * Math.min(useTextScale(), MAX_TEXT_SCALE);
  return (
    <Row align="flex-start">
      <View style={{ height, justifyContent: 'center' }}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text tone={tone} style={{ minWidth: 0 }}>
        {children}
      </Text>
    </Row>
  );
}

const calloutIcons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Text. */
  children?: ReactNode;
  action?: ReactNode;
}

export function Callout({
  tone = 'primary',
  icon,
  title,
  children,
  action,
}: CalloutProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Stack style={[styles.callout, { backgroundColor }]}>
      <Row gap="md" align="flex-start" role={tone === 'danger' ? 'alert' : undefined}>
        <Icon name={icon ?? calloutIcons[tone] ?? 'info'} tone={tone} />
        <Stack grow gap="xs">
          {!!title && (
            <Text weight="semibold" tone={tone}>
              {title}
            </Text>
          )}
          {!!children && <Text tone={title ? 'body' : tone}>{children}</Text>}
        </Stack>
      </Row>
      {action}
    </Stack>
  );
}

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  const backgroundColor = useTheme().tones[tone].solid;
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  figure: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  pair: { columnGap: space.lg, rowGap: 0 },
  value: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  beside: { maxWidth: '62%' },
  callout: { padding: space.md, borderRadius: radius.card },
  track: { borderRadius: radius.small, backgroundColor: colours.inset },
  bar: { height: 8, borderRadius: radius.small },
}));
