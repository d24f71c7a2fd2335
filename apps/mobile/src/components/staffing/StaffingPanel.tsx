import { staffingRoutes, type Staffing } from '@flexshift/contract/staffing';
import { countOf, formatPence } from '@flexshift/rules/format';
import { ladderStepNames } from '@flexshift/rules/ladder';
import type { ReactNode } from 'react';
import { FormButton } from '@/components/form';
import {
  ActionButton,
  Callout,
  Card,
  KeyValue,
  Menu,
  MenuRow,
  QueryView,
  Section,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';
import { Timeline } from './Timeline';
import { UpliftCapField } from './UpliftCapField';

interface PartProps {
  id: string;
  staffing: Staffing;
}

function CoordinatorTools({ id, staffing: { firstGapId, canMakeTrips } }: PartProps): ReactNode {
  const nav = useNav();
  if (!firstGapId) return null;
  return (
    <Menu>
      <MenuRow
        icon="user-plus"
        title="Fill the next gap"
        description="See who is eligible, and invite or assign"
        onPress={() => nav.go('FillShift', { id: firstGapId })}
      />
      <MenuRow
        icon="users"
        title="Propose a team"
        description="The most cover from the fewest people"
        onPress={() => nav.go('ProposeTeam', { id })}
      />
      {canMakeTrips && (
        <MenuRow
          icon="map"
          title="Turn gaps into Hub trips"
          description="Open them to seekers across the UK"
          onPress={() => nav.go('ConvertGaps', { id })}
        />
      )}
    </Menu>
  );
}

function ExtraPay({ id, staffing, isProvider }: PartProps & { isProvider: boolean }): ReactNode {
  const { upliftCapPence, upliftCostPence, ratePence, gapMinutes } = staffing;
  return (
    <Card>
      <KeyValue
        label="Extra pay agreed"
        value={upliftCapPence ? `up to ${formatPence(upliftCapPence)} an hour` : 'None'}
      />
      {upliftCostPence > 0 && (
        <KeyValue
          label="Cost of extra pay offered"
          hint="Before VAT, if every place is filled"
          value={formatPence(upliftCostPence)}
        />
      )}
      {isProvider && gapMinutes > 0 && (
        <FormButton
          button={{
            label: upliftCapPence ? 'Change the cap' : 'Offer extra pay',
            variant: 'tinted',
            small: true,
          }}
          route={staffingRoutes.setTerms}
          defaults={{ id, upliftCapPence }}
          title="Extra pay"
          submitLabel="Agree"
          success="Saved"
        >
          {(form) => <UpliftCapField form={form} ratePence={ratePence} minutes={gapMinutes} />}
        </FormButton>
      )}
    </Card>
  );
}

function Progress({ id, staffing }: PartProps): ReactNode {
  const [step] = staffing.stepsLeft;
  if (staffing.timeline.length === 0 && !step) return null;
  return (
    <Card>
      <Timeline staffing={staffing} />
      {step && (
        <ActionButton
          route={staffingRoutes.climb}
          input={{ id, step }}
          label="Take the next step now"
          variant="tinted"
          small
          confirm={{ title: `${ladderStepNames[step]} now?`, label: 'Go ahead' }}
        />
      )}
    </Card>
  );
}

function Panel({ id, staffing }: PartProps): ReactNode {
  const isProvider = useMe().role === 'provider';
  const { urgent, escalated, hardReason, openPlaces, upliftCostPence, timeline } = staffing;
  if (!staffing.applies || (openPlaces === 0 && timeline.length === 0)) return null;
  return (
    <Section
      title="Filling the gaps"
      hint={openPlaces ? `${countOf(openPlaces, 'place')} unfilled` : 'No gaps are left'}
    >
      {urgent && (
        <Callout tone="danger" icon="zap" title={escalated ? 'Escalated' : 'Urgent'}>
          {escalated
            ? 'Still unfilled after 2 hours, so coordinators have been alerted again.'
            : "It is at the top of the coordinators' queue."}
        </Callout>
      )}
      {!!hardReason && openPlaces > 0 && (
        <Callout tone="warning" title="Hard to staff">
          {hardReason}
        </Callout>
      )}
      {!isProvider && <CoordinatorTools id={id} staffing={staffing} />}
      <Progress id={id} staffing={staffing} />
      {(!!hardReason || upliftCostPence > 0) && (
        <ExtraPay id={id} staffing={staffing} isProvider={isProvider} />
      )}
      {openPlaces > 0 && (
        <ActionButton
          route={staffingRoutes.setTerms}
          input={{ id, hardToStaff: !hardReason }}
          label={hardReason ? 'Stop treating as hard to staff' : 'Flag as hard to staff'}
          variant={hardReason ? 'link' : 'tinted'}
          small
          confirm={
            hardReason
              ? {
                  title: 'Stop the search?',
                  message: 'The shifts stay on the board, with any extra pay already offered.',
                  label: 'Stop',
                }
              : undefined
          }
        />
      )}
    </Section>
  );
}

/** A request's part about filling its gaps, for its provider and for coordinators. */
export function StaffingPanel({ requestId: id }: { requestId: string }): ReactNode {
  const query = useApiQuery(staffingRoutes.get, { id });
  // The first look at a new request follows its posting by a moment.
  useApiQuery(
    staffingRoutes.get,
    { id },
    { enabled: !!query.data?.checking, refetchInterval: 1000 },
  );
  return <QueryView query={query}>{(staffing) => <Panel id={id} staffing={staffing} />}</QueryView>;
}
