// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from 'data/api/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: queryArg => ({
        url: `/articles/${encodeURIComponent(String(queryArg.articleId))}`,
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
    listSources: build.query<ListSourcesApiResponse, ListSourcesApiArg>({
      query: () => ({url: `/sources`}),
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
export type ListSourcesApiResponse =
  /** status 200 Successful response */ SourceListSchema;
export type ListSourcesApiArg = void;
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
