import { MAX_PAGE_SIZE } from '@flexshift/contract/core/fields';
import { siteRoutes } from '@flexshift/contract/providers';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { SelectField, type FieldProps } from '@/components/form';
import type { ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';

/** A form field that holds a site's id. An only site chooses itself, and a manager also sees whose each one is. */
export function SitePicker<Values extends FieldValues>(
  field: FieldProps<Values> & { form: ApiForm<Values> },
): ReactNode {
  const { form, name } = field;
  const { orgId } = useMe();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 120) || undefined;
  const { data, isPlaceholderData } = useApiQuery(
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
  const all = q || isPlaceholderData ? undefined : data?.items;
  const onlyId = all?.length === 1 ? all[0]?.id : undefined;
  const value = useWatch({ control: form.control, name });
  const { setValue } = form;
  useEffect(() => {
    if (onlyId && !value) setValue(name, onlyId as PathValue<Values, Path<Values>>);
  }, [onlyId, value, name, setValue]);
  const hint =
    all?.length === 0
      ? `There are no sites yet. Add one under More, in ${orgId ? 'Business' : 'Businesses'} and sites.`
      : field.hint;
  return <SelectField {...field} {...{ options, onSearch, hint }} placeholder="Choose a site" />;
}
