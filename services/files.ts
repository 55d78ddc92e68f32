import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Returns a local JPEG as a FormData value. React Native streams it from this description. */
export function getFormFile(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob);
}

/** Removes a temporary copy, so that no private photo or selfie stays in the app's cache. */
export function deleteLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Lets the member choose where a ZIP archive goes. */
export async function saveArchive(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

/** Removes exported archives and picked photos. */
export function clearLocalFiles(): void {
  Paths.cache
    .list()
    .filter(({ name }) => /^(ImagePicker|ImageManipulator|Camera)$|\.zip$/.test(name))
    .forEach((entry) => entry.delete());
}
