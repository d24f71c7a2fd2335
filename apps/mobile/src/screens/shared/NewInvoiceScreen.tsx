import { invoiceRoutes } from '@flexshift/contract/invoices';
import { formatPence } from '@flexshift/rules/format';
import { amountFor } from '@flexshift/rules/invoice';
import { sumOf } from '@flexshift/rules/money';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormScreen, MoneyField, NumberField, SelectField, TextField } from '@/components/form';
import { Button, Card, KeyValue, Row } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNav } from '@/navigation/useNav';

// The price starts empty, which the form's own type has no word for.
const blankLine = { description: '', quantity: 1, ratePence: null as unknown as number };

export default function NewInvoiceScreen({ providerId }: { providerId?: string }): ReactNode {
  const nav = useNav();
  const [search, setSearch] = useState('');
  const customers = useApiQuery(
    invoiceRoutes.customers,
    { q: useDebounced(search) },
    { keepPrevious: true },
  );
  const form = useApiForm(invoiceRoutes.create, {
    defaults: { providerId, lines: [blankLine] },
    onSuccess: ({ id }) => nav.replace('Invoice', { id }),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const totalPence = sumOf(lines, (line) => amountFor(line.quantity, line.ratePence) || 0);
  return (
    <FormScreen
      title="New invoice"
      form={form}
      submitLabel="Save draft"
      busyLabel="Saving…"
      footer={<KeyValue label="Total before VAT" value={formatPence(totalPence)} />}
    >
      <SelectField
        form={form}
        name="providerId"
        label="Customer"
        options={(customers.data?.items ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        onSearch={setSearch}
      />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <TextField form={form} name={`lines.${index}.description`} label="Description" />
          <Row equal gap="md">
            <NumberField form={form} name={`lines.${index}.quantity`} label="Quantity" />
            <MoneyField form={form} name={`lines.${index}.ratePence`} label="Price" />
          </Row>
          {fields.length > 1 && (
            <Button
              label="Remove"
              accessibilityLabel={`Remove line ${index + 1}`}
              variant="link"
              small
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      <Button label="Add a line" icon="plus" variant="tinted" onPress={() => append(blankLine)} />
    </FormScreen>
  );
}
