import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TopicsSection = 'following' | 'discover' | 'blocked';

export type TabParamList = {
  NewsFeed: undefined;
  Scores: undefined;
  Videos: undefined;
  Community: undefined;
  Topics: {section?: TopicsSection} | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Article: {articleId: string};
  FullCoverage: {clusterId: string};
  Browser: {url: string; title: string};

  MatchDetail: {matchId: string};

  Digest: undefined;
  Search: undefined;
  TopicDetail: {topicId: string};

  SignIn: undefined;
  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  MemberProfile: {memberId: string};
  Badges: {memberId: string};

  Settings: undefined;
  Feedback: undefined;
  AdRemoval: undefined;

  PostDetail: {postId: string};
  PostEditor: {postId?: string; linkedArticleId?: string} | undefined;
  CommentEditor: {commentId: string; body: string};
  ImageViewer: {postId: string; initialIndex: number};

  TagArticle: {articleId: string};
  ModerationQueue: undefined;
};

export type SceneProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
