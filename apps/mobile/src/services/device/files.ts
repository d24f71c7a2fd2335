import type { FileReply } from '@flexshift/contract/core/route';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Opens the share sheet, from which the file can be saved, printed or sent. */
export async function saveFile({ fileName, contentType, bytes }: FileReply): Promise<void> {
  const file = new File(sharedFolder(), fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0], dialogTitle: fileName });
}

export function eraseSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** The picker hands over a copy in the app's cache, which is not left there. */
export function readBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  return copy.bytes().finally(() => copy.delete());
}
