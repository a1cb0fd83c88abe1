import {FILTERED_CONTENT_TAG} from './baseApi';
import {generatedApi} from './generated/client';

export const {useSearchContentQuery} = generatedApi.enhanceEndpoints({
  endpoints: {searchContent: {providesTags: [FILTERED_CONTENT_TAG]}},
});
