import { authRoutes } from '@flexshift/contract/auth';
import { useRef, type ReactNode } from 'react';
import { ChoiceField, FormScreen, PasswordField, TextField } from '@/components/form';
import { Callout } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { signIn } from '@/services/sign-in';
import { audiences } from './audiences';

const nextSteps = {
  seeker: 'Next comes a short application. You then meet us, show your ID and choose your shifts.',
  provider: 'Next you tell us about your business. You can post shifts once we have approved it.',
  wsAdmin: 'Your workspace is private. Only the people that you invite can see it.',
};

export default function CreateAccountScreen({ role }: { role?: string }): ReactNode {
  const firstRole = audiences.find(({ value }) => value === role)?.value ?? 'seeker';
  const mayExist = useRef(false);
  const logIn = useApiMutation(authRoutes.login, { onSuccess: signIn, onError: () => true });
  const form = useApiForm(authRoutes.register, {
    defaults: { role: firstRole },
    onSuccess: signIn,
    // An attempt whose reply was lost may have made the account that now holds this email.
    onError({ code, isTemporary }, { email, password }) {
      mayExist.current ||= isTemporary;
      if (code === 'email_taken' && mayExist.current) logIn.mutate({ email, password });
    },
  });
  const chosen = form.watch('role');
  return (
    <FormScreen
      title="Create an account"
      form={form}
      submitLabel="Create account"
      busyLabel="Creating…"
    >
      <ChoiceField form={form} name="role" label="Join as" options={audiences} />
      <TextField form={form} name="name" label="Your name" kind="name" icon="user" />
      {chosen === 'wsAdmin' && (
        <TextField form={form} name="workspaceName" label="Organisation name" icon="layers" />
      )}
      <TextField form={form} name="email" label="Email" kind="email" icon="mail" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint="At least 12 characters. Three unrelated words work well."
        icon="lock"
        isNew
        onSubmitEditing={form.submit}
      />
      <Callout>{nextSteps[chosen]}</Callout>
    </FormScreen>
  );
}
