import { secondFactorRoutes, type SecondFactorSetUp } from '@flexshift/contract/auth';
import { useState, type ReactNode } from 'react';
import { SecondFactorSteps } from '@/components/accounts/SecondFactorSteps';
import { FormButton, PasswordField } from '@/components/form';
import { Card, KeyValue, QueryView, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

function TurnedOn({ recoveryCodesLeft }: { recoveryCodesLeft: number }): ReactNode {
  return (
    <Card stripe="success">
      <Text variant="title">Two-step sign-in is on</Text>
      <Text>Signing in or resetting your password needs a code from your authenticator app.</Text>
      <KeyValue label="Recovery codes left" value={String(recoveryCodesLeft)} />
      <Text tone="secondary">For a new phone or new recovery codes, turn it off and on again.</Text>
      <FormButton
        button={{ label: 'Turn off', variant: 'dangerTinted' }}
        route={secondFactorRoutes.remove}
        title="Turn off two-step sign-in?"
        submitLabel="Turn off"
        destructive
        success="Two-step sign-in is off"
      >
        {(form) => <PasswordField form={form} name="password" label="Current password" />}
      </FormButton>
    </Card>
  );
}

function TurnedOff(): ReactNode {
  const [setUp, setSetUp] = useState<SecondFactorSetUp | null>(null);
  if (setUp) return <SecondFactorSteps setUp={setUp} />;
  return (
    <Card>
      <Text variant="title">Two-step sign-in is off</Text>
      <Text>
        With it on, signing in also needs a code from an authenticator app on your phone. Somebody
        who learns your password still cannot open your account.
      </Text>
      <FormButton
        button={{ label: 'Set up' }}
        route={secondFactorRoutes.setUp}
        title="Confirm that it is you"
        submitLabel="Continue"
        onSuccess={setSetUp}
      >
        {(form) => <PasswordField form={form} name="password" label="Current password" />}
      </FormButton>
    </Card>
  );
}

export default function SecondFactorScreen(): ReactNode {
  const query = useApiQuery(secondFactorRoutes.read, {});
  return (
    <Screen title="Two-step sign-in">
      <QueryView query={query}>
        {({ isOn, recoveryCodesLeft }) =>
          isOn ? <TurnedOn recoveryCodesLeft={recoveryCodesLeft} /> : <TurnedOff />
        }
      </QueryView>
    </Screen>
  );
}
