import {refetchQueries} from './baseApi';
import {buildAuthorizationHeader} from './baseQuery';
import {generatedApi, type SignOutRequest} from './generated/client';

/** Invalidate this after a change to the member's reputation, counts or badges. */
export const OWN_PROFILE_TAG = 'OwnProfile';

export const accountApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: [OWN_PROFILE_TAG],
    endpoints: {
      getOwnProfile: {providesTags: [OWN_PROFILE_TAG]},
      updateOwnProfile: {
        invalidatesTags: profile => (profile ? [OWN_PROFILE_TAG] : []),
        async onQueryStarted({profileUpdateRequest: request}, lifecycle) {
          const result = await lifecycle.queryFulfilled.catch(() => null);
          // Posts and comments include their author's name and avatar.
          if (result && ('displayName' in request || 'avatarUrl' in request)) {
            lifecycle.dispatch(refetchQueries());
          }
        },
      },
      exportAccount: {keepUnusedDataFor: 0},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // Takes the token as an argument, because it has already left the store.
      revokeSession: build.mutation<unknown, SignOutRequest & {token: string}>({
        query: ({token, ...body}) => ({
          url: '/auth/sign-out',
          method: 'POST',
          headers: buildAuthorizationHeader(token),
          body,
        }),
      }),
    }),
  });

export const {
  useDeleteAccountMutation,
  useGetOwnProfileQuery,
  useRequestSignInCodeMutation,
  useSendFeedbackMutation,
  useUpdateOwnProfileMutation,
  useVerifySignInCodeMutation,
} = accountApi;
