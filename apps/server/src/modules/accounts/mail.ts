import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

// Short, because other tasks wait behind this one.
const TIMEOUT_MS = 10_000;

/** Every email carries a link, which needs the public address. */
export function canEmail({ services: { settings } }: Context): boolean {
  return !!settings.SMTP_URL && !!settings.FLEXSHIFT_PUBLIC_URL;
}

export async function sendMail({ services: { settings } }: Context, mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  await transport.sendMail({ ...mail, from: settings.SMTP_FROM }).catch((error: Error) => {
    // A mail server's refusal quotes the recipient, and faults are logged.
    throw new Error(`Could not send an email: ${error.message.replace(/\S+@\S+/g, '<address>')}`);
  });
}

export const mailTask: Task<{ sealed: string }> = {
  name: 'send an email',
  run: (ctx, { sealed }) => sendMail(ctx, JSON.parse(ctx.services.secrets.open(sealed, 'mail'))),
};

/** Sent once the transaction commits. It is encrypted meanwhile, since its link opens an account. */
export function queueMail(ctx: Context, mail: Mail): Promise<void> {
  const sealed = ctx.services.secrets.seal(JSON.stringify(mail), 'mail');
  return queueTask(ctx, mailTask, { sealed });
}
