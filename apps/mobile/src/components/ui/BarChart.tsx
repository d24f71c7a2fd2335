import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme, type Tone } from '@/theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const HEIGHT = 120;
const MAX_LABELS = 5;

interface BarChartProps {
  /** Read out, with every bar's value. */
  label: string;
  bars: { label: string; value: number; tone?: Tone }[];
  format: (value: number) => string;
}

export function BarChart({ label, bars, format }: BarChartProps): ReactNode {
  const { colours, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const highest = Math.max(0, ...bars.map(({ value }) => value));
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.62, 40);
  const labelEvery = Math.ceil(bars.length / MAX_LABELS);
  const spoken = bars.map((bar) => `${bar.label} ${format(bar.value)}`).join(', ');

  return (
    <Stack gap="xs" accessible role="img" aria-label={`${label}: ${spoken}`}>
      <Text variant="caption">{format(highest)}</Text>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Line x2="100%" y1={1} y2={1} stroke={colours.outline} strokeDasharray="3 4" />
          {bars.map(({ value, tone = 'primary' }, index) => {
            const height = value > 0 ? Math.max((value / highest) * (HEIGHT - 1), 3) : 3;
            return (
              <Rect
                key={index}
                x={slot * index + (slot - barWidth) / 2}
                y={HEIGHT - height}
                width={barWidth}
                height={height}
                rx={4}
                fill={value > 0 ? tones[tone].solid : colours.border}
              />
            );
          })}
        </Svg>
      </View>
      <Row gap="none">
        {bars.map((bar, index) => (
          <Stack key={index} grow align="center">
            {(bars.length - 1 - index) % labelEvery === 0 && (
              <Text
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1}
                style={{ width: 56 }}
              >
                {bar.label}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
