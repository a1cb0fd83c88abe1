import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useSessionExpiryPrompt} from 'features/sign-in/useSessionExpiryPrompt';
import {CommunityScene} from 'scenes/community';
import {NewsFeedScene} from 'scenes/news-feed';
import {ScoresScene} from 'scenes/scores';
import {TopicsScene} from 'scenes/topics';
import {VideosScene} from 'scenes/videos';
import type {TabParamList} from 'types/navigation';
import {TabBar} from './TabBar';
import {useDeepLinks} from './useDeepLinks';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useDeepLinks();
  useSessionExpiryPrompt();

  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="NewsFeed" component={NewsFeedScene} />
      <Tab.Screen name="Scores" component={ScoresScene} />
      <Tab.Screen name="Videos" component={VideosScene} />
      <Tab.Screen name="Community" component={CommunityScene} />
      <Tab.Screen name="Topics" component={TopicsScene} />
    </Tab.Navigator>
  );
}
