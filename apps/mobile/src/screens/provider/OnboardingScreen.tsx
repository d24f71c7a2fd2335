import { providerRoutes } from '@flexshift/contract/providers';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormScreen } from '@/components/form';
import { BusinessFields, SiteFields } from '@/components/providers/BusinessFields';
import { Button, Callout, Card, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';

const BLANK_SITE = { name: '', address: '', postcode: '' };

export default function OnboardingScreen(): ReactNode {
  const { name, email } = useMe();
  const form = useApiForm(providerRoutes.onboard, {
    defaults: { contactName: name === email ? '' : name, billingEmail: email, sites: [BLANK_SITE] },
    success: 'Sent for approval',
  });
  const sites = useFieldArray({ control: form.control, name: 'sites' });
  return (
    <FormScreen
      title="Register"
      subtitle="Tell us about your business"
      form={form}
      submitLabel="Send for approval"
      busyLabel="Sending…"
    >
      <Section title="Your business">
        <BusinessFields form={form} />
      </Section>
      <Section title="Sites" hint="Where the work happens. You can add more later.">
        {sites.fields.map((site, index) => (
          <Card key={site.id}>
            <SiteFields form={form} prefix={`sites.${index}.`} />
            {sites.fields.length > 1 && (
              <Button
                label="Remove"
                accessibilityLabel={`Remove site ${index + 1}`}
                variant="dangerTinted"
                small
                onPress={() => sites.remove(index)}
              />
            )}
          </Card>
        ))}
        <Button
          label="Add another site"
          icon="plus"
          variant="tinted"
          small
          onPress={() => sites.append(BLANK_SITE)}
        />
      </Section>
      <Callout>
        A coordinator checks your business and agrees one all-inclusive hourly rate. Then you can
        post shifts.
      </Callout>
    </FormScreen>
  );
}
