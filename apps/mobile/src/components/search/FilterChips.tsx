import { searchRoutes, type SearchCriteria } from '@flexshift/contract/search';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '@/components/form';
import { Chip, Row, Text } from '@/components/ui';
import { filtersOf } from './criteria';
import { useRoleText } from './RoleSearch';
import type { ChangeCriteria } from './useCriteria';

interface FilterChipsProps {
  criteria: SearchCriteria;
  kinds?: SearchCriteria['kinds'];
  onChange: ChangeCriteria;
}

/** The filters in force, each removed by a tap, and a way to save them. */
export function FilterChips({
  criteria,
  kinds = criteria.kinds,
  onChange,
}: FilterChipsProps): ReactNode {
  const filters = filtersOf(criteria);
  const summary = [useRoleText(criteria.role), ...filters.map(({ label }) => label)]
    .filter(Boolean)
    .join(', ');
  if (!summary) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {filters.map(({ name, label }) => (
        <Chip
          key={name}
          icon="x"
          label={label}
          accessibilityLabel={`Remove ${label}`}
          onPress={() => onChange({ ...criteria, [name]: undefined })}
        />
      ))}
      <FormButton
        button={{ label: 'Save search', icon: 'bookmark', variant: 'link', small: true }}
        route={searchRoutes.save}
        defaults={{ name: summary.slice(0, 60), criteria: { ...criteria, kinds } }}
        title="Save this search"
        submitLabel="Save"
        success="Search saved"
      >
        {(form) => (
          <>
            <Text>New matches that you can take go to your inbox, once an hour at most.</Text>
            <TextField form={form} name="name" label="Name" />
          </>
        )}
      </FormButton>
    </Row>
  );
}
