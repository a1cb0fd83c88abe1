export const topics = {
  follow: 'Follow',
  following: 'Following',
  unfollow: 'Unfollow',
  unblock: 'Unblock',
  actionLabels: {
    follow: 'Follow %{name}',
    following: 'Following %{name}',
    unblock: 'Unblock %{name}',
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
  tours: {men: 'Men’s tour', women: 'Women’s tour'},
  surfaces: {hard: 'Hard', clay: 'Clay', grass: 'Grass', indoor: 'Indoor'},
};
