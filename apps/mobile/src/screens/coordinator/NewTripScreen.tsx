import { tripRoutes } from '@flexshift/contract/trips';
import type { ReactNode } from 'react';
import { DateField, FormScreen, NumberField, TextField, TimeField } from '@/components/form';
import { SitePicker } from '@/components/providers/SitePicker';
import { RolePicker } from '@/components/roles/RolePicker';
import { TravelFields, TripLengthField } from '@/components/staffing/TripFields';
import { Row, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

export default function NewTripScreen(): ReactNode {
  const nav = useNav();
  const today = useToday();
  const form = useApiForm(tripRoutes.create, {
    defaults: { days: 4, startTime: '07:00' },
    success: 'Hub trip created',
    onSuccess: nav.back,
  });
  return (
    <FormScreen title="New Hub trip" form={form} submitLabel="Create trip" busyLabel="Creating…">
      <SitePicker form={form} name="siteId" label="Site" />
      <RolePicker form={form} name="role" label="Role" />
      <TripLengthField form={form} />
      <DateField form={form} name="startDate" label="First day" min={today} />
      <Row equal gap="md">
        <TimeField form={form} name="startTime" label="Daily start" />
        <NumberField form={form} name="capacity" label="Places" inputMode="numeric" />
      </Row>
      <TravelFields form={form} />
      <Section title="Notes for seekers" hint="Optional">
        <TextField form={form} name="kit" label="Kit" multiline />
        <TextField form={form} name="safetyNotes" label="Safety notes" multiline />
      </Section>
    </FormScreen>
  );
}
