import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getFormFile, saveArchive } from '@/services/files';
import { uploadForm } from '@/services/upload';

import { memberRemoved } from '../actions';
import type { Services } from '../services';
import { type RequestResult, sendAuthenticated, toFailure } from './baseQuery';
import type { MemberDetail, OwnPhoto, VerificationStatus } from './generated';
import { listsApi } from './lists';

const EXPORT_TIMEOUT_MS = 120_000;

interface ImageUpload {
  uri: string;
  clientId?: string;
  onProgress?: (fraction: number) => void;
}

async function uploadImage<Data>(
  path: string,
  { uri, clientId, onProgress }: ImageUpload,
  api: BaseQueryApi,
): Promise<RequestResult<Data>> {
  const form = new FormData();
  if (clientId) form.append('clientId', clientId);
  form.append('image', await getFormFile(uri));
  return sendAuthenticated<Data>(api, async (accessToken) => {
    const { status, body } = await uploadForm({
      url: (api.extra as Services).apiUrl + path,
      form,
      accessToken,
      onProgress,
    });
    return status >= 200 && status < 300 && body ? { data: body as Data } : toFailure(body);
  });
}

/** The operations that need more than the generated JSON request. */
export const overridesApi = listsApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhotoFile: build.mutation<OwnPhoto, ImageUpload>({
      queryFn: (upload, api) => uploadImage<OwnPhoto>('/photos', upload, api),
    }),
    uploadSelfie: build.mutation<VerificationStatus, ImageUpload>({
      queryFn: (upload, api) => uploadImage<VerificationStatus>('/me/verification', upload, api),
      invalidatesTags: ['Verification'],
    }),
    saveExport: build.mutation<null, void>({
      async queryFn(_, _api, _options, baseQuery) {
        const { data, error } = await baseQuery({
          url: '/me/export',
          timeout: EXPORT_TIMEOUT_MS,
          responseHandler: (response) => (response.ok ? response.arrayBuffer() : response.json()),
        });
        if (error) return { error };
        await saveArchive('my-data.zip', new Uint8Array(data as ArrayBuffer));
        return { data: null };
      },
    }),
    // A 404 becomes null, because an error would leave the cached profile in place.
    findMember: build.query<MemberDetail | null, string>({
      async queryFn(userId, api, _options, baseQuery) {
        const result = (await baseQuery({ url: `/members/${userId}` })) as RequestResult<MemberDetail>;
        if (result.error?.code !== 'not_found') return result;
        api.dispatch(memberRemoved(userId));
        return { data: null };
      },
      providesTags: (_result, _error, userId) => [{ type: 'Member', id: userId }],
    }),
  }),
});
