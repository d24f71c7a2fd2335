import { MAX_PAGE_SIZE } from '@flexshift/contract/core/fields';
import { siteRoutes } from '@flexshift/contract/providers';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField, type FieldProps } from '@/components/form';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';

/** A form field that holds a site's id. A manager also sees whose site each one is. */
export function SitePicker<Values extends FieldValues>(field: FieldProps<Values>): ReactNode {
  const { orgId } = useMe();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 120) || undefined;
  const { data } = useApiQuery(
    siteRoutes.list,
    { q, limit: MAX_PAGE_SIZE },
    { keepPrevious: true },
  );
  const options = (data?.items ?? []).map((site) => ({
    value: site.id,
    label: site.name,
    description: [!orgId && site.providerName, `${site.locality} ${site.postcode}`]
      .filter(Boolean)
      .join(' · '),
  }));
  // A list that came whole is searched on the device.
  const onSearch = text || data?.nextCursor ? setText : undefined;
  return <SelectField {...field} {...{ options, onSearch }} placeholder="Choose a site" />;
}
