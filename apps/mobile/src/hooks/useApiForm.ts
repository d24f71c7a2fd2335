import type { InputOf, Route } from '@flexshift/contract/core/route';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { object, ObjectSchema, Schema, type AnyObjectSchema, type ISchema } from 'yup';
import type { ApiError } from '@/services/api/errors';
import { useApiMutation, type MutationOptions } from './useApiMutation';

const CHECK_FIELDS = 'Check the fields marked in red';
const MAX_FIELDS_NAMED = 3;

export interface FormOptions<R extends Route, Values> extends MutationOptions<R> {
  /** Starting values, with those that have no field, such as the id in the path. */
  defaults?: DefaultValues<NoInfer<Values>>;
  /** For a form whose fields differ from the route's input. It needs `toInput`. */
  schema?: ISchema<Values>;
  toInput?: (values: NoInfer<Values>) => InputOf<R>;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Why the last attempt failed, when no field on screen says so. */
  problem: string | null;
  /** The label of each field that is on screen, by its name. */
  shownFields: Map<string, string>;
}

/** A form that is checked by the route's own schema and sent to the route. */
export function useApiForm<R extends Route, Values extends FieldValues = InputOf<R>>(
  route: R,
  { defaults, schema, toInput, ...options }: FormOptions<R, Values> = {},
): ApiForm<Values> {
  const rules = (schema ?? route.input ?? object()) as AnyObjectSchema;
  const [problem, setProblem] = useState<string | null>(null);
  const [shownFields] = useState(() => new Map<string, string>());
  const form = useForm<Values>({
    defaultValues: defaults,
    resolver: (values, ...rest) => yupResolver(rules)(fillBlanks(values, rules), ...rest),
  });

  // A refusal is of what was sent, so an edit ends it.
  useEffect(
    () =>
      form.watch((_, { type }) => {
        if (type === 'change') setProblem((shown) => (shown === CHECK_FIELDS ? shown : null));
      }).unsubscribe,
    [form],
  );

  function showRefusal({ fields, message }: ApiError): void {
    const faults = Object.entries(fields).map(([path, text]) => ({
      name: path.replace(/\[(\d+)]/g, '.$1') as Path<Values>,
      text,
    }));
    const shown = faults.filter(({ name }) => shownFields.has(name));
    for (const { name, text } of shown) {
      form.setError(name, { type: 'server', message: text }, { shouldFocus: true });
    }
    const saysItAll = shown.length > 0 && shown.length === faults.length;
    setProblem(saysItAll ? null : message);
  }

  const mutation = useApiMutation(route, {
    ...options,
    onError(error, input) {
      if (!options.onError?.(error, input)) showRefusal(error);
      return true;
    },
  });

  const submit = form.handleSubmit(
    async (values) => {
      if (mutation.isPending) return;
      setProblem(null);
      await mutation.mutateAsync(toInput ? toInput(values) : (values as InputOf<R>)).then(
        () => form.reset(form.getValues(), { keepValues: true }),
        () => {},
      );
    },
    (errors) => setProblem(firstUnshown(errors, shownFields) ?? CHECK_FIELDS),
  );
  return {
    ...form,
    submit: () => submit(),
    problem: problem === CHECK_FIELDS ? fieldsToCheck(form.formState.errors, shownFields) : problem,
    shownFields,
  };
}

/** Names them, since a small screen may have scrolled them out of sight. Null once all are right. */
function fieldsToCheck(errors: FieldErrors, shown: Map<string, string>): string | null {
  const labels = [...shown].filter(([name]) => get(errors, name)).map(([, label]) => label);
  if (labels.length === 0) return null;
  return labels.length > MAX_FIELDS_NAMED ? CHECK_FIELDS : `${CHECK_FIELDS}: ${labels.join(', ')}`;
}

/** Turns each empty field into whatever its rule takes for "nothing". */
function fillBlanks(values: FieldValues, rules: AnyObjectSchema): FieldValues {
  const filled = { ...values };
  for (const [name, rule] of Object.entries(rules.fields)) {
    const value = values[name];
    if (!(rule instanceof Schema)) continue;
    if (value == null || value === '') filled[name] = blankFor(rule, value);
    else if (rule instanceof ObjectSchema) filled[name] = fillBlanks(value, rule);
  }
  return filled;
}

function blankFor({ spec, type }: Schema, value: unknown): unknown {
  if (spec.optional && (value === undefined || !spec.nullable)) return undefined;
  if (spec.nullable) return null;
  return { string: '', boolean: false, array: [] }[type];
}

function firstUnshown(
  errors: FieldErrors,
  shown: Map<string, string>,
  prefix = '',
): string | undefined {
  return Object.entries(errors)
    .filter(([name, error]) => error && !shown.has(prefix + name))
    .map(([name, error]) =>
      typeof error?.message === 'string'
        ? error.message
        : firstUnshown(error as FieldErrors, shown, `${prefix}${name}.`),
    )
    .find(Boolean);
}
