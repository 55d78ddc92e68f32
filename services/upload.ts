/** A 300 KB photo takes 12 seconds at 200 kbit/s, and six can upload at once. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  url: string;
  form: FormData;
  accessToken: string | undefined;
  onProgress?: (fraction: number) => void;
}

/** Posts a form with XMLHttpRequest, because fetch reports no upload progress. Status 0 means no answer. */
export function uploadForm({
  url,
  form,
  accessToken,
  onProgress,
}: UploadOptions): Promise<{ status: number; body: unknown }> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => resolve({ status: request.status, body: request.response });
    request.send(form);
  });
}
