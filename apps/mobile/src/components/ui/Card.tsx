import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme, type Space, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  stripe?: Tone;
  gap?: Space;
  onPress?: () => void;
  /** The buttons of a card that can itself be pressed, since buttons must not nest. */
  footer?: ReactNode;
  testID?: string;
}

export function Card({
  children,
  stripe,
  gap = 'md',
  onPress,
  footer,
  testID,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const body = [styles.body, { gap: space[gap] }];
  return (
    <View style={styles.card} testID={testID}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].solid }]} />}
      {onPress ? (
        <Touchable onPress={onPress} style={body}>
          {children}
        </Touchable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colours, shadow }) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: radius.card,
    boxShadow: shadow,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  body: { padding: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
}));
