import { formatAs } from '@flexshift/rules/format';
import { addDays, datesThrough, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/useNow';
import { makeStyles, radius, space, useTheme, type Tone } from '@/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  title: string;
  unit: string;
  onStep: (direction: 1 | -1) => void;
}

function Stepper({ title, unit, onStep }: StepperProps): ReactNode {
  return (
    <Row>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Text grow variant="title" align="center" aria-live="polite">
        {title}
      </Text>
      <IconButton icon="chevron-right" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </Row>
  );
}

interface WeekStepperProps {
  weekStart: PlainDate;
  onChange: (weekStart: PlainDate) => void;
}

export function WeekStepper({ weekStart, onChange }: WeekStepperProps): ReactNode {
  const title = `${formatAs(weekStart, 'd LLL')} – ${formatAs(addDays(weekStart, 6), 'd LLL yyyy')}`;
  return (
    <Stepper title={title} unit="week" onStep={(by) => onChange(addDays(weekStart, 7 * by))} />
  );
}

interface DayLook {
  /** A dot under the day. */
  tone?: Tone;
  /** What the dot means, for screen readers: `Shift booked`. */
  note?: string;
  selected?: boolean;
  disabled?: boolean;
}

interface CalendarProps {
  /** Any date in the month that is shown first. Today by default. */
  initialDate?: PlainDate;
  lookOf?: (date: PlainDate) => DayLook | undefined;
  onPressDay: (date: PlainDate) => void;
  /** Given the first of the month. */
  onMonthChange?: (month: PlainDate) => void;
}

const monthOf = (date: PlainDate): PlainDate => `${date.slice(0, 8)}01`;

export function Calendar({
  initialDate,
  lookOf,
  onPressDay,
  onMonthChange,
}: CalendarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(initialDate ?? today));
  const nextMonth = monthOf(addDays(month, 31));
  const dates = datesThrough(weekStartOf(month), addDays(nextMonth, -1));

  function step(direction: 1 | -1): void {
    const next = direction > 0 ? nextMonth : monthOf(addDays(month, -1));
    setMonth(next);
    onMonthChange?.(next);
  }

  return (
    <Stack gap="xs">
      <Stepper title={formatAs(month, 'LLLL yyyy')} unit="month" onStep={step} />
      <Row wrap gap="none" style={styles.days}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={`${date} name`}
            aria-hidden
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatAs(date, 'ccc')}
          </Text>
        ))}
        {dates.map((date) => {
          if (date < month) return <View key={date} style={styles.cell} />;
          const { tone, note, selected, disabled } = lookOf?.(date) ?? {};
          const spoken = [formatAs(date, 'cccc d LLLL yyyy'), note, selected && 'selected'];
          return (
            <Touchable
              key={date}
              aria-label={spoken.filter(Boolean).join(', ')}
              disabled={disabled}
              onPress={() => onPressDay(date)}
              style={[styles.cell, styles.target, disabled && !tone && styles.disabled]}
            >
              <View
                style={[styles.day, date === today && styles.today, selected && styles.selected]}
              >
                <Text
                  variant="label"
                  tone={selected ? 'onFill' : undefined}
                  maxFontSizeMultiplier={1.3}
                >
                  {Number(date.slice(8))}
                </Text>
                {tone && <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  // Reaches into its card's padding, so that seven days are each 44 points on the smallest phone.
  days: { marginHorizontal: -space.md },
  cell: { width: '14.28%', minWidth: 0 },
  target: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  today: { backgroundColor: tones.primary.tint },
  selected: { backgroundColor: colours.primaryFill },
  dot: { position: 'absolute', bottom: 3, width: 6, height: 6, borderRadius: 3 },
}));
