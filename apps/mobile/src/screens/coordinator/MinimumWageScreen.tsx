import type { InputOf } from '@flexshift/contract/core/route';
import { rateRoutes } from '@flexshift/contract/rates';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { ageBandNames } from '@flexshift/rules/pay-rate';
import { useState, type ReactNode } from 'react';
import { DateField, FormSheet, MoneyField, SwitchField } from '@/components/form';
import { RateWarnings } from '@/components/rates/RateWarnings';
import { Badge, Button, Card, KeyValue, QueryView, Row, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';

const figures = [
  ['adultPence', ageBandNames.from21],
  ['youngAdultPence', ageBandNames.from18],
  ['youthPence', ageBandNames.under18],
] as const;

export default function MinimumWageScreen(): ReactNode {
  const today = useToday();
  const query = useApiQuery(rateRoutes.minimumWages);
  const [draft, setDraft] = useState<Partial<InputOf<typeof rateRoutes.setMinimumWage>> | null>(
    null,
  );
  const inForce = query.data?.items.find((wage) => wage.effectiveFrom <= today);
  return (
    <Screen
      title="Minimum wage"
      action={<Button label="Add" icon="plus" small onPress={() => setDraft({})} />}
    >
      <Text tone="secondary">
        Everybody is paid above the figure for their age on the day of the shift.
      </Text>
      <RateWarnings />
      <QueryView query={query} loading="Loading the figures…">
        {({ items }) =>
          items.map((wage) => (
            <Card
              key={wage.effectiveFrom}
              stripe={wage.announced ? 'warning' : wage === inForce ? 'success' : 'neutral'}
            >
              <Row>
                <Text grow variant="title">
                  From {formatDate(wage.effectiveFrom)}
                </Text>
                {wage === inForce && <Badge label="In force" tone="success" />}
                {wage.announced && <Badge label="Announced" tone="warning" />}
              </Row>
              {figures.map(([name, label]) => (
                <KeyValue key={name} label={label} value={formatPence(wage[name])} />
              ))}
              {(wage.announced || wage.effectiveFrom >= today) && (
                <Button
                  label="Confirm or correct"
                  variant="tinted"
                  small
                  onPress={() => setDraft(wage)}
                />
              )}
            </Card>
          ))
        }
      </QueryView>
      {draft && (
        <FormSheet
          route={rateRoutes.setMinimumWage}
          defaults={draft}
          title={
            draft.effectiveFrom ? `From ${formatDate(draft.effectiveFrom)}` : 'A new minimum wage'
          }
          submitLabel="Save"
          success="Minimum wage saved"
          onClose={() => setDraft(null)}
        >
          {(form) => (
            <>
              {!draft.effectiveFrom && (
                <DateField form={form} name="effectiveFrom" label="Start date" min={today} />
              )}
              {figures.map(([name, label]) => (
                <MoneyField key={name} form={form} name={name} label={label} />
              ))}
              <SwitchField
                form={form}
                name="announced"
                label="Announced, but not yet law"
                hint="It applies from its date either way."
              />
            </>
          )}
        </FormSheet>
      )}
    </Screen>
  );
}
