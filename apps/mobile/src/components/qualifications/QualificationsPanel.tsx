import { qualificationRoutes } from '@flexshift/contract/qualifications';
import { formatDate } from '@flexshift/rules/format';
import { daysBetween, type PlainDate } from '@flexshift/rules/time/dates';
import { qualificationNames, type Qualification } from '@flexshift/rules/vocabulary';
import { useState, type ReactNode } from 'react';
import { DateField, FormSheet, SelectField } from '@/components/form';
import {
  ActionButton,
  Badge,
  Button,
  Menu,
  MenuRow,
  optionsOf,
  QueryView,
  Section,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';

const SOON_DAYS = 60;

interface Held {
  code?: Qualification;
  expiresOn: PlainDate | null;
}

function Validity({ expiresOn }: Held): ReactNode {
  const today = useToday();
  const daysLeft = expiresOn ? daysBetween(today, expiresOn) : Infinity;
  if (daysLeft < 0) return <Badge label="Expired" tone="danger" />;
  return daysLeft <= SOON_DAYS ? (
    <Badge label="Renew soon" tone="warning" />
  ) : (
    <Badge label="Valid" tone="success" />
  );
}

/** A manager can change them. A worker only reads their own. */
export function QualificationsPanel({ workerId }: { workerId: string }): ReactNode {
  const query = useApiQuery(qualificationRoutes.list, { workerId });
  const isOwn = useMe().id === workerId;
  const [editing, setEditing] = useState<Held | null>(null);
  const close = (): void => setEditing(null);
  const code = editing?.code;
  return (
    <Section
      title={isOwn ? 'On record' : 'Qualifications'}
      action={
        !isOwn && (
          <Button
            label="Add"
            accessibilityLabel="Add a qualification"
            icon="plus"
            variant="tinted"
            small
            onPress={() => setEditing({ expiresOn: null })}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">None recorded yet. Many roles need none.</Text>
          ) : (
            <Menu>
              {items.map((held) => (
                <MenuRow
                  key={held.code}
                  title={qualificationNames[held.code]}
                  description={held.expiresOn ? `Until ${formatDate(held.expiresOn)}` : 'No expiry'}
                  end={<Validity {...held} />}
                  onPress={isOwn ? undefined : () => setEditing(held)}
                />
              ))}
            </Menu>
          )
        }
      </QueryView>
      {editing && (
        <FormSheet
          route={qualificationRoutes.set}
          defaults={{ workerId, ...editing }}
          title={code ? qualificationNames[code] : 'Add a qualification'}
          submitLabel="Save"
          success="Qualification saved"
          onClose={close}
        >
          {(form) => (
            <>
              {!code && (
                <SelectField
                  form={form}
                  name="code"
                  label="Qualification"
                  options={optionsOf(qualificationNames)}
                />
              )}
              <DateField
                form={form}
                name="expiresOn"
                label="Valid until"
                hint="Leave empty if it does not expire. Later bookings that need it are released."
              />
              {code && (
                <ActionButton
                  route={qualificationRoutes.remove}
                  input={{ workerId, code }}
                  label="Remove"
                  variant="dangerTinted"
                  confirm={{
                    title: 'Remove this qualification?',
                    message: 'Future bookings that need it are released.',
                  }}
                  onSuccess={close}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
    </Section>
  );
}
