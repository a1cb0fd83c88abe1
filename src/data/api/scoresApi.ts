import {FILTERED_CONTENT_TAG} from './baseApi';
import {generatedApi} from './generated/client';

export const scoresApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listFeaturedMatches: {providesTags: [FILTERED_CONTENT_TAG]},
    getMatch: {providesTags: [FILTERED_CONTENT_TAG]},
  },
});

export const {
  useGetCurrentEditionQuery,
  useGetDrawQuery,
  useGetMatchQuery,
  useGetPlayerMatchesQuery,
  useListFeaturedMatchesQuery,
  useListScoresQuery,
} = scoresApi;
