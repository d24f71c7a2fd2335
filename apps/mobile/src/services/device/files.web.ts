import type { FileReply } from '@flexshift/contract/core/route';
import type { DocumentPickerAsset } from 'expo-document-picker';

export async function saveFile({ fileName, contentType, bytes }: FileReply): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: contentType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download belongs to the browser, so the app has no copy to erase. */
export function eraseSharedFiles(): void {}

export async function readBytes({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await (file as File).arrayBuffer());
}
