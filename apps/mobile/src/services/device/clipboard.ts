import { setStringAsync } from 'expo-clipboard';
import { toast } from '../toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast('Copied');
  else toast('That could not be copied', { kind: 'error' });
}
