import { roleRoutes } from '@flexshift/contract/roles';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, Select, type FieldProps } from '@/components/form';
import { Chip, Row, toggled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

/** Gives the name of any role in the catalogue from its id. */
export function useRoleName(): (id: string) => string {
  const roles = useApiQuery(roleRoutes.list).data?.items;
  return (id) => roles?.find((role) => role.id === id)?.name ?? 'Role';
}

interface RoleSelectProps {
  label: string;
  value: string | null | undefined;
  onChange: (id: string) => void;
  placeholder?: string;
  invalid?: boolean;
}

/** One role from the catalogue, searched as people type it. */
function RoleSelect({ placeholder = 'Choose a role', ...select }: RoleSelectProps): ReactNode {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 120);
  const { data } = useApiQuery(roleRoutes.list, q ? { q } : {}, { keepPrevious: true });
  const options = (data?.items ?? []).map(({ id, name, sector }) => ({
    value: id,
    label: name,
    description: sector,
  }));
  return (
    <Select<string> {...select} placeholder={placeholder} options={options} onSearch={setText} />
  );
}

/** A form field that holds a role's id or, with `multiple`, a list of them. */
export function RolePicker<Values extends FieldValues>({
  multiple,
  ...field
}: FieldProps<Values> & { multiple?: boolean }): ReactNode {
  const nameOf = useRoleName();
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => {
        if (!multiple) return <RoleSelect label={field.label} {...{ value, onChange, invalid }} />;
        const ids: string[] = value ?? [];
        return (
          <>
            <RoleSelect
              label={field.label}
              placeholder="Add a role"
              value={null}
              invalid={invalid}
              onChange={(id) => onChange([...new Set([...ids, id])])}
            />
            <Row wrap style={{ rowGap: 0 }}>
              {ids.map((id) => (
                <Chip
                  key={id}
                  selected
                  icon="x"
                  label={nameOf(id)}
                  accessibilityLabel={`Remove ${nameOf(id)}`}
                  onPress={() => onChange(toggled(ids, id))}
                />
              ))}
            </Row>
          </>
        );
      }}
    </Field>
  );
}
