import {FILTERED_CONTENT_TAG} from './baseApi';
import {generatedApi} from './generated/client';

export const {useGetDigestQuery} = generatedApi.enhanceEndpoints({
  endpoints: {getDigest: {providesTags: [FILTERED_CONTENT_TAG]}},
});
