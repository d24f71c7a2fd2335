import type { Staffing } from '@flexshift/contract/staffing';
import { countOf, formatDayTime } from '@flexshift/rules/format';
import { ladderStepNames } from '@flexshift/rules/ladder';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconTile, Row, Stack, Text, type IconName } from '@/components/ui';
import { makeStyles, space, type Tone } from '@/theme';

type Kind = Staffing['timeline'][number]['kind'];

const SHOWN_AT_FIRST = 6;

const marks: Record<Kind, [IconName, Tone]> = {
  flagged: ['flag', 'warning'],
  urgent: ['zap', 'danger'],
  escalated: ['alert-triangle', 'danger'],
  favourites: ['star', 'primary'],
  nearby: ['map-pin', 'primary'],
  wider: ['radio', 'primary'],
  halfUplift: ['trending-up', 'open'],
  fullUplift: ['trending-up', 'open'],
  uplift: ['trending-up', 'open'],
  cap: ['edit-3', 'open'],
  coordinator: ['user-check', 'warning'],
  team: ['users', 'primary'],
  trips: ['map', 'primary'],
  covered: ['check', 'success'],
};

interface Entry {
  kind: Kind;
  text: string;
  when?: string;
  filled?: number;
  isToCome?: boolean;
}

function Step({
  kind,
  text,
  when,
  filled,
  isToCome,
  isLast,
}: Entry & { isLast: boolean }): ReactNode {
  const styles = useStyles();
  const [icon, tone] = marks[kind];
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Stack gap="none" align="center">
        <IconTile name={icon} size={32} tone={isToCome ? 'neutral' : tone} />
        {!isLast && <View style={styles.rail} />}
      </Stack>
      <Stack grow gap="none" style={!isLast && styles.spaced}>
        <Text variant={isToCome ? 'body' : 'label'}>{text}</Text>
        <Text variant="caption">{when}</Text>
        {!!filled && (
          <Text variant="caption" weight="medium" tone="success">
            Then {countOf(filled, 'place')} filled
          </Text>
        )}
      </Stack>
    </Row>
  );
}

/** What has been tried and what it brought, then the steps to come. */
export function Timeline({
  staffing: { timeline, stepsLeft, nextStepAt },
}: {
  staffing: Staffing;
}): ReactNode {
  const [isWhole, setWhole] = useState(false);
  const past = isWhole ? timeline : timeline.slice(-SHOWN_AT_FIRST);
  const entries: Entry[] = [
    ...past.map(({ kind, summary, at, filledSince }) => ({
      kind,
      text: summary,
      when: formatDayTime(at),
      filled: filledSince,
    })),
    ...stepsLeft.map((kind, index) => ({
      kind,
      text: ladderStepNames[kind],
      when: index === 0 && nextStepAt ? `Next, on ${formatDayTime(nextStepAt)}` : 'If gaps remain',
      isToCome: true,
    })),
  ];
  return (
    <>
      {past.length < timeline.length && (
        <Button label="Show earlier steps" variant="link" small onPress={() => setWhole(true)} />
      )}
      <Stack role="list" aria-label="Timeline" gap="none">
        {entries.map((entry, index) => (
          <Step key={index} {...entry} isLast={index === entries.length - 1} />
        ))}
      </Stack>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  rail: { flex: 1, width: 2, backgroundColor: colours.border },
  spaced: { paddingBottom: space.lg },
}));
