// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from 'data/api/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: queryArg => ({
        url: `/articles/${encodeURIComponent(String(queryArg.articleId))}`,
      }),
    }),
    getArticleDiscussion: build.query<
      GetArticleDiscussionApiResponse,
      GetArticleDiscussionApiArg
    >({
      query: queryArg => ({
        url: `/articles/${encodeURIComponent(String(queryArg.articleId))}/discussion`,
      }),
    }),
    listArticleTags: build.query<
      ListArticleTagsApiResponse,
      ListArticleTagsApiArg
    >({
      query: queryArg => ({
        url: `/articles/${encodeURIComponent(String(queryArg.articleId))}/tags`,
      }),
    }),
    requestSignInCode: build.mutation<
      RequestSignInCodeApiResponse,
      RequestSignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/request`,
        method: 'POST',
        body: queryArg.signInCodeRequest,
      }),
    }),
    signOutMember: build.mutation<
      SignOutMemberApiResponse,
      SignOutMemberApiArg
    >({
      query: queryArg => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg.signOutRequest,
      }),
    }),
    verifySignInCode: build.mutation<
      VerifySignInCodeApiResponse,
      VerifySignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerificationRequest,
      }),
    }),
    getCluster: build.query<GetClusterApiResponse, GetClusterApiArg>({
      query: queryArg => ({
        url: `/clusters/${encodeURIComponent(String(queryArg.clusterId))}`,
      }),
    }),
    createComment: build.mutation<
      CreateCommentApiResponse,
      CreateCommentApiArg
    >({
      query: queryArg => ({
        url: `/comments`,
        method: 'POST',
        body: queryArg.createCommentRequest,
      }),
    }),
    deleteComment: build.mutation<
      DeleteCommentApiResponse,
      DeleteCommentApiArg
    >({
      query: queryArg => ({
        url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        method: 'DELETE',
      }),
    }),
    editComment: build.mutation<EditCommentApiResponse, EditCommentApiArg>({
      query: queryArg => ({
        url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        method: 'PATCH',
        body: queryArg.editCommentRequest,
      }),
    }),
    getDigest: build.query<GetDigestApiResponse, GetDigestApiArg>({
      query: queryArg => ({
        url: `/digest`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
      query: queryArg => ({
        url: `/feed`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          sort: queryArg.sort,
          kind: queryArg.kind,
          topicId: queryArg.topicId,
          sourceId: queryArg.sourceId,
        },
      }),
    }),
    sendFeedback: build.mutation<SendFeedbackApiResponse, SendFeedbackApiArg>({
      query: queryArg => ({
        url: `/feedback`,
        method: 'POST',
        body: queryArg.feedbackRequest,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    getBrokerHealth: build.query<
      GetBrokerHealthApiResponse,
      GetBrokerHealthApiArg
    >({
      query: () => ({url: `/health/broker`}),
    }),
    getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'DELETE',
        params: {
          eraseContent: queryArg.eraseContent,
        },
      }),
    }),
    getOwnProfile: build.query<GetOwnProfileApiResponse, GetOwnProfileApiArg>({
      query: () => ({url: `/me`}),
    }),
    updateOwnProfile: build.mutation<
      UpdateOwnProfileApiResponse,
      UpdateOwnProfileApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.profileUpdateRequest,
      }),
    }),
    listBlockedMembers: build.query<
      ListBlockedMembersApiResponse,
      ListBlockedMembersApiArg
    >({
      query: () => ({url: `/me/blocks`}),
    }),
    unblockMember: build.mutation<
      UnblockMemberApiResponse,
      UnblockMemberApiArg
    >({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.memberId))}`,
        method: 'DELETE',
      }),
    }),
    blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.memberId))}`,
        method: 'PUT',
      }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({url: `/me/export`}),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.mediaUploadRequest,
      }),
    }),
    downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg.mediaId))}.jpg`,
      }),
    }),
    getMemberProfile: build.query<
      GetMemberProfileApiResponse,
      GetMemberProfileApiArg
    >({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
      }),
    }),
    listMemberComments: build.query<
      ListMemberCommentsApiResponse,
      ListMemberCommentsApiArg
    >({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.memberId))}/comments`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listMemberPosts: build.query<
      ListMemberPostsApiResponse,
      ListMemberPostsApiArg
    >({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.memberId))}/posts`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    dismissReports: build.mutation<
      DismissReportsApiResponse,
      DismissReportsApiArg
    >({
      query: queryArg => ({
        url: `/moderation/dismiss`,
        method: 'POST',
        body: queryArg.targetRequest,
      }),
    }),
    listHiddenItems: build.query<
      ListHiddenItemsApiResponse,
      ListHiddenItemsApiArg
    >({
      query: queryArg => ({
        url: `/moderation/hidden`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    hideItem: build.mutation<HideItemApiResponse, HideItemApiArg>({
      query: queryArg => ({
        url: `/moderation/hide`,
        method: 'POST',
        body: queryArg.targetRequest,
      }),
    }),
    getModeratedMember: build.query<
      GetModeratedMemberApiResponse,
      GetModeratedMemberApiArg
    >({
      query: queryArg => ({
        url: `/moderation/members/${encodeURIComponent(String(queryArg.memberId))}`,
      }),
    }),
    resetMemberAvatar: build.mutation<
      ResetMemberAvatarApiResponse,
      ResetMemberAvatarApiArg
    >({
      query: queryArg => ({
        url: `/moderation/members/${encodeURIComponent(String(queryArg.memberId))}/avatar`,
        method: 'DELETE',
      }),
    }),
    resetMemberName: build.mutation<
      ResetMemberNameApiResponse,
      ResetMemberNameApiArg
    >({
      query: queryArg => ({
        url: `/moderation/members/${encodeURIComponent(String(queryArg.memberId))}/name`,
        method: 'DELETE',
      }),
    }),
    liftSuspension: build.mutation<
      LiftSuspensionApiResponse,
      LiftSuspensionApiArg
    >({
      query: queryArg => ({
        url: `/moderation/members/${encodeURIComponent(String(queryArg.memberId))}/suspension`,
        method: 'DELETE',
      }),
    }),
    suspendMember: build.mutation<
      SuspendMemberApiResponse,
      SuspendMemberApiArg
    >({
      query: queryArg => ({
        url: `/moderation/members/${encodeURIComponent(String(queryArg.memberId))}/suspension`,
        method: 'PUT',
        body: queryArg.suspendMemberRequest,
      }),
    }),
    listReportedItems: build.query<
      ListReportedItemsApiResponse,
      ListReportedItemsApiArg
    >({
      query: queryArg => ({
        url: `/moderation/queue`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    restoreItem: build.mutation<RestoreItemApiResponse, RestoreItemApiArg>({
      query: queryArg => ({
        url: `/moderation/restore`,
        method: 'POST',
        body: queryArg.targetRequest,
      }),
    }),
    listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
      query: queryArg => ({
        url: `/posts`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          sort: queryArg.sort,
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: queryArg => ({
        url: `/posts`,
        method: 'POST',
        body: queryArg.createPostRequest,
      }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        method: 'DELETE',
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
      }),
    }),
    editPost: build.mutation<EditPostApiResponse, EditPostApiArg>({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        method: 'PATCH',
        body: queryArg.editPostRequest,
      }),
    }),
    listPostComments: build.query<
      ListPostCommentsApiResponse,
      ListPostCommentsApiArg
    >({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          sort: queryArg.sort,
        },
      }),
    }),
    withdrawUpvote: build.mutation<
      WithdrawUpvoteApiResponse,
      WithdrawUpvoteApiArg
    >({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/upvote`,
        method: 'DELETE',
      }),
    }),
    addUpvote: build.mutation<AddUpvoteApiResponse, AddUpvoteApiArg>({
      query: queryArg => ({
        url: `/posts/${encodeURIComponent(String(queryArg.postId))}/upvote`,
        method: 'PUT',
      }),
    }),
    getPreferences: build.query<
      GetPreferencesApiResponse,
      GetPreferencesApiArg
    >({
      query: () => ({url: `/prefs`}),
    }),
    updatePreferences: build.mutation<
      UpdatePreferencesApiResponse,
      UpdatePreferencesApiArg
    >({
      query: queryArg => ({
        url: `/prefs`,
        method: 'PUT',
        body: queryArg.preferencesRequest,
      }),
    }),
    verifyPurchase: build.mutation<
      VerifyPurchaseApiResponse,
      VerifyPurchaseApiArg
    >({
      query: queryArg => ({
        url: `/purchases/verify`,
        method: 'POST',
        body: queryArg.verifyPurchaseRequest,
      }),
    }),
    registerPushToken: build.mutation<
      RegisterPushTokenApiResponse,
      RegisterPushTokenApiArg
    >({
      query: queryArg => ({
        url: `/push/token`,
        method: 'PUT',
        body: queryArg.registerPushTokenRequest,
      }),
    }),
    deletePushToken: build.mutation<
      DeletePushTokenApiResponse,
      DeletePushTokenApiArg
    >({
      query: queryArg => ({
        url: `/push/token/delete`,
        method: 'POST',
        body: queryArg.deletePushTokenRequest,
      }),
    }),
    getVapidKey: build.query<GetVapidKeyApiResponse, GetVapidKeyApiArg>({
      query: () => ({url: `/push/vapid-key`}),
    }),
    checkReachability: build.query<
      CheckReachabilityApiResponse,
      CheckReachabilityApiArg
    >({
      query: () => ({url: `/reachability`}),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.createReportRequest,
      }),
    }),
    listScores: build.query<ListScoresApiResponse, ListScoresApiArg>({
      query: queryArg => ({
        url: `/scores`,
        params: {
          view: queryArg.view,
          timeZone: queryArg.timeZone,
          region: queryArg.region,
        },
      }),
    }),
    listFeaturedMatches: build.query<
      ListFeaturedMatchesApiResponse,
      ListFeaturedMatchesApiArg
    >({
      query: () => ({url: `/scores/featured`}),
    }),
    searchContent: build.query<SearchContentApiResponse, SearchContentApiArg>({
      query: queryArg => ({
        url: `/search`,
        params: {
          q: queryArg.q,
          limit: queryArg.limit,
        },
      }),
    }),
    listSources: build.query<ListSourcesApiResponse, ListSourcesApiArg>({
      query: () => ({url: `/sources`}),
    }),
    applyTag: build.mutation<ApplyTagApiResponse, ApplyTagApiArg>({
      query: queryArg => ({
        url: `/tags`,
        method: 'POST',
        body: queryArg.applyTagRequest,
      }),
    }),
    listTopics: build.query<ListTopicsApiResponse, ListTopicsApiArg>({
      query: queryArg => ({
        url: `/topics`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          q: queryArg.q,
          type: queryArg['type'],
          ids: queryArg.ids,
        },
      }),
    }),
    getTopic: build.query<GetTopicApiResponse, GetTopicApiArg>({
      query: queryArg => ({
        url: `/topics/${encodeURIComponent(String(queryArg.topicId))}`,
      }),
    }),
    getCurrentEdition: build.query<
      GetCurrentEditionApiResponse,
      GetCurrentEditionApiArg
    >({
      query: queryArg => ({
        url: `/topics/${encodeURIComponent(String(queryArg.topicId))}/edition`,
      }),
    }),
    getPlayerMatches: build.query<
      GetPlayerMatchesApiResponse,
      GetPlayerMatchesApiArg
    >({
      query: queryArg => ({
        url: `/topics/${encodeURIComponent(String(queryArg.topicId))}/matches`,
      }),
    }),
    getDraw: build.query<GetDrawApiResponse, GetDrawApiArg>({
      query: queryArg => ({
        url: `/tournaments/${encodeURIComponent(String(queryArg.tournamentId))}/draw`,
        params: {
          eventType: queryArg.eventType,
        },
      }),
    }),
    castVote: build.mutation<CastVoteApiResponse, CastVoteApiArg>({
      query: queryArg => ({
        url: `/votes`,
        method: 'POST',
        body: queryArg.castVoteRequest,
      }),
    }),
    getWidget: build.query<GetWidgetApiResponse, GetWidgetApiArg>({
      query: queryArg => ({
        url: `/widget`,
        params: {
          spoilerFree: queryArg.spoilerFree,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetArticleApiResponse =
  /** status 200 Successful response */ ArticleDetailSchema;
export type GetArticleApiArg = {
  articleId: string;
};
export type GetArticleDiscussionApiResponse =
  /** status 200 Successful response */ DiscussionSchema;
export type GetArticleDiscussionApiArg = {
  articleId: string;
};
export type ListArticleTagsApiResponse =
  /** status 200 Successful response */ ArticleTagListSchema;
export type ListArticleTagsApiArg = {
  articleId: string;
};
export type RequestSignInCodeApiResponse =
  /** status 200 Successful response */ SignInChallengeSchema;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type SignOutMemberApiResponse = unknown;
export type SignOutMemberApiArg = {
  signOutRequest: SignOutRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 Successful response */ SessionSchema;
export type VerifySignInCodeApiArg = {
  codeVerificationRequest: CodeVerificationRequest;
};
export type GetClusterApiResponse =
  /** status 200 Successful response */ ClusterSchema;
export type GetClusterApiArg = {
  clusterId: string;
};
export type CreateCommentApiResponse =
  /** status 201 Successful response */ CommentSchema;
export type CreateCommentApiArg = {
  createCommentRequest: CreateCommentRequest;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type EditCommentApiResponse =
  /** status 200 Successful response */ CommentSchema;
export type EditCommentApiArg = {
  commentId: string;
  editCommentRequest: EditCommentRequest;
};
export type GetDigestApiResponse =
  /** status 200 Successful response */ DigestSchema;
export type GetDigestApiArg = {
  since?: string | null;
};
export type ListFeedApiResponse =
  /** status 200 Successful response */ FeedPageSchema;
export type ListFeedApiArg = {
  limit?: number;
  cursor?: string;
  sort?: FeedSort;
  kind?: ArticleKind | null;
  topicId?: string | null;
  sourceId?: string | null;
};
export type SendFeedbackApiResponse =
  /** status 201 Successful response */ FeedbackSchema;
export type SendFeedbackApiArg = {
  feedbackRequest: FeedbackRequest;
};
export type GetHealthApiResponse =
  /** status 200 Successful response */ HealthSchema;
export type GetHealthApiArg = void;
export type GetBrokerHealthApiResponse =
  /** status 200 Successful response */ HealthSchema;
export type GetBrokerHealthApiArg = void;
export type GetMatchApiResponse =
  /** status 200 Successful response */ MatchDetailSchema;
export type GetMatchApiArg = {
  matchId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  eraseContent?: boolean;
};
export type GetOwnProfileApiResponse =
  /** status 200 Successful response */ OwnProfileSchema;
export type GetOwnProfileApiArg = void;
export type UpdateOwnProfileApiResponse =
  /** status 200 Successful response */ OwnProfileSchema;
export type UpdateOwnProfileApiArg = {
  profileUpdateRequest: ProfileUpdateRequest;
};
export type ListBlockedMembersApiResponse =
  /** status 200 Successful response */ BlockedMemberListSchema;
export type ListBlockedMembersApiArg = void;
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
  memberId: string;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  memberId: string;
};
export type ExportAccountApiResponse =
  /** status 200 Successful response */ AccountExportSchema;
export type ExportAccountApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful response */ UploadedMediaSchema;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type DownloadMediaApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadMediaApiArg = {
  mediaId: string;
};
export type GetMemberProfileApiResponse =
  /** status 200 Successful response */ MemberProfileSchema;
export type GetMemberProfileApiArg = {
  memberId: string;
};
export type ListMemberCommentsApiResponse =
  /** status 200 Successful response */ MemberCommentPageSchema;
export type ListMemberCommentsApiArg = {
  memberId: string;
  limit?: number;
  cursor?: string;
};
export type ListMemberPostsApiResponse =
  /** status 200 Successful response */ PostPageSchema;
export type ListMemberPostsApiArg = {
  memberId: string;
  limit?: number;
  cursor?: string;
};
export type DismissReportsApiResponse = unknown;
export type DismissReportsApiArg = {
  targetRequest: TargetRequest;
};
export type ListHiddenItemsApiResponse =
  /** status 200 Successful response */ ModerationPageSchema;
export type ListHiddenItemsApiArg = {
  limit?: number;
  cursor?: string;
};
export type HideItemApiResponse = unknown;
export type HideItemApiArg = {
  targetRequest: TargetRequest;
};
export type GetModeratedMemberApiResponse =
  /** status 200 Successful response */ ModeratedMemberSchema;
export type GetModeratedMemberApiArg = {
  memberId: string;
};
export type ResetMemberAvatarApiResponse =
  /** status 200 Successful response */ ModeratedMemberSchema;
export type ResetMemberAvatarApiArg = {
  memberId: string;
};
export type ResetMemberNameApiResponse =
  /** status 200 Successful response */ ModeratedMemberSchema;
export type ResetMemberNameApiArg = {
  memberId: string;
};
export type LiftSuspensionApiResponse =
  /** status 200 Successful response */ ModeratedMemberSchema;
export type LiftSuspensionApiArg = {
  memberId: string;
};
export type SuspendMemberApiResponse =
  /** status 200 Successful response */ ModeratedMemberSchema;
export type SuspendMemberApiArg = {
  memberId: string;
  suspendMemberRequest: SuspendMemberRequest;
};
export type ListReportedItemsApiResponse =
  /** status 200 Successful response */ ModerationPageSchema;
export type ListReportedItemsApiArg = {
  limit?: number;
  cursor?: string;
};
export type RestoreItemApiResponse = unknown;
export type RestoreItemApiArg = {
  targetRequest: TargetRequest;
};
export type ListPostsApiResponse =
  /** status 200 Successful response */ PostPageSchema;
export type ListPostsApiArg = {
  limit?: number;
  cursor?: string;
  sort?: PostSort;
};
export type CreatePostApiResponse =
  /** status 201 Successful response */ PostSchema;
export type CreatePostApiArg = {
  createPostRequest: CreatePostRequest;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type GetPostApiResponse =
  /** status 200 Successful response */ PostSchema;
export type GetPostApiArg = {
  postId: string;
};
export type EditPostApiResponse =
  /** status 200 Successful response */ PostSchema;
export type EditPostApiArg = {
  postId: string;
  editPostRequest: EditPostRequest;
};
export type ListPostCommentsApiResponse =
  /** status 200 Successful response */ CommentPageSchema;
export type ListPostCommentsApiArg = {
  postId: string;
  limit?: number;
  cursor?: string;
  sort?: CommentSort;
};
export type WithdrawUpvoteApiResponse =
  /** status 200 Successful response */ UpvoteStateSchema;
export type WithdrawUpvoteApiArg = {
  postId: string;
};
export type AddUpvoteApiResponse =
  /** status 200 Successful response */ UpvoteStateSchema;
export type AddUpvoteApiArg = {
  postId: string;
};
export type GetPreferencesApiResponse =
  /** status 200 Successful response */ UserPrefsSchema;
export type GetPreferencesApiArg = void;
export type UpdatePreferencesApiResponse =
  /** status 200 Successful response */ UserPrefsSchema;
export type UpdatePreferencesApiArg = {
  preferencesRequest: PreferencesRequest;
};
export type VerifyPurchaseApiResponse =
  /** status 200 Successful response */ PurchaseVerificationSchema;
export type VerifyPurchaseApiArg = {
  verifyPurchaseRequest: VerifyPurchaseRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  registerPushTokenRequest: RegisterPushTokenRequest;
};
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = {
  deletePushTokenRequest: DeletePushTokenRequest;
};
export type GetVapidKeyApiResponse =
  /** status 200 Successful response */ VapidKeySchema;
export type GetVapidKeyApiArg = void;
export type CheckReachabilityApiResponse = unknown;
export type CheckReachabilityApiArg = void;
export type CreateReportApiResponse =
  /** status 201 Successful response */ ReportSchema;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type ListScoresApiResponse =
  /** status 200 Successful response */ ScoreboardSchema;
export type ListScoresApiArg = {
  view?: ScoreboardView;
  timeZone?: string;
  region?: string;
};
export type ListFeaturedMatchesApiResponse =
  /** status 200 Successful response */ FeaturedMatchesSchema;
export type ListFeaturedMatchesApiArg = void;
export type SearchContentApiResponse =
  /** status 200 Successful response */ SearchResultsSchema;
export type SearchContentApiArg = {
  q: string;
  limit?: number;
};
export type ListSourcesApiResponse =
  /** status 200 Successful response */ SourceListSchema;
export type ListSourcesApiArg = void;
export type ApplyTagApiResponse =
  /** status 200 Successful response */ ArticleTagListSchema;
export type ApplyTagApiArg = {
  applyTagRequest: ApplyTagRequest;
};
export type ListTopicsApiResponse =
  /** status 200 Successful response */ TopicListSchema;
export type ListTopicsApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
  type?: TopicType | null;
  ids?: string | null;
};
export type GetTopicApiResponse =
  /** status 200 Successful response */ TopicSchema;
export type GetTopicApiArg = {
  topicId: string;
};
export type GetCurrentEditionApiResponse =
  /** status 200 Successful response */ CurrentEditionSchema;
export type GetCurrentEditionApiArg = {
  topicId: string;
};
export type GetPlayerMatchesApiResponse =
  /** status 200 Successful response */ PlayerMatchesSchema;
export type GetPlayerMatchesApiArg = {
  topicId: string;
};
export type GetDrawApiResponse =
  /** status 200 Successful response */ DrawSchema;
export type GetDrawApiArg = {
  tournamentId: string;
  eventType: MatchEventType;
};
export type CastVoteApiResponse =
  /** status 200 Successful response */ PollSchema;
export type CastVoteApiArg = {
  castVoteRequest: CastVoteRequest;
};
export type GetWidgetApiResponse =
  /** status 200 Successful response */ WidgetSchema;
export type GetWidgetApiArg = {
  spoilerFree?: boolean;
};
export type ArticleKind = 'article' | 'video';
export type SourceSummarySchema = {
  id: string;
  logoUrl: string | null;
  name: string;
};
export type Surface = 'hard' | 'clay' | 'grass' | 'indoor';
export type TopicType = 'player' | 'tournament' | 'tour' | 'theme';
export type TopicSchema = {
  aliases: string[];
  country: string | null;
  id: string;
  name: string;
  shortName: string;
  surface: Surface | null;
  tourTopicId: string | null;
  type: TopicType;
};
export type ArticleDetailSchema = {
  articleCount: number;
  clusterId: string;
  durationSec: number | null;
  excerpt: string;
  id: string;
  imageUrl: string | null;
  kind: ArticleKind;
  publishedAt: string;
  source: SourceSummarySchema;
  sourceCount: number;
  sourceId: string;
  surface: Surface | null;
  title: string;
  topicIds: string[];
  topics: TopicSchema[];
  url: string;
  videoUrl: string | null;
};
export type ErrorResponseSchema = {
  field: string | null;
  message: string;
};
export type DiscussionSchema = {
  commentCount: number;
  postId: string | null;
};
export type ArticleTagSchema = {
  hasApplied: boolean;
  isAccepted: boolean;
  memberCount: number;
  topic: TopicSchema;
};
export type ArticleTagListSchema = {
  items: ArticleTagSchema[];
  requiredMemberCount: number;
  topicIds: string[];
};
export type SignInChallengeSchema = {
  expiresAt: string;
  maxAttemptCount: number;
  resendAt: string;
};
export type SignInCodeRequest = {
  email: string;
};
export type SignOutRequest = {
  /** The phone's push registration, to unlink from the member. */
  deviceId?: string | null;
};
export type MemberRole = 'member' | 'moderator';
export type AccountSchema = {
  avatarUrl: string | null;
  createdAt: string;
  displayName: string;
  email: string;
  /** True until the member chooses a display name. */
  hasGeneratedName: boolean;
  id: string;
  reputation: number;
  role: MemberRole;
  rulesAcceptedAt: string | null;
  suspendedUntil: string | null;
};
export type SessionSchema = {
  member: AccountSchema;
  token: string;
};
export type CodeVerificationRequest = {
  code: string;
  email: string;
};
export type ArticleSchema = {
  articleCount: number;
  clusterId: string;
  durationSec: number | null;
  excerpt: string;
  id: string;
  imageUrl: string | null;
  kind: ArticleKind;
  publishedAt: string;
  source: SourceSummarySchema;
  sourceCount: number;
  sourceId: string;
  surface: Surface | null;
  title: string;
  topicIds: string[];
  url: string;
  videoUrl: string | null;
};
export type ClusterSchema = {
  articleCount: number;
  articles: ArticleSchema[];
  id: string;
  leadArticleId: string | null;
  sourceCount: number;
  updatedAt: string;
};
export type MemberSummarySchema = {
  avatarUrl: string | null;
  displayName: string;
  id: string;
  reputation: number;
  role: MemberRole;
};
export type ContentStatus = 'visible' | 'hidden' | 'deleted';
export type CommentSchema = {
  author: MemberSummarySchema | null;
  authorId: string | null;
  body: string;
  createdAt: string;
  editableUntil: string | null;
  editedAt: string | null;
  id: string;
  isOwn: boolean;
  postId: string;
  status: ContentStatus;
};
export type CreateCommentRequest = {
  body: string;
  id?: string;
  postId: string;
};
export type EditCommentRequest = {
  body: string;
};
export type MatchEventType =
  | 'mens_singles'
  | 'womens_singles'
  | 'mens_doubles'
  | 'womens_doubles'
  | 'mixed_doubles';
export type GamePointsSchema = {
  a: string;
  b: string;
};
export type Side = 'a' | 'b' | 'none';
export type PointLabelType = 'break_point' | 'set_point' | 'match_point';
export type PointLabelSchema = {
  isBreakPoint: boolean;
  side: Side;
  type: PointLabelType;
};
export type MatchRound =
  | 'Q1'
  | 'Q2'
  | 'Q3'
  | 'Q4'
  | 'RR'
  | 'R128'
  | 'R64'
  | 'R32'
  | 'R16'
  | 'QF'
  | 'SF'
  | 'BR'
  | 'F';
export type ScoringFormat =
  | 'standard'
  | 'grand_slam'
  | 'advantage_final_set'
  | 'match_tiebreak'
  | 'no_ad_match_tiebreak'
  | 'short_sets';
export type SetScoreSchema = {
  a: number;
  b: number;
  tiebreak: number | null;
};
export type MatchPlayerSchema = {
  country: string | null;
  name: string;
  shortName: string;
  topicId: string;
};
export type MatchSideSchema = {
  players: MatchPlayerSchema[];
  seed: number | null;
};
export type StartTimeType = 'exact' | 'not_before' | 'date_only';
export type MatchStatus =
  'scheduled' | 'live' | 'suspended' | 'finished' | 'retired' | 'walkover';
export type TournamentCategory =
  | 'grand_slam'
  | 'olympics'
  | 'finals'
  | 'tour_1000'
  | 'team'
  | 'tour_500'
  | 'tour_250'
  | 'tour'
  | 'challenger'
  | 'itf'
  | 'other';
export type TournamentSummarySchema = {
  category: TournamentCategory;
  id: string;
  name: string;
  surface: Surface;
  topicId: string;
};
export type MatchSchema = {
  bestOf: number;
  court: string | null;
  drawIndex: number | null;
  eventType: MatchEventType;
  finishedAt: string | null;
  gamePoints: GamePointsSchema | null;
  id: string;
  playerA: string;
  playerB: string;
  pointLabel: PointLabelSchema | null;
  round: MatchRound;
  scoringFormat: ScoringFormat;
  server: Side;
  setWinners: Side[];
  sets: SetScoreSchema[];
  sideA: MatchSideSchema;
  sideB: MatchSideSchema;
  startTime: string;
  startTimeType: StartTimeType;
  status: MatchStatus;
  statusNote: string | null;
  topicIds: string[];
  tournament: TournamentSummarySchema;
  tournamentId: string;
  updatedAt: string;
  version: number;
  winner: Side;
};
export type DigestSchema = {
  articles: ArticleSchema[];
  generatedAt: string;
  results: MatchSchema[];
  since: string;
  upcomingMatches: MatchSchema[];
  videos: ArticleSchema[];
};
export type FeedPageSchema = {
  items: ArticleSchema[];
  nextCursor: string | null;
};
export type FeedSort = 'top' | 'latest';
export type FeedbackSchema = {
  appVersion: string;
  createdAt: string;
  id: string;
  memberId: string | null;
  message: string;
  screenshotUrl: string | null;
};
export type FeedbackRequest = {
  appVersion: string;
  id: string;
  message: string;
  screenshotUrl?: string | null;
};
export type HealthSchema = {
  status: 'ok';
};
export type HeadToHeadSchema = {
  since: string;
  winCountA: number;
  winCountB: number;
};
export type RecentResultSchema = {
  isWin: boolean;
  matchId: string;
  opponentName: string;
};
export type MatchDetailSchema = {
  headToHead: HeadToHeadSchema | null;
  match: MatchSchema;
  recentResultsA: RecentResultSchema[];
  recentResultsB: RecentResultSchema[];
  relatedArticles: ArticleSchema[];
};
export type BadgeRule =
  'reputation' | 'post_count' | 'comment_count' | 'tag_count' | 'upvote_count';
export type BadgeSchema = {
  description: string;
  earnedAt: string | null;
  id: string;
  name: string;
  progress: number;
  rule: BadgeRule;
  threshold: number;
};
export type OwnProfileSchema = {
  avatarUrl: string | null;
  badges: BadgeSchema[];
  commentCount: number;
  createdAt: string;
  displayName: string;
  email: string;
  /** True until the member chooses a display name. */
  hasGeneratedName: boolean;
  id: string;
  postCount: number;
  reputation: number;
  role: MemberRole;
  rulesAcceptedAt: string | null;
  suspendedUntil: string | null;
};
export type ProfileUpdateRequest = {
  acceptRules?: boolean;
  avatarUrl?: string | null;
  displayName?: string | null;
};
export type BlockedMemberListSchema = {
  items: MemberSummarySchema[];
};
export type ExportedCommentSchema = {
  body: string;
  createdAt: string;
  editedAt: string | null;
  id: string;
  postId: string;
  status: ContentStatus;
};
export type ExportedPollVoteSchema = {
  createdAt: string;
  optionId: string;
  postId: string;
};
export type PostType = 'story' | 'poll';
export type ExportedPostSchema = {
  body: string;
  createdAt: string;
  editedAt: string | null;
  id: string;
  imageUrls: string[];
  linkedArticleId: string | null;
  pollOptionTexts: string[];
  status: ContentStatus;
  title: string;
  type: PostType;
};
export type ExportedUpvoteSchema = {
  createdAt: string;
  postId: string;
};
export type PostsExportSchema = {
  comments: ExportedCommentSchema[];
  pollVotes: ExportedPollVoteSchema[];
  posts: ExportedPostSchema[];
  upvotes: ExportedUpvoteSchema[];
};
export type PushPlatform = 'ios' | 'android';
export type ExportedDeviceSchema = {
  isSpoilerFree: boolean;
  platform: PushPlatform;
  timeZone: string;
  updatedAt: string;
};
export type MediaStatus = 'unattached' | 'public' | 'restricted';
export type ExportedMediaSchema = {
  createdAt: string;
  status: MediaStatus;
  url: string;
};
export type ReportStatus = 'open' | 'actioned' | 'dismissed';
export type ReportTargetType = 'post' | 'comment' | 'profile';
export type ReportSchema = {
  createdAt: string;
  id: string;
  reason: string;
  status: ReportStatus;
  targetId: string;
  targetType: ReportTargetType;
};
export type ReportsExportSchema = {
  reports: ReportSchema[];
};
export type NotificationTogglesSchema = {
  matchResult: boolean;
  matchStart: boolean;
  prominent: boolean;
};
export type UserPrefsSchema = {
  adFree: boolean;
  blockedSourceIds: string[];
  blockedTopicIds: string[];
  followedTopicIds: string[];
  notify: NotificationTogglesSchema;
  /** The Unix epoch until the first write. */
  updatedAt: string;
  userId: string;
};
export type PurchaseStatus = 'active' | 'pending' | 'revoked';
export type PurchaseStore = 'app_store' | 'google_play';
export type ExportedPurchaseSchema = {
  status: PurchaseStatus;
  store: PurchaseStore;
  verifiedAt: string;
};
export type ReputationReason =
  'post' | 'comment' | 'tag_accepted' | 'upvote_received' | 'hidden_penalty';
export type ReputationEventSchema = {
  createdAt: string;
  points: number;
  reason: ReputationReason;
  target: string;
};
export type ReputationExportSchema = {
  badges: BadgeSchema[];
  events: ReputationEventSchema[];
};
export type ExportedTagSchema = {
  acceptedAt: string | null;
  articleId: string;
  createdAt: string;
  topicId: string;
};
export type TagsExportSchema = {
  tags: ExportedTagSchema[];
};
export type AccountExportSchema = {
  account: AccountSchema;
  blockedMembers: MemberSummarySchema[];
  community: PostsExportSchema;
  devices: ExportedDeviceSchema[];
  exportedAt: string;
  feedback: FeedbackSchema[];
  media: ExportedMediaSchema[];
  moderation: ReportsExportSchema;
  preferences: UserPrefsSchema;
  purchases: ExportedPurchaseSchema[];
  reputation: ReputationExportSchema;
  tagging: TagsExportSchema;
};
export type UploadedMediaSchema = {
  url: string;
};
export type MediaUploadRequest = {
  file: Blob;
};
export type MemberProfileSchema = {
  avatarUrl: string | null;
  badges: BadgeSchema[];
  commentCount: number;
  createdAt: string;
  displayName: string;
  id: string;
  /** Whether the viewer has blocked this member. */
  isBlocked: boolean;
  postCount: number;
  reputation: number;
  role: MemberRole;
  /** Null unless the viewer is a moderator. */
  suspendedUntil: string | null;
};
export type MemberCommentSchema = {
  author: MemberSummarySchema | null;
  authorId: string | null;
  body: string;
  createdAt: string;
  editableUntil: string | null;
  editedAt: string | null;
  id: string;
  isOwn: boolean;
  postId: string;
  postTitle: string | null;
  status: ContentStatus;
};
export type MemberCommentPageSchema = {
  items: MemberCommentSchema[];
  nextCursor: string | null;
};
export type PollOptionSchema = {
  id: string;
  percentage: number;
  text: string;
  voteCount: number;
};
export type PollSchema = {
  closesAt: string;
  isClosed: boolean;
  options: PollOptionSchema[];
  voteCount: number;
  votedOptionId: string | null;
};
export type PostSchema = {
  author: MemberSummarySchema | null;
  authorId: string | null;
  body: string;
  commentCount: number;
  createdAt: string;
  editableUntil: string | null;
  editedAt: string | null;
  hasUpvoted: boolean;
  id: string;
  imageUrls: string[];
  isOwn: boolean;
  linkedArticle: ArticleSchema | null;
  linkedArticleId: string | null;
  poll: PollSchema | null;
  score: number;
  status: ContentStatus;
  title: string;
  type: PostType;
};
export type PostPageSchema = {
  items: PostSchema[];
  nextCursor: string | null;
};
export type TargetRequest = {
  targetId: string;
  targetType: ReportTargetType;
};
export type ModeratedMemberSchema = {
  avatarUrl: string | null;
  displayName: string;
  id: string;
  reputation: number;
  role: MemberRole;
  suspendedUntil: string | null;
};
export type TextSnapshotSchema = {
  body: string;
  pollOptions: string[];
  title: string;
};
export type ReportReasonSchema = {
  reason: string;
  reportCount: number;
};
export type ModerationItemSchema = {
  author: ModeratedMemberSchema | null;
  currentText: TextSnapshotSchema;
  hiddenAt: string | null;
  imageUrls: string[];
  postId: string | null;
  reasons: ReportReasonSchema[];
  reportCount: number;
  reportedAt: string | null;
  reportedTexts: TextSnapshotSchema[];
  targetId: string;
  targetType: ReportTargetType;
};
export type ModerationPageSchema = {
  items: ModerationItemSchema[];
  nextCursor: string | null;
};
export type SuspendMemberRequest = {
  until: string;
};
export type PostSort = 'new' | 'top';
export type CreatePostRequest = {
  body?: string;
  id?: string;
  imageUrls?: string[];
  linkedArticleId?: string | null;
  pollOptions?: string[] | null;
  title: string;
  type: PostType;
};
export type EditPostRequest = {
  body?: string | null;
  imageUrls?: string[] | null;
  pollOptions?: string[] | null;
  title?: string | null;
};
export type CommentPageSchema = {
  items: CommentSchema[];
  nextCursor: string | null;
};
export type CommentSort = 'oldest' | 'newest';
export type UpvoteStateSchema = {
  hasUpvoted: boolean;
  score: number;
};
export type NotificationTogglesRequest = {
  matchResult: boolean;
  matchStart: boolean;
  prominent: boolean;
};
export type PreferencesRequest = {
  blockedSourceIds: string[];
  blockedTopicIds: string[];
  followedTopicIds: string[];
  notify: NotificationTogglesRequest;
  updatedAt: string;
};
export type PurchaseVerificationSchema = {
  adFree: boolean;
  status: PurchaseStatus;
};
export type VerifyPurchaseRequest = {
  receipt: string;
  store: PurchaseStore;
};
export type WebPushKeysRequest = {
  authSecret: string;
  publicKey: string;
};
export type RegisterPushTokenRequest = {
  deviceId: string;
  followedPlayerIds: string[];
  isSpoilerFree: boolean;
  notify: NotificationTogglesRequest;
  platform: PushPlatform;
  timeZone: string;
  /** An APNs token in hex, or a Web Push endpoint. */
  token: string;
  webPushKeys?: WebPushKeysRequest | null;
};
export type DeletePushTokenRequest = {
  deviceId: string;
};
export type VapidKeySchema = {
  publicKey: string;
};
export type CreateReportRequest = {
  reason: string;
  targetId: string;
  targetType: ReportTargetType;
};
export type TournamentStatus = 'upcoming' | 'live' | 'finished';
export type TournamentTour = 'men' | 'women' | 'mixed';
export type TournamentMatchesSchema = {
  category: TournamentCategory;
  city: string | null;
  country: string | null;
  endDate: string;
  id: string;
  matches: MatchSchema[];
  name: string;
  startDate: string;
  status: TournamentStatus;
  surface: Surface;
  topicId: string;
  tour: TournamentTour;
};
export type ScoreboardSchema = {
  activeTournamentIds: string[];
  liveCount: number;
  tournaments: TournamentMatchesSchema[];
};
export type ScoreboardView = 'live' | 'today' | 'upcoming' | 'results';
export type FeaturedMatchesSchema = {
  items: MatchSchema[];
};
export type SearchResultsSchema = {
  articles: ArticleSchema[];
  players: TopicSchema[];
  tournaments: TopicSchema[];
  videos: ArticleSchema[];
};
export type SourceKind = 'web' | 'video';
export type SourceSchema = {
  active: boolean;
  feedUrl: string;
  id: string;
  kind: SourceKind;
  logoUrl: string | null;
  name: string;
};
export type SourceListSchema = {
  items: SourceSchema[];
};
export type ApplyTagRequest = {
  articleId: string;
  topicId: string;
};
export type TopicListSchema = {
  items: TopicSchema[];
  nextCursor: string | null;
};
export type CurrentEditionSchema = {
  drawEventTypes: MatchEventType[];
  tournament: TournamentMatchesSchema | null;
};
export type PlayerMatchesSchema = {
  currentMatch: MatchSchema | null;
  recentResults: MatchSchema[];
};
export type DrawRoundSchema = {
  round: MatchRound;
  slots: (MatchSchema | null)[];
};
export type DrawSchema = {
  eventType: MatchEventType;
  isProvisional: boolean;
  rounds: DrawRoundSchema[];
};
export type CastVoteRequest = {
  optionId: string;
  postId: string;
};
export type WidgetHeadlineSchema = {
  deepLink: string;
  id: string;
  sourceName: string;
  title: string;
};
export type WidgetSetSchema = {
  games: number;
  isLost: boolean;
  tiebreak: number | null;
};
export type WidgetSideSchema = {
  flag: string | null;
  isServing: boolean;
  name: string;
  seed: number | null;
  sets: WidgetSetSchema[];
};
export type WidgetMatchSchema = {
  caption: string;
  deepLink: string;
  id: string;
  isLive: boolean;
  sides: WidgetSideSchema[];
  startTime: string | null;
  startTimeType: StartTimeType;
  statusLabel: string;
};
export type WidgetSchema = {
  headlines: WidgetHeadlineSchema[];
  match: WidgetMatchSchema | null;
  updatedAt: string;
};
