import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

/** A number on the corner of an icon, when above zero. */
export function Count({ value, style }: { value: number; style: ViewStyle }): ReactNode {
  const styles = useStyles();
  if (value <= 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="caption" weight="semibold" tone="onFill" maxFontSizeMultiplier={1}>
        {value > 9 ? '9+' : value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  count: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colours.dangerFill,
  },
}));
