import type { Tokens } from '@flexshift/contract/auth';
import { currentSession } from '@/services/session';
import { signIn, signOut } from '@/services/sign-in';

/** A link may be opened on a device where somebody else is signed in. */
export async function switchAccount(tokens: Tokens): Promise<void> {
  if (currentSession.get()) await signOut();
  await signIn(tokens);
}
