import { taxRoutes } from '@flexshift/contract/tax';
import {
  formatTaxYear,
  studentLoanNames,
  studentLoanPlans,
  tableFor,
  taxRegimes,
  type TaxRegime,
  type TaxTable,
} from '@flexshift/rules/payroll/tax-year';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormScreen, MoneyField, NumberField } from '@/components/form';
import { Button, Callout, Card, QueryView, Row, Screen, Section } from '@/components/ui';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const regimeNames: Record<TaxRegime, string> = {
  uk: 'England and Northern Ireland',
  scotland: 'Scotland',
  wales: 'Wales',
};

export default function TaxYearScreen(params: { year: string }): ReactNode {
  const query = useApiQuery(taxRoutes.listYears);
  const year = Number(params.year);
  if (query.data)
    return <TableForm key={year} year={year} table={tableFor(query.data.items, year)} />;
  return (
    <Screen title="Tax year">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function TableForm({ year, table }: { year: number; table: TaxTable }): ReactNode {
  const nav = useNav();
  const form = useApiForm(taxRoutes.confirmYear, {
    defaults: { ...table, year },
    success: `Figures for ${formatTaxYear(year)} confirmed`,
    onSuccess: nav.back,
  });
  return (
    <FormScreen
      form={form}
      title={`Tax year ${formatTaxYear(year)}`}
      submitLabel="Confirm these figures"
    >
      {table.year === year ? (
        <Callout>
          A change applies to runs that are not yet approved, in every workspace too.
        </Callout>
      ) : (
        <Callout tone="warning" title={`These are the figures for ${formatTaxYear(table.year)}`}>
          Check each one against HMRC's rates and thresholds for employers before you confirm.
        </Callout>
      )}
      <NumberField
        form={form}
        name="standardCode"
        label="Standard tax code"
        end="L"
        hint="For starter statements A and B. Codes from a P45 or HMRC stay as they are."
      />
      {taxRegimes.map((regime) => (
        <Bands key={regime} form={form} regime={regime} />
      ))}
      <Section title="National Insurance" hint="Weekly figures.">
        <Card>
          <MoneyField
            form={form}
            name="nationalInsurance.lowerLimitPence"
            label="Lower earnings limit"
          />
          <MoneyField
            form={form}
            name="nationalInsurance.primaryThresholdPence"
            label="Primary threshold"
          />
          <MoneyField
            form={form}
            name="nationalInsurance.secondaryThresholdPence"
            label="Secondary threshold"
          />
          <MoneyField
            form={form}
            name="nationalInsurance.upperLimitPence"
            label="Upper earnings limit"
          />
          <NumberField
            form={form}
            name="nationalInsurance.mainPercent"
            label="Worker's main rate"
            end="%"
          />
          <NumberField
            form={form}
            name="nationalInsurance.upperPercent"
            label="Worker's rate above the upper limit"
            end="%"
          />
          <NumberField
            form={form}
            name="nationalInsurance.employerPercent"
            label="Employer's rate"
            end="%"
          />
        </Card>
      </Section>
      <Section
        title="Student loans"
        hint="Yearly thresholds. Leave one empty if it is not collected."
      >
        <Card>
          {studentLoanPlans.map((plan) => (
            <MoneyField
              key={plan}
              form={form}
              name={`loans.${plan}`}
              label={studentLoanNames[plan]}
            />
          ))}
          <MoneyField form={form} name="loans.postgraduate" label="Postgraduate" />
        </Card>
      </Section>
      <Section title="Pension" hint="Weekly figures.">
        <Card>
          <MoneyField form={form} name="pension.triggerPence" label="Enrolment trigger" />
          <MoneyField form={form} name="pension.lowerPence" label="Qualifying earnings from" />
          <MoneyField form={form} name="pension.upperPence" label="Qualifying earnings to" />
        </Card>
      </Section>
    </FormScreen>
  );
}

function Bands({ form, regime }: { form: ApiForm<TaxTable>; regime: TaxRegime }): ReactNode {
  const { fields, insert, remove } = useFieldArray({
    control: form.control,
    name: `bands.${regime}`,
  });
  const top = fields.length - 1;
  return (
    <Section title={regimeNames[regime]} hint="Income tax on a year's pay above the allowance.">
      <Card>
        {fields.map(({ id }, band) => (
          <Row key={id} equal gap="md">
            <NumberField
              form={form}
              name={`bands.${regime}.${band}.percent`}
              label={band === top ? 'Top rate' : `Rate ${band + 1}`}
              end="%"
            />
            {band < top && (
              <MoneyField
                form={form}
                name={`bands.${regime}.${band}.upToPence`}
                label={`Band ${band + 1} up to`}
              />
            )}
          </Row>
        ))}
        <Row wrap>
          <Button
            small
            variant="link"
            label="Add a band"
            onPress={() => insert(top, { upToPence: null, percent: 0 })}
          />
          {top > 1 && (
            <Button
              small
              variant="link"
              label={`Remove band ${top}`}
              onPress={() => remove(top - 1)}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
