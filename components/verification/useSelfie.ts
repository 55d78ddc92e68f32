import type { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { deleteLocalFile } from '@/services/files';
import { convertForUpload } from '@/services/images';
import { api } from '@/store/api';
import type { Gesture } from '@/store/api/generated';
import { getErrorCode } from '@/utils/errors';

interface Selfie {
  gesture?: Gesture;
  gestureError?: unknown;
  requestGesture: () => void;
  uri?: string;
  isBusy: boolean;
  captureSelfie: (camera: CameraView) => void;
  discardSelfie: () => void;
  submitSelfie: () => void;
}

/** The steps of a verification: the server's gesture, the capture and the upload. */
export function useSelfie(onSubmitted: () => void): Selfie {
  const { run, isBusy } = useAction();
  const [uri, setUri] = useState<string>();
  const [issueGesture, issued] = api.useIssueGestureMutation();
  const [uploadSelfie] = api.useUploadSelfieMutation();

  useEffect(() => void issueGesture(), [issueGesture]);
  useEffect(() => (uri ? () => deleteLocalFile(uri) : undefined), [uri]);

  const sendSelfie = async (): Promise<void> => {
    const request = uploadSelfie({ uri: uri ?? '' });
    if (getErrorCode((await request).error) === 'gesture_expired') {
      setUri(undefined);
      void issueGesture();
    }
    await request.unwrap();
    onSubmitted();
  };
  return {
    gesture: issued.data?.gesture,
    gestureError: issued.error,
    requestGesture: () => void issueGesture(),
    uri,
    isBusy,
    captureSelfie: (camera) =>
      run(async () => setUri(await convertForUpload(await camera.takePictureAsync()))),
    discardSelfie: () => setUri(undefined),
    submitSelfie: () => run(sendSelfie),
  };
}
