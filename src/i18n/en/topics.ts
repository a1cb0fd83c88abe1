export const topics = {
  follow: 'Follow',
  following: 'Following',
  unfollow: 'Unfollow',
  block: 'Block',
  unblock: 'Unblock',
  actionLabels: {
    follow: 'Follow %{name}',
    following: 'Following %{name}',
    block: 'Block %{name}',
    unblock: 'Unblock %{name}',
    more: 'More options for %{name}',
  },
  actionDescriptions: {
    follow: 'Comes first in your news and scores',
    unfollow: 'No longer first in your news and scores',
    block: 'Hide related stories and videos',
    unblock: 'Show related stories and videos again',
  },
  toasts: {
    unfollowed: '%{name} unfollowed',
    blocked: '%{name} blocked',
    unblocked: '%{name} unblocked',
  },
  limits: {
    followedTopicIds:
      'You can follow up to %{maxItems} topics. Unfollow one to make room.',
    blockedTopicIds:
      'You can block up to %{maxItems} topics. Unblock one to make room.',
    blockedSourceIds:
      'You can block up to %{maxItems} sources. Unblock one to make room.',
  },
  types: {
    player: 'Player',
    tournament: 'Tournament',
    tour: 'Tour',
    theme: 'Theme',
  },
  court: '%{surface} court',
  surfaces: {hard: 'Hard', clay: 'Clay', grass: 'Grass', indoor: 'Indoor'},
  groups: {
    player: 'Players',
    tournament: 'Tournaments',
    tour: 'Tours',
    theme: 'Themes',
    source: 'Sources',
    member: 'Members',
    other: 'Other',
    suggested: 'Suggested',
  },
  sections: {following: 'Following', discover: 'Discover', blocked: 'Blocked'},
  searchPlaceholder: 'Search topics and sources',
  offlineDetail: 'your changes are kept',
  emptyFollowing: {
    title: 'Follow your favourites',
    message: 'Their news and matches will come first.',
    action: 'Discover topics',
  },
  emptyBlocked: {
    title: 'Nothing blocked',
    message: 'Block a topic or a source and its stories disappear everywhere.',
    action: 'Browse topics and sources',
  },
  emptyCategory: {
    title: 'Nothing here yet',
    message: 'Try another category, or check back soon.',
    action: 'Refresh',
  },
  sourceKinds: {web: 'News site', video: 'Video channel'},
  tours: {men: 'Men’s tour', women: 'Women’s tour'},
};
