import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useIsTextLarge, useTheme, type Tone } from '@/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows on one card, with a line between each two. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {!!title && (
        <Text variant="overline" role="heading" aria-level={2} style={styles.heading}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).flatMap((row, index) =>
          index > 0 ? [<Divider key={index} />, row] : [row],
        )}
      </View>
    </Stack>
  );
}

interface MenuRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar. */
  start?: ReactNode;
  /** Text, a badge or, on a row that cannot be pressed, a button. */
  end?: ReactNode;
  onPress?: () => void;
}

export function MenuRow({
  title,
  description,
  icon,
  tone,
  start,
  end,
  onPress,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const hasRoomForIcon = !useIsTextLarge();
  const row = (
    <Row gap="md" style={styles.row}>
      {start ?? (icon && hasRoomForIcon && <IconTile name={icon} tone={tone} />)}
      <Stack grow gap="none">
        <Text variant="title" weight="medium" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {!!description && <Text tone="secondary">{description}</Text>}
      </Stack>
      {typeof end === 'string' ? <Text variant="title">{end}</Text> : end}
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

interface TileProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  count?: number | string;
  tone?: Tone;
}

/** A shortcut, to be laid out in a `Grid`. */
export function Tile({
  title,
  icon,
  onPress,
  description,
  count,
  tone = 'primary',
}: TileProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  return (
    <Touchable onPress={onPress} style={[styles.card, styles.tile]}>
      <View style={[styles.stripe, { backgroundColor }]} />
      <Row spread>
        <IconTile name={icon} tone={tone} />
        {count !== undefined && <Text variant="figure">{count}</Text>}
      </Row>
      <Stack gap="none">
        <Text variant="title">{title}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, shadow }) => ({
  heading: { marginTop: space.sm, marginLeft: space.xs },
  card: {
    backgroundColor: colours.card,
    borderRadius: radius.feature,
    boxShadow: shadow,
    overflow: 'hidden',
  },
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  tile: { flexGrow: 1, padding: space.lg, gap: space.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
