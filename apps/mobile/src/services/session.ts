import type { Tokens } from '@flexshift/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from './device/secrets';
import { createStore } from './store';

const TOKENS_KEY = 'session';

export interface Session {
  readonly accountId: string;
  tokens: Tokens;
}

/** One object lasts from sign-in to sign-out, so a late reply can tell that it is unwanted. */
export const currentSession = createStore<Session | null>(null);

export async function readSavedSession(): Promise<Session | null> {
  return JSON.parse((await secrets.getItemAsync(TOKENS_KEY)) ?? 'null');
}

export async function restoreSession(): Promise<void> {
  // An iPhone's keychain outlives the app, and a new install must not open as the last one's user.
  const isNewInstall = (await AsyncStorage.getAllKeys()).length === 0;
  if (isNewInstall) await endSession();
  else currentSession.set(await readSavedSession());
}

export function saveSession(session: Session): Promise<void> {
  return secrets.setItemAsync(TOKENS_KEY, JSON.stringify(session));
}

export function endSession(): Promise<void> {
  currentSession.set(null);
  return secrets.deleteItemAsync(TOKENS_KEY);
}
