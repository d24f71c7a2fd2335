import type { AccountRole } from '@flexshift/contract/core/route';
import { useState, type ReactNode } from 'react';
import { DemoClock } from '@/components/demo/DemoClock';
import { Destinations } from '@/components/home/Destinations';
import {
  Avatar,
  Button,
  Card,
  ConfirmSheet,
  optionsOf,
  Row,
  Screen,
  Segments,
  Stack,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { signOut } from '@/services/sign-in';
import { useStore } from '@/services/store';
import { themeChoice } from '@/theme';

const roleNames: Record<AccountRole, string> = {
  seeker: 'Seeker',
  provider: 'Provider',
  coordinator: 'Coordinator',
  wsAdmin: 'Workspace admin',
  wsEmployee: 'Employee',
};

const themes = optionsOf({ system: 'Automatic', light: 'Light', dark: 'Dark' });

export default function MoreScreen(): ReactNode {
  const me = useMe();
  const theme = useStore(themeChoice);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Screen title="More">
      <Card>
        <Row gap="lg">
          <Avatar name={me.name} size={56} />
          <Stack grow gap="none">
            <Text variant="section">{me.name}</Text>
            <Text>{`${roleNames[me.role]} · ${me.tenantName}`}</Text>
            <Text variant="caption">{me.email}</Text>
          </Stack>
        </Row>
      </Card>
      <DemoClock />
      <Destinations />
      <Card>
        <Text variant="title">Appearance</Text>
        <Segments label="Appearance" options={themes} value={theme} onChange={themeChoice.set} />
      </Card>
      <Button
        label="Sign out"
        icon="log-out"
        variant="dangerTinted"
        onPress={() => setLeaving(true)}
      />
      <ConfirmSheet
        open={isLeaving}
        title="Sign out?"
        message="What is saved on this device for offline use will be removed."
        onClose={() => setLeaving(false)}
        confirm={{ label: 'Sign out', variant: 'danger', onPress: signOut }}
      />
    </Screen>
  );
}
