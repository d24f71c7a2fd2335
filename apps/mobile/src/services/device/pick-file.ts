import { getDocumentAsync } from 'expo-document-picker';
import { readBytes } from './files';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Null when the picker is dismissed. Phones disagree on a CSV's type, so any file is offered. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset ? { name: asset.name, bytes: await readBytes(asset) } : null;
}
