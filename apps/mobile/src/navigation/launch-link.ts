import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { AppMap } from './app-map';

let launchPath: string | null = null;

function remember(url: string | null): void {
  launchPath = /\/app\/[^#]*/.exec(url ?? '')?.[0] ?? null;
}

export async function readLaunchLink(): Promise<void> {
  remember(await Linking.getInitialURL());
}

/** While nobody is signed in, a link that arrives waits as the one that opened the app does. */
export function keepArrivingLinks(links: AppMap['links']): () => void {
  const listener = Linking.addEventListener('url', ({ url }) => {
    remember(url);
    // Unless the navigator could open it at once.
    takeLaunchPath(links, false);
  });
  return () => listener.remove();
}

/**
 * The link that opened the app waits through sign-in. It then holds until the user moves on, since
 * the saved account may be out of date, and the true one starts a new navigator.
 */
export function takeLaunchPath(links: AppMap['links'], isSignedIn: boolean): string | null {
  const path = launchPath;
  if (!isSignedIn && path && getStateFromPath(path, links)) forgetLaunchLink();
  return path;
}

export function forgetLaunchLink(): void {
  launchPath = null;
}
