export async function getFormFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function deleteLocalFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function saveArchive(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }));
  link.download = name;
  return Promise.resolve(link.click());
}

export function clearLocalFiles(): void {
  // A browser keeps these files in memory only.
}
