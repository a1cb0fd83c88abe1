import type {FormFile} from 'services/imagePicker';
import {generatedApi, type UploadedMedia} from './generated/client';

// A photo can need longer than other requests on a slow connection, and it reports progress.
const UPLOAD_TIMEOUT_MS = 60_000;

interface ImageUpload {
  file: FormFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

const mediaApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The generated endpoint would send JSON.
    uploadImage: build.mutation<UploadedMedia, ImageUpload>({
      query: ({file, onProgress}) => {
        const body = new FormData();
        body.append('file', file as Blob);
        return {
          url: '/media',
          method: 'POST',
          // Android rejects a multipart body that has axios's default content type.
          headers: {'Content-Type': 'multipart/form-data'},
          body,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress ?? 0),
        };
      },
    }),
  }),
});

export const {useUploadImageMutation} = mediaApi;
