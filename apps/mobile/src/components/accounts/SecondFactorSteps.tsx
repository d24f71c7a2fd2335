import { secondFactorRoutes, type SecondFactorSetUp } from '@flexshift/contract/auth';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SubmitButton, TextField } from '@/components/form';
import { Button, Card, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { copyText } from '@/services/device/clipboard';
import { toast } from '@/services/toast';

const QR_SIZE = 200;

function openAuthenticator(uri: string): void {
  Linking.openURL(uri).catch(() =>
    toast('No authenticator app was found. Install one, then try again.', { kind: 'error' }),
  );
}

export function SecondFactorSteps({ setUp }: { setUp: SecondFactorSetUp }): ReactNode {
  const form = useApiForm(secondFactorRoutes.confirm, {
    success: 'Two-step sign-in is on. Your other devices are signed out.',
  });
  const recoveryCodes = setUp.recoveryCodes.join('\n');
  return (
    <>
      <Card>
        <Text variant="title">1. Add it to your authenticator app</Text>
        <Text>Open the app on this phone, scan this with another, or type in the key.</Text>
        <View role="img" aria-label="QR code of the key" style={{ alignSelf: 'center' }}>
          <SvgXml xml={setUp.qrSvg} width={QR_SIZE} height={QR_SIZE} />
        </View>
        <Text variant="label" align="center" selectable testID="authenticator-key">
          {setUp.key.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
        <Button
          label="Open authenticator app"
          icon="external-link"
          variant="tinted"
          small
          onPress={() => openAuthenticator(setUp.uri)}
        />
        <Button
          label="Copy key"
          icon="copy"
          variant="secondary"
          small
          onPress={() => copyText(setUp.key)}
        />
      </Card>
      <Card>
        <Text variant="title">2. Save your recovery codes</Text>
        <Text>
          Each one signs you in once if you lose your phone, so keep them somewhere else. They are
          not shown again.
        </Text>
        <Text variant="label" align="center" selectable testID="recovery-codes">
          {recoveryCodes}
        </Text>
        <Button
          label="Copy recovery codes"
          icon="copy"
          variant="secondary"
          small
          onPress={() => copyText(recoveryCodes)}
        />
      </Card>
      <Card>
        <Text variant="title">3. Enter the code that the app shows</Text>
        <TextField
          form={form}
          name="code"
          label="Six-digit code"
          kind="digits"
          autoComplete="one-time-code"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label="Turn on" busyLabel="Checking…" />
      </Card>
    </>
  );
}
