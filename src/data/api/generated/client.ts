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
  /** status 200 Successful response */ ArticleDetail;
export type GetArticleApiArg = {
  articleId: string;
};
export type GetArticleDiscussionApiResponse =
  /** status 200 Successful response */ Discussion;
export type GetArticleDiscussionApiArg = {
  articleId: string;
};
export type ListArticleTagsApiResponse =
  /** status 200 Successful response */ ArticleTagList;
export type ListArticleTagsApiArg = {
  articleId: string;
};
export type RequestSignInCodeApiResponse =
  /** status 200 Successful response */ SignInChallenge;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type SignOutMemberApiResponse = unknown;
export type SignOutMemberApiArg = {
  signOutRequest: SignOutRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 Successful response */ Session;
export type VerifySignInCodeApiArg = {
  codeVerificationRequest: CodeVerificationRequest;
};
export type GetClusterApiResponse =
  /** status 200 Successful response */ Cluster;
export type GetClusterApiArg = {
  clusterId: string;
};
export type CreateCommentApiResponse =
  /** status 201 Successful response */ Comment;
export type CreateCommentApiArg = {
  createCommentRequest: CreateCommentRequest;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type EditCommentApiResponse =
  /** status 200 Successful response */ Comment;
export type EditCommentApiArg = {
  commentId: string;
  editCommentRequest: EditCommentRequest;
};
export type GetDigestApiResponse = /** status 200 Successful response */ Digest;
export type GetDigestApiArg = {
  since?: string | null;
};
export type ListFeedApiResponse =
  /** status 200 Successful response */ FeedPage;
export type ListFeedApiArg = {
  limit?: number;
  cursor?: string;
  sort?: FeedSort;
  kind?: ArticleKind | null;
  topicId?: string | null;
  sourceId?: string | null;
};
export type SendFeedbackApiResponse =
  /** status 201 Successful response */ Feedback;
export type SendFeedbackApiArg = {
  feedbackRequest: FeedbackRequest;
};
export type GetHealthApiResponse = /** status 200 Successful response */ Health;
export type GetHealthApiArg = void;
export type GetBrokerHealthApiResponse =
  /** status 200 Successful response */ Health;
export type GetBrokerHealthApiArg = void;
export type GetMatchApiResponse =
  /** status 200 Successful response */ MatchDetail;
export type GetMatchApiArg = {
  matchId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  eraseContent?: boolean;
};
export type GetOwnProfileApiResponse =
  /** status 200 Successful response */ OwnProfile;
export type GetOwnProfileApiArg = void;
export type UpdateOwnProfileApiResponse =
  /** status 200 Successful response */ OwnProfile;
export type UpdateOwnProfileApiArg = {
  profileUpdateRequest: ProfileUpdateRequest;
};
export type ListBlockedMembersApiResponse =
  /** status 200 Successful response */ BlockedMemberList;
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
  /** status 200 Successful response */ AccountExport;
export type ExportAccountApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful response */ UploadedMedia;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type DownloadMediaApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadMediaApiArg = {
  mediaId: string;
};
export type GetMemberProfileApiResponse =
  /** status 200 Successful response */ MemberProfile;
export type GetMemberProfileApiArg = {
  memberId: string;
};
export type ListMemberCommentsApiResponse =
  /** status 200 Successful response */ MemberCommentPage;
export type ListMemberCommentsApiArg = {
  memberId: string;
  limit?: number;
  cursor?: string;
};
export type ListMemberPostsApiResponse =
  /** status 200 Successful response */ PostPage;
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
  /** status 200 Successful response */ ModerationPage;
export type ListHiddenItemsApiArg = {
  limit?: number;
  cursor?: string;
};
export type HideItemApiResponse = unknown;
export type HideItemApiArg = {
  targetRequest: TargetRequest;
};
export type ResetMemberAvatarApiResponse =
  /** status 200 Successful response */ ModeratedMember;
export type ResetMemberAvatarApiArg = {
  memberId: string;
};
export type ResetMemberNameApiResponse =
  /** status 200 Successful response */ ModeratedMember;
export type ResetMemberNameApiArg = {
  memberId: string;
};
export type LiftSuspensionApiResponse =
  /** status 200 Successful response */ ModeratedMember;
export type LiftSuspensionApiArg = {
  memberId: string;
};
export type SuspendMemberApiResponse =
  /** status 200 Successful response */ ModeratedMember;
export type SuspendMemberApiArg = {
  memberId: string;
  suspendMemberRequest: SuspendMemberRequest;
};
export type ListReportedItemsApiResponse =
  /** status 200 Successful response */ ModerationPage;
export type ListReportedItemsApiArg = {
  limit?: number;
  cursor?: string;
};
export type RestoreItemApiResponse = unknown;
export type RestoreItemApiArg = {
  targetRequest: TargetRequest;
};
export type ListPostsApiResponse =
  /** status 200 Successful response */ PostPage;
export type ListPostsApiArg = {
  limit?: number;
  cursor?: string;
  sort?: PostSort;
};
export type CreatePostApiResponse = /** status 201 Successful response */ Post;
export type CreatePostApiArg = {
  createPostRequest: CreatePostRequest;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type GetPostApiResponse = /** status 200 Successful response */ Post;
export type GetPostApiArg = {
  postId: string;
};
export type EditPostApiResponse = /** status 200 Successful response */ Post;
export type EditPostApiArg = {
  postId: string;
  editPostRequest: EditPostRequest;
};
export type ListPostCommentsApiResponse =
  /** status 200 Successful response */ CommentPage;
export type ListPostCommentsApiArg = {
  postId: string;
  limit?: number;
  cursor?: string;
  sort?: CommentSort;
};
export type WithdrawUpvoteApiResponse =
  /** status 200 Successful response */ UpvoteState;
export type WithdrawUpvoteApiArg = {
  postId: string;
};
export type AddUpvoteApiResponse =
  /** status 200 Successful response */ UpvoteState;
export type AddUpvoteApiArg = {
  postId: string;
};
export type GetPreferencesApiResponse =
  /** status 200 Successful response */ UserPrefs;
export type GetPreferencesApiArg = void;
export type UpdatePreferencesApiResponse =
  /** status 200 Successful response */ UserPrefs;
export type UpdatePreferencesApiArg = {
  preferencesRequest: PreferencesRequest;
};
export type VerifyPurchaseApiResponse =
  /** status 200 Successful response */ PurchaseVerification;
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
  /** status 200 Successful response */ VapidKey;
export type GetVapidKeyApiArg = void;
export type CheckReachabilityApiResponse = unknown;
export type CheckReachabilityApiArg = void;
export type CreateReportApiResponse =
  /** status 201 Successful response */ Report;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type ListScoresApiResponse =
  /** status 200 Successful response */ Scoreboard;
export type ListScoresApiArg = {
  view?: ScoreboardView;
  timeZone?: string;
  region?: string;
};
export type ListFeaturedMatchesApiResponse =
  /** status 200 Successful response */ FeaturedMatches;
export type ListFeaturedMatchesApiArg = void;
export type SearchContentApiResponse =
  /** status 200 Successful response */ SearchResults;
export type SearchContentApiArg = {
  q: string;
  limit?: number;
};
export type ListSourcesApiResponse =
  /** status 200 Successful response */ SourceList;
export type ListSourcesApiArg = void;
export type ApplyTagApiResponse =
  /** status 200 Successful response */ ArticleTagList;
export type ApplyTagApiArg = {
  applyTagRequest: ApplyTagRequest;
};
export type ListTopicsApiResponse =
  /** status 200 Successful response */ TopicList;
export type ListTopicsApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
  type?: TopicType | null;
  ids?: string | null;
};
export type GetTopicApiResponse = /** status 200 Successful response */ Topic;
export type GetTopicApiArg = {
  topicId: string;
};
export type GetCurrentEditionApiResponse =
  /** status 200 Successful response */ CurrentEdition;
export type GetCurrentEditionApiArg = {
  topicId: string;
};
export type GetPlayerMatchesApiResponse =
  /** status 200 Successful response */ PlayerMatches;
export type GetPlayerMatchesApiArg = {
  topicId: string;
};
export type GetDrawApiResponse = /** status 200 Successful response */ Draw;
export type GetDrawApiArg = {
  tournamentId: string;
  eventType: MatchEventType;
};
export type CastVoteApiResponse = /** status 200 Successful response */ Poll;
export type CastVoteApiArg = {
  castVoteRequest: CastVoteRequest;
};
export type GetWidgetApiResponse = /** status 200 Successful response */ Widget;
export type GetWidgetApiArg = {
  spoilerFree?: boolean;
};
export type ArticleKind = 'article' | 'video';
export type SourceSummary = {
  id: string;
  logoUrl: string | null;
  name: string;
};
export type Surface = 'hard' | 'clay' | 'grass' | 'indoor';
export type TopicType = 'player' | 'tournament' | 'tour' | 'theme';
export type Topic = {
  aliases: string[];
  country: string | null;
  id: string;
  name: string;
  shortName: string;
  surface: Surface | null;
  tourTopicId: string | null;
  type: TopicType;
};
export type ArticleDetail = {
  articleCount: number;
  clusterId: string;
  durationSec: number | null;
  excerpt: string;
  id: string;
  imageUrl: string | null;
  kind: ArticleKind;
  publishedAt: string;
  source: SourceSummary;
  sourceCount: number;
  sourceId: string;
  surface: Surface | null;
  title: string;
  topicIds: string[];
  topics: Topic[];
  url: string;
  videoUrl: string | null;
};
export type ErrorResponse = {
  field: string | null;
  message: string;
};
export type Discussion = {
  commentCount: number;
  postId: string | null;
};
export type ArticleTag = {
  hasApplied: boolean;
  isAccepted: boolean;
  memberCount: number;
  topic: Topic;
};
export type ArticleTagList = {
  items: ArticleTag[];
  requiredMemberCount: number;
  topicIds: string[];
};
export type SignInChallenge = {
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
export type Account = {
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
export type Session = {
  member: Account;
  token: string;
};
export type CodeVerificationRequest = {
  code: string;
  email: string;
};
export type Article = {
  articleCount: number;
  clusterId: string;
  durationSec: number | null;
  excerpt: string;
  id: string;
  imageUrl: string | null;
  kind: ArticleKind;
  publishedAt: string;
  source: SourceSummary;
  sourceCount: number;
  sourceId: string;
  surface: Surface | null;
  title: string;
  topicIds: string[];
  url: string;
  videoUrl: string | null;
};
export type Cluster = {
  articleCount: number;
  articles: Article[];
  id: string;
  leadArticleId: string | null;
  sourceCount: number;
  updatedAt: string;
};
export type MemberSummary = {
  avatarUrl: string | null;
  displayName: string;
  id: string;
  reputation: number;
  role: MemberRole;
};
export type ContentStatus = 'visible' | 'hidden' | 'deleted';
export type Comment = {
  author: MemberSummary | null;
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
export type GamePoints = {
  a: string;
  b: string;
};
export type Side = 'a' | 'b' | 'none';
export type PointLabelType = 'break_point' | 'set_point' | 'match_point';
export type PointLabel = {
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
export type SetScore = {
  a: number;
  b: number;
  tiebreak: number | null;
};
export type MatchPlayer = {
  country: string | null;
  name: string;
  shortName: string;
  topicId: string;
};
export type MatchSide = {
  players: MatchPlayer[];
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
export type TournamentSummary = {
  category: TournamentCategory;
  id: string;
  name: string;
  surface: Surface;
  topicId: string;
};
export type Match = {
  bestOf: number;
  court: string | null;
  drawIndex: number | null;
  eventType: MatchEventType;
  finishedAt: string | null;
  gamePoints: GamePoints | null;
  id: string;
  playerA: string;
  playerB: string;
  pointLabel: PointLabel | null;
  round: MatchRound;
  scoringFormat: ScoringFormat;
  server: Side;
  setWinners: Side[];
  sets: SetScore[];
  sideA: MatchSide;
  sideB: MatchSide;
  startTime: string;
  startTimeType: StartTimeType;
  status: MatchStatus;
  statusNote: string | null;
  topicIds: string[];
  tournament: TournamentSummary;
  tournamentId: string;
  updatedAt: string;
  version: number;
  winner: Side;
};
export type Digest = {
  articles: Article[];
  generatedAt: string;
  results: Match[];
  since: string;
  upcomingMatches: Match[];
  videos: Article[];
};
export type FeedPage = {
  items: Article[];
  nextCursor: string | null;
};
export type FeedSort = 'top' | 'latest';
export type Feedback = {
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
export type Health = {
  status: 'ok';
};
export type HeadToHead = {
  since: string;
  winCountA: number;
  winCountB: number;
};
export type RecentResult = {
  isWin: boolean;
  matchId: string;
  opponentName: string;
};
export type MatchDetail = {
  headToHead: HeadToHead | null;
  match: Match;
  recentResultsA: RecentResult[];
  recentResultsB: RecentResult[];
  relatedArticles: Article[];
};
export type BadgeRule =
  'reputation' | 'post_count' | 'comment_count' | 'tag_count' | 'upvote_count';
export type Badge = {
  description: string;
  earnedAt: string | null;
  id: string;
  name: string;
  progress: number;
  rule: BadgeRule;
  threshold: number;
};
export type OwnProfile = {
  avatarUrl: string | null;
  badges: Badge[];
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
export type BlockedMemberList = {
  items: MemberSummary[];
};
export type ExportedComment = {
  body: string;
  createdAt: string;
  editedAt: string | null;
  id: string;
  postId: string;
  status: ContentStatus;
};
export type ExportedPollVote = {
  createdAt: string;
  optionId: string;
  postId: string;
};
export type PostType = 'story' | 'poll';
export type ExportedPost = {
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
export type ExportedUpvote = {
  createdAt: string;
  postId: string;
};
export type PostsExport = {
  comments: ExportedComment[];
  pollVotes: ExportedPollVote[];
  posts: ExportedPost[];
  upvotes: ExportedUpvote[];
};
export type PushPlatform = 'ios' | 'android';
export type ExportedDevice = {
  isSpoilerFree: boolean;
  platform: PushPlatform;
  timeZone: string;
  updatedAt: string;
};
export type MediaStatus = 'unattached' | 'public' | 'restricted';
export type ExportedMedia = {
  createdAt: string;
  status: MediaStatus;
  url: string;
};
export type ReportStatus = 'open' | 'actioned' | 'dismissed';
export type ReportTargetType = 'post' | 'comment' | 'profile';
export type Report = {
  createdAt: string;
  id: string;
  reason: string;
  status: ReportStatus;
  targetId: string;
  targetType: ReportTargetType;
};
export type ReportsExport = {
  reports: Report[];
};
export type NotificationToggles = {
  matchResult: boolean;
  matchStart: boolean;
  prominent: boolean;
};
export type UserPrefs = {
  adFree: boolean;
  blockedSourceIds: string[];
  blockedTopicIds: string[];
  followedTopicIds: string[];
  notify: NotificationToggles;
  /** The Unix epoch until the first write. */
  updatedAt: string;
  userId: string;
};
export type PurchaseStatus = 'active' | 'pending' | 'revoked';
export type PurchaseStore = 'app_store' | 'google_play';
export type ExportedPurchase = {
  status: PurchaseStatus;
  store: PurchaseStore;
  verifiedAt: string;
};
export type ReputationReason =
  'post' | 'comment' | 'tag_accepted' | 'upvote_received' | 'hidden_penalty';
export type ReputationEvent = {
  createdAt: string;
  points: number;
  reason: ReputationReason;
  target: string;
};
export type ReputationExport = {
  badges: Badge[];
  events: ReputationEvent[];
};
export type ExportedTag = {
  acceptedAt: string | null;
  articleId: string;
  createdAt: string;
  topicId: string;
};
export type TagsExport = {
  tags: ExportedTag[];
};
export type AccountExport = {
  account: Account;
  blockedMembers: MemberSummary[];
  community: PostsExport;
  devices: ExportedDevice[];
  exportedAt: string;
  feedback: Feedback[];
  media: ExportedMedia[];
  moderation: ReportsExport;
  preferences: UserPrefs;
  purchases: ExportedPurchase[];
  reputation: ReputationExport;
  tagging: TagsExport;
};
export type UploadedMedia = {
  url: string;
};
export type MediaUploadRequest = {
  file: Blob;
};
export type MemberProfile = {
  avatarUrl: string | null;
  badges: Badge[];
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
export type MemberComment = {
  author: MemberSummary | null;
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
export type MemberCommentPage = {
  items: MemberComment[];
  nextCursor: string | null;
};
export type PollOption = {
  id: string;
  percentage: number;
  text: string;
  voteCount: number;
};
export type Poll = {
  closesAt: string;
  isClosed: boolean;
  options: PollOption[];
  voteCount: number;
  votedOptionId: string | null;
};
export type Post = {
  author: MemberSummary | null;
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
  linkedArticle: Article | null;
  linkedArticleId: string | null;
  poll: Poll | null;
  score: number;
  status: ContentStatus;
  title: string;
  type: PostType;
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type TargetRequest = {
  targetId: string;
  targetType: ReportTargetType;
};
export type ModeratedMember = {
  avatarUrl: string | null;
  displayName: string;
  id: string;
  reputation: number;
  role: MemberRole;
  suspendedUntil: string | null;
};
export type TextSnapshot = {
  body: string;
  pollOptions: string[];
  title: string;
};
export type ReportReason = {
  reason: string;
  reportCount: number;
};
export type ModerationItem = {
  author: ModeratedMember | null;
  currentText: TextSnapshot;
  hiddenAt: string | null;
  imageUrls: string[];
  postId: string | null;
  reasons: ReportReason[];
  reportCount: number;
  reportedAt: string | null;
  reportedTexts: TextSnapshot[];
  targetId: string;
  targetType: ReportTargetType;
};
export type ModerationPage = {
  items: ModerationItem[];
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
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type CommentSort = 'oldest' | 'newest';
export type UpvoteState = {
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
  /** If the stored `updatedAt` differs, the response is 409. */
  expectedUpdatedAt?: string | null;
  followedTopicIds: string[];
  notify: NotificationTogglesRequest;
  updatedAt: string;
};
export type PurchaseVerification = {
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
export type VapidKey = {
  publicKey: string;
};
export type CreateReportRequest = {
  reason: string;
  targetId: string;
  targetType: ReportTargetType;
};
export type TournamentStatus = 'upcoming' | 'live' | 'finished';
export type TournamentTour = 'men' | 'women' | 'mixed';
export type TournamentMatches = {
  category: TournamentCategory;
  city: string | null;
  country: string | null;
  endDate: string;
  id: string;
  matches: Match[];
  name: string;
  startDate: string;
  status: TournamentStatus;
  surface: Surface;
  topicId: string;
  tour: TournamentTour;
};
export type Scoreboard = {
  activeTournamentIds: string[];
  liveCount: number;
  tournaments: TournamentMatches[];
};
export type ScoreboardView = 'live' | 'today' | 'upcoming' | 'results';
export type FeaturedMatches = {
  items: Match[];
};
export type SearchResults = {
  articles: Article[];
  players: Topic[];
  tournaments: Topic[];
  videos: Article[];
};
export type SourceKind = 'web' | 'video';
export type Source = {
  active: boolean;
  feedUrl: string;
  id: string;
  kind: SourceKind;
  logoUrl: string | null;
  name: string;
};
export type SourceList = {
  items: Source[];
};
export type ApplyTagRequest = {
  articleId: string;
  topicId: string;
};
export type TopicList = {
  items: Topic[];
  nextCursor: string | null;
};
export type CurrentEdition = {
  drawEventTypes: MatchEventType[];
  tournament: TournamentMatches | null;
};
export type PlayerMatches = {
  currentMatch: Match | null;
  recentResults: Match[];
};
export type DrawRound = {
  round: MatchRound;
  slots: (Match | null)[];
};
export type Draw = {
  eventType: MatchEventType;
  isProvisional: boolean;
  rounds: DrawRound[];
};
export type CastVoteRequest = {
  optionId: string;
  postId: string;
};
export type WidgetHeadline = {
  deepLink: string;
  id: string;
  sourceName: string;
  title: string;
};
export type WidgetSet = {
  games: number;
  isLost: boolean;
  tiebreak: number | null;
};
export type WidgetSide = {
  flag: string | null;
  isServing: boolean;
  name: string;
  seed: number | null;
  sets: WidgetSet[];
};
export type WidgetMatch = {
  caption: string;
  deepLink: string;
  id: string;
  isLive: boolean;
  sides: WidgetSide[];
  startTime: string | null;
  startTimeType: StartTimeType;
  statusLabel: string;
};
export type Widget = {
  headlines: WidgetHeadline[];
  match: WidgetMatch | null;
  updatedAt: string;
};
