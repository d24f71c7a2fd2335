import type { CoverShift } from '@flexshift/contract/requests';
import { formatAs } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import { addDays, datesThrough, weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Row, Stack, Text, Touchable } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { makeStyles, radius, space, useIsDesktop, useTheme } from '@/theme';
import { coverTone, weekdayOptions } from './wording';

const WEEKS_AT_A_TIME = 4;

interface CoverGridProps {
  shifts: CoverShift[];
  onPress: (shift: CoverShift) => void;
}

function initialsOf(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');
}

function Cell({ shift, onPress }: { shift: CoverShift; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { startsAt, endsAt, filled, headcount, movedPlaces, cancelled, names } = shift;
  const isOver = endsAt <= useNow();
  const isDesktop = useIsDesktop();
  const tone = cancelled || isOver ? 'neutral' : coverTone(filled, headcount);
  const backgroundColor = useTheme().tones[tone].tint;
  const spoken = [
    formatAs(startsAt, 'cccc d LLLL'),
    cancelled ? 'cancelled' : `${filled} of ${headcount} filled`,
    movedPlaces > 0 && `${movedPlaces} moved to a Hub trip`,
    ...names,
  ];
  const people = names
    .slice(0, 2)
    .map((name) => (isDesktop ? name.split(' ')[0] : initialsOf(name)));
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, { backgroundColor }]}
    >
      <Text variant="caption" tone="body" maxFontSizeMultiplier={1.2}>
        {formatAs(startsAt, 'd')}
      </Text>
      <Text
        variant={headcount > 9 ? 'caption' : 'label'}
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={1.2}
      >
        {cancelled ? 'Off' : headcount === 0 ? 'Hub' : `${filled}/${headcount}`}
      </Text>
      <Text
        variant="caption"
        tone="body"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.people}
      >
        {filled > 2 ? `${people[0]} +${filled - 1}` : people.join(' ')}
      </Text>
    </Touchable>
  );
}

/** A row for each week and a cell for each day: filled over needed, and who is on. */
export function CoverGrid({ shifts, onPress }: CoverGridProps): ReactNode {
  const styles = useStyles();
  const thisWeek = weekStartOf(ukDateOf(useNow()));
  const weeks = [...groupBy(shifts, ({ startsAt }) => weekStartOf(ukDateOf(startsAt)))];
  const past = weeks.filter(([week]) => week < thisWeek).length;
  const [{ before, after }, setShown] = useState({
    before: past === weeks.length ? WEEKS_AT_A_TIME : 0,
    after: WEEKS_AT_A_TIME,
  });
  return (
    <View style={styles.card}>
      {before < past && (
        <Button
          label="Earlier weeks"
          variant="link"
          small
          onPress={() => setShown({ before: before + WEEKS_AT_A_TIME, after })}
        />
      )}
      <Row gap="none" aria-hidden>
        {weekdayOptions.map(({ label }) => (
          <Text
            key={label}
            grow
            variant="caption"
            weight="medium"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        ))}
      </Row>
      {weeks.slice(Math.max(0, past - before), past + after).map(([week, ofWeek]) => {
        const live = ofWeek.filter((shift) => !shift.cancelled);
        const [filled, needed] = [
          sumOf(live, (shift) => shift.filled),
          sumOf(live, (shift) => shift.headcount),
        ];
        return (
          <Stack key={week} gap="xs">
            <Row spread style={styles.weekHeading}>
              <Text variant="label">{`Week of ${formatAs(week, 'd LLL')}`}</Text>
              <Text variant="caption">
                {needed > 0 ? `${filled} of ${needed} filled` : 'Nobody needed'}
              </Text>
            </Row>
            <Row gap="none" align="stretch">
              {datesThrough(week, addDays(week, 6)).map((date) => {
                const onDate = (shift: CoverShift): boolean => ukDateOf(shift.startsAt) === date;
                const shift = live.find(onDate) ?? ofWeek.find(onDate);
                return shift ? (
                  <Cell key={date} shift={shift} onPress={() => onPress(shift)} />
                ) : (
                  <View key={date} aria-hidden style={styles.cell}>
                    <Text variant="caption" maxFontSizeMultiplier={1.2}>
                      {formatAs(date, 'd')}
                    </Text>
                  </View>
                );
              })}
            </Row>
          </Stack>
        );
      })}
      {past + after < weeks.length && (
        <Button
          label="Later weeks"
          variant="link"
          small
          onPress={() => setShown({ before, after: after + 3 * WEEKS_AT_A_TIME })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, shadow }) => ({
  card: {
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  weekHeading: { paddingHorizontal: space.xs },
  // The border is the gap, so that seven cells stay 44 points wide on the smallest phone.
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colours.card,
  },
  people: { fontSize: 10, lineHeight: 14, minHeight: 14 },
}));
