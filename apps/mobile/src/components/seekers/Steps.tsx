import type { Seeker } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { makeStyles, space } from '@/theme';
import { statusBadges } from './wording';

const steps = ['submitted', 'interview', 'idVerified', 'trained', 'active'] as const;

const whatItTakes = {
  submitted: '',
  interview: 'Book a time to meet us',
  idVerified: 'Show your ID in person',
  trained: 'We arrange your training and vetting',
  active: 'Choose your shifts',
};

export function isApplicant({ status }: Seeker): boolean {
  return status !== 'active' && steps.some((step) => step === status);
}

/** The five steps from Applied to Active. */
export function Steps({ seeker }: { seeker: Seeker }): ReactNode {
  const styles = useStyles();
  const reached = steps.findIndex((step) => step === seeker.status);
  const dates = [seeker.createdAt, null, seeker.idVerifiedAt, seeker.trainedAt];
  return (
    <Stack gap="none" role="list">
      {steps.map((step, index) => {
        const { label } = statusBadges[step];
        const [isDone, isNext] = [index <= reached, index === reached + 1];
        const date = dates[index];
        const detail = isDone ? (date ? formatDate(date) : 'Done') : whatItTakes[step];
        const state = isDone ? 'done' : isNext ? 'next' : 'to do';
        return (
          <Row
            key={step}
            role="listitem"
            accessible
            aria-label={`${label}: ${state}. ${detail}`}
            gap="md"
            align="stretch"
          >
            <Stack gap="none" align="center">
              <View style={[styles.marker, isDone && styles.done, isNext && styles.next]}>
                {isDone ? (
                  <Icon name="check" size={16} tone="onFill" />
                ) : (
                  <Text
                    variant="label"
                    tone={isNext ? 'primary' : 'body'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              {step !== 'active' && <View style={[styles.line, index < reached && styles.done]} />}
            </Stack>
            <Stack grow gap="none" style={step !== 'active' && styles.words}>
              <Text variant="title" tone={isDone || isNext ? undefined : 'secondary'}>
                {label}
              </Text>
              <Text variant="caption">{detail}</Text>
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  marker: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.inset,
  },
  done: { backgroundColor: colours.successFill },
  next: { backgroundColor: tones.primary.tint, borderWidth: 2, borderColor: tones.primary.solid },
  line: { flex: 1, width: 2, backgroundColor: colours.border },
  words: { paddingBottom: space.md },
}));
