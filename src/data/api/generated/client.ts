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
    castVote: build.mutation<CastVoteApiResponse, CastVoteApiArg>({
      query: queryArg => ({
        url: `/votes`,
        method: 'POST',
        body: queryArg.castVoteRequest,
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
export type ListSourcesApiResponse =
  /** status 200 Successful response */ SourceListSchema;
export type ListSourcesApiArg = void;
export type ApplyTagApiResponse =
  /** status 200 Successful response */ ArticleTagListSchema;
export type ApplyTagApiArg = {
  applyTagRequest: ApplyTagRequest;
};
export type CastVoteApiResponse =
  /** status 200 Successful response */ PollSchema;
export type CastVoteApiArg = {
  castVoteRequest: CastVoteRequest;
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
export type UploadedMediaSchema = {
  url: string;
};
export type MediaUploadRequest = {
  file: Blob;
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
export type PostType = 'story' | 'poll';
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
export type ReportTargetType = 'post' | 'comment' | 'profile';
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
export type PurchaseStatus = 'active' | 'pending' | 'revoked';
export type PurchaseVerificationSchema = {
  adFree: boolean;
  status: PurchaseStatus;
};
export type PurchaseStore = 'app_store' | 'google_play';
export type VerifyPurchaseRequest = {
  receipt: string;
  store: PurchaseStore;
};
export type NotificationTogglesRequest = {
  matchResult: boolean;
  matchStart: boolean;
  prominent: boolean;
};
export type PushPlatform = 'ios' | 'android';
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
export type ReportStatus = 'open' | 'actioned' | 'dismissed';
export type ReportSchema = {
  createdAt: string;
  id: string;
  reason: string;
  status: ReportStatus;
  targetId: string;
  targetType: ReportTargetType;
};
export type CreateReportRequest = {
  reason: string;
  targetId: string;
  targetType: ReportTargetType;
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
export type CastVoteRequest = {
  optionId: string;
  postId: string;
};
