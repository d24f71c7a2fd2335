import { hasJsonBody, type Route } from '@flexshift/contract/core/route';
import type { FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { invalid, Refusal } from '../refusal';
import { narrowing } from './narrow-schema';

const MAX_NESTING = 8;
const CHECKING = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

function checkShape(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_NESTING)
    throw invalid('invalid_input', `The body is nested more than ${MAX_NESTING} deep`);
  for (const [key, child] of Object.entries(value)) {
    // yup looks keys up on a plain object, and trips over the inherited ones.
    if (key in Object.prototype) throw invalid('invalid_input', `"${key}" is not a field`);
    checkShape(child, depth + 1);
  }
}

function refusalOf({ inner, errors }: ValidationError): Refusal {
  const fields = Object.fromEntries(inner.toReversed().map((error) => [error.path, error.message]));
  return new Refusal(422, 'invalid_input', errors[0] ?? 'That is not valid', fields);
}

/** Gives the route's one input: path fields with the query or the body, checked and tidied by the contract. */
export type ReadInput = (request: FastifyRequest) => object;

export function inputReaderFor(route: Route): ReadInput {
  const schemaFor = route.input && narrowing(route.input);
  return (request) => {
    const given = (hasJsonBody(route) ? request.body : request.query) ?? {};
    if (typeof given !== 'object' || Array.isArray(given) || given instanceof Uint8Array) {
      throw invalid('invalid_input', 'The body must be a JSON object');
    }
    checkShape(given, 1);
    const fields = { ...given, ...(request.params as object) };
    try {
      const input: object = schemaFor?.(fields).validateSync(fields, CHECKING) ?? {};
      return route.upload ? { ...input, file: request.body ?? new Uint8Array() } : input;
    } catch (error) {
      throw ValidationError.isError(error) ? refusalOf(error) : error;
    }
  };
}
