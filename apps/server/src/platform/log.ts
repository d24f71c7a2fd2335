import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

// A database error's other properties quote whole rows, so only these reach the log.
function describeError(error: Error & { code?: string }): object {
  const causes = error instanceof AggregateError ? error.errors : [error.cause];
  return {
    code: error.code,
    stack: error.stack ?? error.message,
    causes: causes.filter((cause) => cause instanceof Error).map(describeError),
  };
}

export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, destination);
}
