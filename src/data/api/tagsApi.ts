import {OWN_PROFILE_TAG} from './accountApi';
import {createArticleCacheTag} from './feedApi';
import {MEMBER_ACTIVITY_TAG, postsApi} from './postsApi';

const tagsApi = postsApi.enhanceEndpoints({
  endpoints: {
    listArticleTags: {
      providesTags: (_tagList, _error, {articleId}) => [
        createArticleCacheTag(articleId),
      ],
    },
    applyTag: {
      // Also after a failure: a 409 means that other members got the topic accepted first.
      invalidatesTags: (_tagList, _error, {applyTagRequest}) => [
        createArticleCacheTag(applyTagRequest.articleId),
        MEMBER_ACTIVITY_TAG,
        OWN_PROFILE_TAG,
      ],
      async onQueryStarted({applyTagRequest: {articleId}}, lifecycle) {
        const result = await lifecycle.queryFulfilled.catch(() => null);
        if (result) {
          lifecycle.dispatch(
            postsApi.util.updateQueryData(
              'listArticleTags',
              {articleId},
              () => result.data,
            ),
          );
        }
      },
    },
  },
});

export const {useApplyTagMutation, useListArticleTagsQuery} = tagsApi;
