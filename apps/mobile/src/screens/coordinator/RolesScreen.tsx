import { roleRoutes, type Role } from '@flexshift/contract/roles';
import { qualificationNames } from '@flexshift/rules/vocabulary';
import { useState, type ReactNode } from 'react';
import {
  ChoiceField,
  Field,
  FormSheet,
  Input,
  SearchBox,
  SwitchField,
  TextField,
} from '@/components/form';
import { Badge, Card, IconButton, ListScreen, optionsOf, Row, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

type Draft = Omit<Role, 'id'> & { id?: string };

const newRole: Draft = {
  name: '',
  sector: '',
  socCode: '',
  qualifications: [],
  everydayNames: [],
  compensatoryRest: false,
};

function RoleSheet({ role, onClose }: { role: Draft; onClose: () => void }): ReactNode {
  const [names, setNames] = useState(role.everydayNames.join(', '));
  return (
    <FormSheet<typeof roleRoutes.create>
      // A change takes the same fields, and the id that comes with the defaults.
      route={(role.id ? roleRoutes.update : roleRoutes.create) as typeof roleRoutes.create}
      defaults={role}
      title={role.id ? 'Change role' : 'Add a role'}
      submitLabel="Save"
      success="Role saved"
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label="Name" />
          <TextField form={form} name="sector" label="Sector" />
          <TextField
            form={form}
            name="socCode"
            kind="digits"
            label="Occupation code"
            hint="Its four digits in the Standard Occupational Classification 2020"
          />
          <Field
            form={form}
            name="everydayNames"
            label="Everyday names"
            hint="What people type when they look for it, with commas between"
          >
            {({ onChange }, invalid) => (
              <Input
                multiline
                label="Everyday names"
                invalid={invalid}
                value={names}
                onChangeText={(text) => {
                  setNames(text);
                  onChange(
                    text
                      .split(/[,;\n]/)
                      .map((name) => name.trim())
                      .filter(Boolean),
                  );
                }}
              />
            )}
          </Field>
          <ChoiceField
            form={form}
            name="qualifications"
            label="Required qualifications"
            hint="Checked on new bookings. Those already made stand."
            multiple
            options={optionsOf(qualificationNames)}
          />
          <SwitchField
            form={form}
            name="compensatoryRest"
            label="Gives compensatory rest"
            hint="Allows 8 hours between working days, in place of 11"
          />
        </>
      )}
    </FormSheet>
  );
}

export default function RolesScreen(): ReactNode {
  const [text, setText] = useState('');
  const [editing, setEditing] = useState<Draft | null>(null);
  const q = useDebounced(text.trim());
  return (
    <ListScreen
      title="Roles"
      action={<IconButton icon="plus" label="Add a role" onPress={() => setEditing(newRole)} />}
      toolbar={
        <SearchBox
          label="Search roles by any name"
          maxLength={100}
          value={text}
          onChange={setText}
        />
      }
      list={useApiList(roleRoutes.list, { q }, { keepPrevious: true })}
      empty={{
        icon: 'tag',
        title: 'No role matches',
        hint: 'Add it as a role, or as an everyday name of one.',
      }}
      renderItem={(role) => (
        <Card gap="sm" onPress={() => setEditing(role)}>
          <Row folds spread>
            <Text variant="title">{role.name}</Text>
            <Text variant="caption">
              {role.sector} · SOC {role.socCode}
            </Text>
          </Row>
          <Text tone="secondary" numberOfLines={2}>
            {role.everydayNames.join(', ') || 'No everyday names'}
          </Text>
          {role.qualifications.length > 0 && (
            <Row wrap>
              {role.qualifications.map((code) => (
                <Badge key={code} label={qualificationNames[code]} tone="primary" />
              ))}
            </Row>
          )}
        </Card>
      )}
    >
      {editing && <RoleSheet role={editing} onClose={() => setEditing(null)} />}
    </ListScreen>
  );
}
