import { ValidationError } from 'yup';
import { Refusal, SetupError } from '#platform/refusal';

/** A mistake is told in its own words; only a fault gets a stack trace. */
export function explain(error: unknown): string {
  const isMistake =
    error instanceof SetupError || error instanceof Refusal || ValidationError.isError(error);
  if (isMistake || (error instanceof Error && 'syscall' in error)) return error.message;
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
