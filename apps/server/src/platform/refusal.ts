/** A "no" that the caller is meant to read. Any other error is a fault, and its text stays in the log. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** The input is fine, but the state of things forbids it. */
export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** The input breaks a rule. Name the field, and the form shows the message beside it. */
export function invalid(code: string, message: string, field?: string): Refusal {
  return new Refusal(422, code, message, field ? { [field]: message } : undefined);
}

/** Also the answer for somebody else's record, so that ids give nothing away. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn't find that ${thing}`);
}

export function forbidden(message = "Your account can't do that"): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function unauthenticated(message = 'Please sign in again'): Refusal {
  return new Refusal(401, 'unauthenticated', message);
}

export function tooManyRequests(message: string): Refusal {
  return new Refusal(429, 'too_many_requests', message);
}

/** A mistake in how the server was set up, which the command prints without a stack trace. */
export class SetupError extends Error {}
