import { bookingRoutes } from '@flexshift/contract/bookings';
import { placementRoutes, type LongTermRole } from '@flexshift/contract/placements';
import { cancelDeadline } from '@flexshift/rules/attendance';
import { countOf, formatDate, formatDay, formatTimes } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { DateField, FormButton } from '@/components/form';
import { ActionButton, Button, Callout, Menu, MenuRow, Section, Text } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useNow';

const SHOWN_AT_FIRST = 4;

/** The seeker's application or shifts in a role, and the ways out of them. */
export function OwnPlacement({
  placement,
  booked,
}: Pick<LongTermRole, 'placement' | 'booked'>): ReactNode {
  const [now, today] = [useNow(), useToday()];
  const [isWhole, setWhole] = useState(false);
  if (placement?.state === 'applied') {
    const withdraw = (
      <ActionButton
        route={placementRoutes.giveNotice}
        input={{ id: placement.id }}
        label="Withdraw application"
        variant="secondary"
        small
        confirm={{ title: 'Withdraw your application?', label: 'Withdraw', cancelLabel: 'Keep it' }}
      />
    );
    return (
      <Callout tone="warning" icon="clock" title="You have applied" action={withdraw}>
        Nothing is booked until the provider picks you.
      </Callout>
    );
  }
  const rollsOn = !!placement?.rollsOn && !placement.lastDate;
  if (booked.length === 0 && !rollsOn) return null;

  const ending = placement?.lastDate ? ` Your last day is ${formatDate(placement.lastDate)}.` : '';
  return (
    <Section
      title="Your shifts"
      hint={`${countOf(booked.length, 'shift')} to come.${rollsOn ? ' More are booked for you as they are posted.' : ending}`}
    >
      <Menu>
        {booked
          .slice(0, isWhole ? undefined : SHOWN_AT_FIRST)
          .map(({ id, startsAt, endsAt, mayLeaveFreely }) => (
            <MenuRow
              key={id}
              title={formatDay(startsAt)}
              description={formatTimes(startsAt, endsAt)}
              end={
                (mayLeaveFreely || now <= cancelDeadline(startsAt)) && (
                  <ActionButton
                    route={bookingRoutes.cancel}
                    input={{ id }}
                    label="Release"
                    accessibilityLabel={`Release ${formatDay(startsAt)}`}
                    variant="secondary"
                    small
                    confirm={{
                      title: `Release ${formatDay(startsAt)}?`,
                      message: 'The shift reopens for others. You keep the rest.',
                      cancelLabel: 'Keep it',
                    }}
                    success="Shift released"
                  />
                )
              }
            />
          ))}
      </Menu>
      {!isWhole && booked.length > SHOWN_AT_FIRST && (
        <Button
          label={`Show all ${booked.length}`}
          variant="link"
          small
          onPress={() => setWhole(true)}
        />
      )}
      {placement && (
        <FormButton
          button={{ label: 'Give notice', variant: 'dangerTinted' }}
          route={placementRoutes.giveNotice}
          defaults={{ id: placement.id, lastDate: today }}
          title="Give notice"
          submitLabel="Give notice"
          destructive
          success={({ releasedCount }) =>
            `Notice given, and ${countOf(releasedCount, 'shift')} released`
          }
        >
          {(form) => (
            <>
              <Text>
                Your shifts after this date reopen for others, and the provider is told. There is no
                penalty.
              </Text>
              <DateField form={form} name="lastDate" label="Last day" min={today} />
            </>
          )}
        </FormButton>
      )}
    </Section>
  );
}
