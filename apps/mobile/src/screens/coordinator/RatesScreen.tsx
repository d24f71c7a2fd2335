import type { InputOf } from '@flexshift/contract/core/route';
import { rateRoutes, type Rate } from '@flexshift/contract/rates';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { ageBandNames, minimumWageOn } from '@flexshift/rules/pay-rate';
import { useState, type ReactNode } from 'react';
import { ChoiceField, DateField, FormSheet, MoneyField, SearchBox } from '@/components/form';
import { RateWarnings } from '@/components/rates/RateWarnings';
import { RolePicker } from '@/components/roles/RolePicker';
import {
  ActionButton,
  Badge,
  Button,
  Callout,
  EmptyState,
  Menu,
  MenuRow,
  optionsOf,
  QueryView,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';

type Draft = Partial<InputOf<typeof rateRoutes.set>>;

export default function RatesScreen(): ReactNode {
  const today = useToday();
  const query = useApiQuery(rateRoutes.list);
  const [search, setSearch] = useState('');
  const [draft, setDraft] = useState<Draft | null>(null);

  function edit({ roleId: role, band, basePayPence, effectiveFrom, warning }: Rate): void {
    const from = effectiveFrom > today ? effectiveFrom : (warning?.overtakenOn ?? today);
    setDraft({ role, band, basePayPence, effectiveFrom: from });
  }

  return (
    <Screen
      title="Pay rates"
      action={
        <Button
          label="Set a rate"
          icon="plus"
          small
          onPress={() => setDraft({ band: 'all', effectiveFrom: today })}
        />
      }
      toolbar={<SearchBox label="Search roles" value={search} onChange={setSearch} />}
    >
      <RateWarnings linked={false} />
      <QueryView query={query} loading="Loading rates…">
        {({ items }) => {
          const rates = items.filter(({ roleName }) =>
            roleName.toLowerCase().includes(search.trim().toLowerCase()),
          );
          if (rates.length === 0) {
            return (
              <EmptyState
                icon="tag"
                title="No rates found"
                hint="A role with no rate pays the minimum wage plus 1p."
              />
            );
          }
          return (
            <Menu>
              {rates.map((rate) => (
                <MenuRow
                  key={rate.roleId + rate.band + rate.effectiveFrom}
                  title={rate.roleName}
                  description={`${ageBandNames[rate.band]} · ${rate.effectiveFrom > today ? 'starts' : 'since'} ${formatDate(rate.effectiveFrom)}`}
                  end={
                    <Stack gap="xs" align="flex-end">
                      <Text variant="title">{formatPence(rate.basePayPence)}</Text>
                      {rate.warning && <Badge label="Too low" tone="warning" />}
                    </Stack>
                  }
                  onPress={() => edit(rate)}
                />
              ))}
            </Menu>
          );
        }}
      </QueryView>
      {draft && (
        <RateSheet draft={draft} rates={query.data?.items ?? []} onClose={() => setDraft(null)} />
      )}
    </Screen>
  );
}

function RateSheet({
  draft,
  rates,
  onClose,
}: {
  draft: Draft;
  rates: Rate[];
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const wages = useApiQuery(rateRoutes.minimumWages).data?.items;
  const future = rates.find(
    ({ roleId, band, effectiveFrom }) =>
      effectiveFrom > today &&
      roleId === draft.role &&
      band === draft.band &&
      effectiveFrom === draft.effectiveFrom,
  );
  return (
    <FormSheet
      route={rateRoutes.set}
      defaults={draft}
      title="Set a rate"
      submitLabel="Save rate"
      success="Rate saved"
      onClose={onClose}
    >
      {(form) => {
        const { band = 'all', effectiveFrom } = form.watch();
        const minimum = wages && minimumWageOn(wages, band, effectiveFrom || today);
        return (
          <>
            <RolePicker form={form} name="role" label="Role" />
            <ChoiceField form={form} name="band" label="Ages" options={optionsOf(ageBandNames)} />
            <DateField form={form} name="effectiveFrom" label="Start date" />
            <MoneyField
              form={form}
              name="basePayPence"
              label="Hourly pay"
              hint={minimum ? `The minimum wage then is ${formatPence(minimum)}.` : undefined}
            />
            {!!effectiveFrom && effectiveFrom < today && (
              <Callout tone="warning">
                A rise is back-paid on every shift worked since that date, and cannot be taken back.
              </Callout>
            )}
            {future && (
              <ActionButton
                route={rateRoutes.remove}
                input={{
                  role: future.roleId,
                  band: future.band,
                  effectiveFrom: future.effectiveFrom,
                }}
                label="Remove this rate"
                variant="dangerTinted"
                small
                success="Rate removed"
                onSuccess={onClose}
              />
            )}
          </>
        );
      }}
    </FormSheet>
  );
}
