import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { Stack, Text, Touchable } from '../ui';
import type { CheckRowProps } from './Select';

/** A switch whose whole row is the control, which a native `Switch` cannot be nested in. */
export function Toggle({ label, hint, value, onChange }: CheckRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text variant="label">{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 50, padding: 3, borderRadius: radius.chip, backgroundColor: tones.neutral.solid },
  on: { alignItems: 'flex-end', backgroundColor: colours.primaryFill },
  thumb: { width: 24, height: 24, borderRadius: radius.chip, backgroundColor: colours.onFill },
}));
