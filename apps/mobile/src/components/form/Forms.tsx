import type { InputOf, Route } from '@flexshift/contract/core/route';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useApiForm, type ApiForm, type FormOptions } from '@/hooks/useApiForm';
import {
  Button,
  Callout,
  ConfirmSheet,
  Screen,
  Sheet,
  SheetButtons,
  type ButtonProps,
} from '../ui';
import type { ScreenFrameProps } from '../ui/ScreenFrame';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<ButtonProps, 'onPress'> {
  form: ApiForm<Values>;
}

/** A form's button, with the reason above it when the last attempt failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: SubmitButtonProps<Values>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {!!form.problem && <Callout tone="danger">{form.problem}</Callout>}
      <Button {...button} needsNetwork busy={isSubmitting} onPress={form.submit} />
    </>
  );
}

interface Submission {
  submitLabel: string;
  busyLabel?: string;
  /** A red button, for what cannot be undone. */
  destructive?: boolean;
}

function useUnsaved<Values extends FieldValues>({ control }: ApiForm<Values>): boolean {
  const { dirtyFields, isSubmitting } = useFormState({ control });
  return Object.keys(dirtyFields).length > 0 && !isSubmitting;
}

function DiscardSheet(props: { onKeep: () => void; onDiscard: () => void }): ReactNode {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you have entered has not been saved."
      cancelLabel="Keep editing"
      onClose={props.onKeep}
      confirm={{ label: 'Discard', variant: 'danger', onPress: props.onDiscard }}
    />
  );
}

/** A screen that is one form. Its button stays in view, and leaving with changes asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  busyLabel,
  destructive,
  footer,
  children,
  ...screen
}: ScreenFrameProps & Submission & { form: ApiForm<Values> }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(useUnsaved(form), ({ data }) => setLeaving(data.action));
  const variant = destructive ? 'danger' : 'primary';
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <SubmitButton form={form} label={submitLabel} busyLabel={busyLabel} variant={variant} />
        </>
      }
    >
      {children}
      {leaving && (
        <DiscardSheet
          onKeep={() => setLeaving(null)}
          onDiscard={() => navigation.dispatch(leaving)}
        />
      )}
    </Screen>
  );
}

interface FormSheetProps<R extends Route, Values extends FieldValues>
  extends FormOptions<R, Values>, Submission {
  route: R;
  title: string;
  onClose: () => void;
  children: (form: ApiForm<NoInfer<Values>>) => ReactNode;
}

/** A form in a sheet, which is open while it is mounted and closes once it has saved. */
export function FormSheet<R extends Route, Values extends FieldValues = InputOf<R>>({
  route,
  title,
  onClose,
  submitLabel,
  busyLabel,
  destructive,
  children,
  ...options
}: FormSheetProps<R, Values>): ReactNode {
  const form = useApiForm<R, Values>(route, {
    ...options,
    onSuccess(reply, input) {
      onClose();
      return options.onSuccess?.(reply, input);
    },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const isUnsaved = useUnsaved(form);
  const [isAsking, setAsking] = useState(false);
  const leave = isUnsaved ? () => setAsking(true) : onClose;
  return (
    <Sheet
      title={title}
      isGuarded={isUnsaved}
      onClose={leave}
      footer={
        <>
          {!!form.problem && <Callout tone="danger">{form.problem}</Callout>}
          <SheetButtons
            onCancel={onClose}
            confirm={{
              label: submitLabel,
              busyLabel,
              variant: destructive ? 'danger' : 'primary',
              needsNetwork: true,
              busy: isSubmitting,
              onPress: form.submit,
            }}
          />
        </>
      }
    >
      {children(form)}
      {isAsking && <DiscardSheet onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Sheet>
  );
}

/** A button that opens a `FormSheet`. */
export function FormButton<R extends Route, Values extends FieldValues = InputOf<R>>({
  button,
  ...sheet
}: Omit<FormSheetProps<R, Values>, 'onClose'> & {
  button: Omit<ButtonProps, 'onPress'>;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {isOpen && <FormSheet<R, Values> {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
