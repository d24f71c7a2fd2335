import { setLocale } from 'yup';

// yup's own wording echoes the value, which may be a password, and reads like a stack trace.
setLocale({
  mixed: {
    default: '${path} is not valid',
    required: '${path} is required',
    defined: '${path} is required',
    notNull: '${path} is required',
    oneOf: '${path} must be one of: ${values}',
    notType: ({ path, label, type }) =>
      `${label ?? path} must be ${typeNames[type] ?? 'of another type'}`,
  },
  string: {
    min: '${path} must be at least ${min} characters',
    max: '${path} must be ${max} characters or fewer',
    email: 'Enter an email address like name@example.com',
  },
  number: {
    min: '${path} must be at least ${min}',
    max: '${path} must be ${max} or less',
    integer: '${path} must be a whole number',
  },
  array: {
    min: '${path} needs at least ${min}',
    max: '${path} can have ${max} at most',
  },
});

const typeNames: Record<string, string> = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};
