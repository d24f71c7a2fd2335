import { equalTreatmentRoutes, type EqualClock } from '@flexshift/contract/equal-treatment';
import {
  comparableExtraCharge,
  QUALIFYING_WEEKS,
  recordedBreakNames,
  WARNING_WEEK,
} from '@flexshift/rules/equal-treatment';
import { formatDate, formatPence } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { DateField, FormButton, MoneyField, SelectField } from '@/components/form';
import {
  ActionButton,
  Badge,
  Card,
  KeyValue,
  optionsOf,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';

function RateButton({ clock }: { clock: EqualClock }): ReactNode {
  const { providerId, roleId, roleName, comparablePayPence, basePayPence, chargePence } = clock;
  const isProvider = useMe().role === 'provider';
  return (
    <FormButton
      button={{
        label: comparablePayPence ? 'Change rate' : 'Enter rate',
        variant: 'tinted',
        small: true,
      }}
      route={equalTreatmentRoutes.setRate}
      defaults={{ providerId, role: roleId, payPence: comparablePayPence ?? undefined }}
      title={`${roleName}: comparable pay`}
      submitLabel={isProvider ? 'Agree and save' : 'Save as agreed'}
      success="Comparable rate saved"
    >
      {(form) => (
        <>
          <MoneyField
            form={form}
            name="payPence"
            label="Hourly pay of directly employed staff"
            hint={`Seekers in this role now get ${formatPence(basePayPence)}.`}
          />
          <Watch
            control={form.control}
            name="payPence"
            render={(payPence) => (
              <KeyValue
                label="All-inclusive rate from week 13"
                hint="The rise, with its holiday pay and National Insurance"
                value={formatPence(
                  (chargePence ?? 0) + comparableExtraCharge(payPence || 0, basePayPence),
                )}
              />
            )}
          />
          <Text variant="caption">
            It applies to everyone in this role from their week 13. Shifts already worked past that
            point without a rate are paid and billed the difference.
          </Text>
        </>
      )}
    </FormButton>
  );
}

function BreakButton({
  clock: { workerId, providerId, roleId },
}: {
  clock: EqualClock;
}): ReactNode {
  return (
    <FormButton
      button={{ label: 'Record a break', variant: 'secondary', small: true }}
      route={equalTreatmentRoutes.addBreak}
      defaults={{ workerId, providerId, role: roleId }}
      title="Record a break"
      submitLabel="Save"
      success="Break recorded"
    >
      {(form) => (
        <>
          <SelectField
            form={form}
            name="reason"
            label="Reason"
            options={optionsOf(recordedBreakNames)}
            hint="Holiday, sickness and family leave are counted already."
          />
          <DateField form={form} name="firstDate" label="First day" />
          <DateField form={form} name="lastDate" label="Last day" />
        </>
      )}
    </FormButton>
  );
}

export function ClockCard({ clock }: { clock: EqualClock }): ReactNode {
  const { role } = useMe();
  const { weeks, comparablePayPence, comparableChargePence } = clock;
  const isQualified = weeks > QUALIFYING_WEEKS;
  const waiting = weeks < WARNING_WEEK ? 'primary' : 'warning';
  const tone = isQualified ? (comparablePayPence ? 'success' : 'danger') : waiting;
  return (
    <Card stripe={tone}>
      <Row folds align="flex-start">
        <Stack grow gap="none">
          <Text variant="title">{role === 'seeker' ? clock.companyName : clock.name}</Text>
          <Text>{clock.roleName + (role === 'coordinator' ? ` at ${clock.companyName}` : '')}</Text>
          <Text variant="caption">{`Last worked on ${formatDate(clock.lastWorkedOn)}`}</Text>
        </Stack>
        <Badge
          tone={tone}
          label={isQualified ? `Qualified, week ${weeks}` : `Week ${weeks} of ${QUALIFYING_WEEKS}`}
        />
      </Row>
      <ProgressBar label="Weeks counted" value={weeks} max={QUALIFYING_WEEKS} tone={tone} />
      <KeyValue
        label="Comparable pay"
        hint={
          comparableChargePence ? `${formatPence(comparableChargePence)} all inclusive` : undefined
        }
        value={
          comparablePayPence ? `${formatPence(comparablePayPence)} an hour` : 'Not entered yet'
        }
      />
      {clock.breaks.map(({ id, reason, firstDate, lastDate }) => (
        <Row key={id}>
          <Text
            grow
            variant="caption"
          >{`${recordedBreakNames[reason]}, ${formatDate(firstDate)} to ${formatDate(lastDate)}`}</Text>
          {role === 'coordinator' && (
            <ActionButton
              route={equalTreatmentRoutes.removeBreak}
              input={{ id }}
              label="Remove"
              variant="link"
              small
              confirm={{ title: 'Remove this break?' }}
            />
          )}
        </Row>
      ))}
      {role !== 'seeker' && (
        <Row equal gap="md">
          {role === 'coordinator' && <BreakButton clock={clock} />}
          <RateButton clock={clock} />
        </Row>
      )}
    </Card>
  );
}
