import { siteRoutes, type Site } from '@flexshift/contract/providers';
import { useState, type ReactNode } from 'react';
import { FormButton, FormSheet } from '@/components/form';
import { ActionButton, Menu, MenuRow, QueryView, Section, ShowMore, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { SiteFields } from './BusinessFields';

export function Sites({ providerId }: { providerId: string }): ReactNode {
  const list = useApiList(siteRoutes.list, { providerId });
  const [editing, setEditing] = useState<Site | null>(null);
  const close = (): void => setEditing(null);
  return (
    <Section
      title="Sites"
      action={
        <FormButton
          button={{ label: 'Add site', icon: 'plus', variant: 'tinted', small: true }}
          route={siteRoutes.add}
          defaults={{ providerId }}
          title="Add a site"
          submitLabel="Add"
          success="Site added"
        >
          {(form) => <SiteFields form={form} />}
        </FormButton>
      }
    >
      <QueryView query={list} loading="Loading sites…">
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">No sites yet. Every shift needs one.</Text>
          ) : (
            <Menu>
              {items.map((site) => (
                <MenuRow
                  key={site.id}
                  icon="map-pin"
                  title={site.name}
                  description={[site.address, `${site.locality} ${site.postcode}`]
                    .filter(Boolean)
                    .join(', ')}
                  onPress={() => setEditing(site)}
                />
              ))}
            </Menu>
          )
        }
      </QueryView>
      <ShowMore list={list} />
      {editing && (
        <FormSheet
          route={siteRoutes.update}
          defaults={{
            id: editing.id,
            name: editing.name,
            address: editing.address,
            postcode: editing.postcode,
          }}
          title="Edit site"
          submitLabel="Save"
          success="Site saved"
          onClose={close}
        >
          {(form) => (
            <>
              <SiteFields form={form} />
              <ActionButton
                route={siteRoutes.remove}
                input={{ id: editing.id }}
                label="Remove site"
                variant="dangerTinted"
                small
                confirm={{ title: `Remove ${editing.name}?` }}
                success="Site removed"
                onSuccess={close}
              />
            </>
          )}
        </FormSheet>
      )}
    </Section>
  );
}
