import { randomBytes } from 'node:crypto';
import type { Context } from '#platform/context';
import { invalid, type Refusal } from '#platform/refusal';
import { digestOf } from '#platform/secrets';

/** The address comes from the settings: a request's Host header is the sender's to choose. */
export function newLink(ctx: Context, screen: string): { link: string; digest: string } {
  const token = randomBytes(32).toString('base64url');
  const origin = ctx.services.settings.FLEXSHIFT_PUBLIC_URL?.replace(/\/+$/, '') ?? '';
  return { link: `${origin}/app/${screen}?token=${token}`, digest: digestOf(token) };
}

export function badLink(): Refusal {
  return invalid('bad_link', 'This link has expired or has already been used. Ask for a new one.');
}
