import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { Stack, Text } from './ui';

/** Three shifts on a rota, which also make an F. */
export function Brand(): ReactNode {
  const { primaryFill, onFill } = useTheme().colours;
  return (
    <Stack align="center">
      <Svg aria-hidden width={72} height={72} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={primaryFill} />
        <Rect x={27} y={25} width={48} height={13} rx={6.5} fill={onFill} />
        <Rect x={27} y={43.5} width={34} height={13} rx={6.5} fill={onFill} />
        <Rect x={27} y={62} width={13} height={13} rx={6.5} fill={onFill} />
      </Svg>
      <Text variant="display" tone="primary" role="heading">
        Flexshift
      </Text>
    </Stack>
  );
}
