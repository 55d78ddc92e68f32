import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { deleteLocalFile } from '@/services/files';
import { convertForUpload, pickImages } from '@/services/images';
import { api } from '@/store/api';

export interface PendingUpload {
  /** Stays the same through retries, so that the server makes one photo. */
  clientId: string;
  uri: string;
  progress: number;
  hasFailed: boolean;
}

interface PhotoUploads {
  uploads: PendingUpload[];
  addPhotos: (maxCount: number) => void;
  retryUpload: (upload: PendingUpload) => void;
  discardUpload: (upload: PendingUpload) => void;
}

export function usePhotoUploads(): PhotoUploads {
  const { run } = useAction();
  const [uploads, setUploads] = useState<PendingUpload[]>([]);
  const [uploadPhotoFile] = api.useUploadPhotoFileMutation();

  const updateUpload = (clientId: string, change: Partial<PendingUpload>): void =>
    setUploads((current) =>
      current.map((upload) => (upload.clientId === clientId ? { ...upload, ...change } : upload)),
    );

  const discardUpload = ({ clientId, uri }: PendingUpload): void => {
    setUploads((current) => current.filter((upload) => upload.clientId !== clientId));
    deleteLocalFile(uri);
  };

  const sendUpload = async (upload: PendingUpload): Promise<void> => {
    const { clientId, uri } = upload;
    updateUpload(clientId, { progress: 0, hasFailed: false });
    const request = uploadPhotoFile({
      uri,
      clientId,
      onProgress: (progress) => updateUpload(clientId, { progress }),
    });
    if ((await request).error) updateUpload(clientId, { hasFailed: true });
    await request.unwrap();
    discardUpload(upload);
  };

  const pickAndSend = async (maxCount: number): Promise<void> => {
    const added: PendingUpload[] = [];
    for (const image of await pickImages(maxCount)) {
      added.push({
        clientId: randomUUID(),
        uri: await convertForUpload(image),
        progress: 0,
        hasFailed: false,
      });
    }
    setUploads((current) => [...current, ...added]);
    // One at a time keeps the order in which they were picked. A failure does not stop the others.
    const results: Promise<void>[] = [];
    for (const upload of added) {
      results.push(sendUpload(upload));
      await Promise.allSettled(results);
    }
    await Promise.all(results);
  };

  return {
    uploads,
    addPhotos: (maxCount) => run(() => pickAndSend(maxCount)),
    retryUpload: (upload) => run(() => sendUpload(upload)),
    discardUpload,
  };
}
