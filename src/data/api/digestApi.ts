import {FILTERED_CONTENT_TAG} from './baseApi';
import {generatedApi} from './generated/client';

export const DIGEST_MAX_AGE_SEC = 300;

export const {useGetDigestQuery} = generatedApi.enhanceEndpoints({
  endpoints: {
    getDigest: {
      providesTags: [FILTERED_CONTENT_TAG],
      keepUnusedDataFor: DIGEST_MAX_AGE_SEC,
    },
  },
});
