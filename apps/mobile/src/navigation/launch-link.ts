import { Linking } from 'react-native';

let launchPath: string | null = null;

export async function readLaunchLink(): Promise<void> {
  const url = await Linking.getInitialURL();
  launchPath = /\/app\/[^#]*/.exec(url ?? '')?.[0] ?? null;
}

/** The link that opened the app waits through sign-in, and is followed once. */
export function takeLaunchPath(
  canOpen: (path: string) => boolean,
  isSignedIn: boolean,
): string | null {
  const path = launchPath;
  if (isSignedIn || (path && canOpen(path))) launchPath = null;
  return path;
}
