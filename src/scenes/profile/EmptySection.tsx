import {StackActions, useNavigation} from '@react-navigation/native';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import type {TabParamList} from 'types/navigation';
import type {ProfileSection} from './sections';

const ICONS = {
  posts: 'pencil-outline',
  comments: 'comment-outline',
  saved: 'bookmark-outline',
} as const;

export function EmptySection({section}: {section: ProfileSection}) {
  const navigation = useNavigation();
  const openTab = (screen: keyof TabParamList) =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen}));
  const actions = {
    posts: () => navigation.navigate('PostEditor'),
    comments: () => openTab('Community'),
    saved: () => openTab('NewsFeed'),
  };

  return (
    <EmptyState
      isCompact
      icon={ICONS[section]}
      title={translate(`profile.empty.${section}.title`)}
      message={translate(`profile.empty.${section}.message`)}
      action={{
        label: translate(`profile.empty.${section}.action`),
        onPress: actions[section],
      }}
    />
  );
}
