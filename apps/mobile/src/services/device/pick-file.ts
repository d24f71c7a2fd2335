import { getDocumentAsync } from 'expo-document-picker';
import { toast } from '../toast';
import { readBytes } from './files';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Null if none was chosen and read. Phones disagree on a CSV's type, so any file is offered. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true }))
      .assets?.[0];
    return asset ? { name: asset.name, bytes: await readBytes(asset) } : null;
  } catch {
    toast('That file could not be read. Save it on this device and try again.', { kind: 'error' });
    return null;
  }
}
