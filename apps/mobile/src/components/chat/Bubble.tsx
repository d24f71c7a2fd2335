import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';

interface BubbleProps {
  body: string;
  /** Under the bubble: the time, or how sending is going. */
  status: string;
  isMine: boolean;
  sender?: string;
}

export function Bubble({ body, status, isMine, sender }: BubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack accessible gap="xs" align={isMine ? 'flex-end' : 'flex-start'} style={styles.message}>
      {!!sender && (
        <Text variant="caption" weight="semibold">
          {sender}
        </Text>
      )}
      <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
        <Text selectable testID="message" tone={isMine ? 'onFill' : 'heading'} style={styles.body}>
          {body}
        </Text>
      </View>
      <Text variant="caption">{status}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  message: { paddingTop: space.sm },
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.feature,
  },
  mine: { backgroundColor: colours.primaryFill, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.border,
    borderBottomLeftRadius: space.xs,
  },
  body: { fontSize: 16, lineHeight: 22 },
}));
