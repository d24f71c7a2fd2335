import { candidateRoutes, type Note } from '@flexshift/contract/staff';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '@/components/form';
import { Card, Section, Text } from '@/components/ui';

export function Notes({ personId, notes }: { personId: string; notes: Note[] }): ReactNode {
  const add = (
    <FormButton
      button={{ label: 'Add note', icon: 'plus', variant: 'tinted', small: true }}
      route={candidateRoutes.addNote}
      defaults={{ id: personId }}
      title="Add a note"
      submitLabel="Save note"
    >
      {(form) => <TextField form={form} name="body" label="Note" multiline />}
    </FormButton>
  );
  return (
    <Section title="Notes" hint="Only admins see these." action={add}>
      {notes.map(({ id, body, author, createdAt }) => (
        <Card key={id} gap="xs">
          <Text tone="heading">{body}</Text>
          <Text variant="caption">
            {author} · {formatDate(createdAt)}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
