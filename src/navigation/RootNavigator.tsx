import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAppSelector} from 'data/redux/hooks';
import {selectHasCompletedOnboarding} from 'data/redux/settings/slice';
import {AdRemovalScene} from 'scenes/ad-removal';
import {ArticleScene} from 'scenes/article';
import {BadgesScene} from 'scenes/badges';
import {BrowserScene} from 'scenes/browser';
import {CommentEditorScene} from 'scenes/comment-editor';
import {DeleteAccountScene} from 'scenes/delete-account';
import {DigestScene} from 'scenes/digest';
import {EditProfileScene} from 'scenes/edit-profile';
import {FeedbackScene} from 'scenes/feedback';
import {FullCoverageScene} from 'scenes/full-coverage';
import {ImageViewerScene} from 'scenes/image-viewer';
import {MatchDetailScene} from 'scenes/match-detail';
import {MemberProfileScene} from 'scenes/member-profile';
import {ModerationQueueScene} from 'scenes/moderation-queue';
import {OnboardingScene} from 'scenes/onboarding';
import {PostDetailScene} from 'scenes/post-detail';
import {PostEditorScene} from 'scenes/post-editor';
import {ProfileScene} from 'scenes/profile';
import {SearchScene} from 'scenes/search';
import {SettingsScene} from 'scenes/settings';
import {SignInScene} from 'scenes/sign-in';
import {TagArticleScene} from 'scenes/tag-article';
import {TopicDetailScene} from 'scenes/topic-detail';
import type {RootStackParamList} from 'types/navigation';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);

  if (!hasCompletedOnboarding) {
    return (
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Onboarding" component={OnboardingScene} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Article" component={ArticleScene} />
      <Stack.Screen name="Badges" component={BadgesScene} />
      <Stack.Screen name="Browser" component={BrowserScene} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScene} />
      <Stack.Screen name="Digest" component={DigestScene} />
      <Stack.Screen name="EditProfile" component={EditProfileScene} />
      <Stack.Screen name="Feedback" component={FeedbackScene} />
      <Stack.Screen name="FullCoverage" component={FullCoverageScene} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerScene}
        options={{animation: 'fade'}}
      />
      <Stack.Screen name="MatchDetail" component={MatchDetailScene} />
      <Stack.Screen name="MemberProfile" component={MemberProfileScene} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScene} />
      <Stack.Screen name="PostDetail" component={PostDetailScene} />
      <Stack.Screen name="Profile" component={ProfileScene} />
      <Stack.Screen name="Search" component={SearchScene} />
      <Stack.Screen name="Settings" component={SettingsScene} />
      <Stack.Screen name="TopicDetail" component={TopicDetailScene} />
      {/* Not native modals, which would cover the app's sheets and toasts on iOS. */}
      <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
        <Stack.Screen name="AdRemoval" component={AdRemovalScene} />
        <Stack.Screen name="CommentEditor" component={CommentEditorScene} />
        <Stack.Screen name="PostEditor" component={PostEditorScene} />
        <Stack.Screen name="SignIn" component={SignInScene} />
        <Stack.Screen name="TagArticle" component={TagArticleScene} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
