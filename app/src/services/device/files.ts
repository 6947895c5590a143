import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** A photo or document that a picker returned. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}

/** React Native's FormData reads the file from its `uri`. */
export async function toFormPart(file: PickedFile): Promise<Blob> {
  return file as unknown as Blob;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}
