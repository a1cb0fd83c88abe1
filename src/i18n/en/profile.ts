export const profile = {
  memberSince: 'Member since %{date}',
  memberSinceFormat: 'MMM YYYY',
  statistics: {
    reputation: 'Reputation',
    postCount: 'Posts',
    commentCount: 'Comments',
    label: '%{name}: %{value}',
    unknown: '–',
  },
  signInCard: {
    title: 'Join the conversation',
    message: 'All it takes is your email. No password.',
    benefits: {
      community: 'Post stories, vote and comment',
      reputation: 'Earn reputation and badges',
      sync: 'Keep your follows on every phone',
    },
  },
  edit: 'Edit profile',
  chooseName: {
    label: 'Choose your name',
    description: 'Other fans see a temporary one for now',
  },
  suspension: {
    title: 'Suspended until %{date}',
    dateTime: '%{date} at %{time}',
    message: 'Posting, commenting, voting and tagging are paused until then.',
  },
  sections: {posts: 'Posts', comments: 'Comments', saved: 'Saved'},
  savedStories: 'Saved stories',
  offlineDetail: 'saved stories are still here',
  showAll: {
    posts: 'Show all posts',
    comments: 'Show all comments',
    saved: 'Show all saved stories',
  },
  activity: {
    upvoteCount: {one: '1 upvote', other: '%{count} upvotes'},
    commentContext: 'On “%{title}”',
    commentWithoutPost: 'On a post that’s no longer available',
  },
  empty: {
    posts: {
      title: 'No posts yet',
      message: 'Each story or poll earns 5 reputation.',
      action: 'Write a post',
    },
    comments: {
      title: 'No comments yet',
      message: 'Each comment earns 2 reputation.',
      action: 'Go to Community',
    },
    saved: {
      title: 'Nothing saved yet',
      message: 'Stories you save stay here, even offline.',
      action: 'Browse stories',
    },
  },
  menu: {
    accountTitle: 'Account',
    appTitle: 'App',
    settingsDescription: 'Notifications, ads, privacy and feedback',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your follows and posts stay in your account. Drafts on this phone will be deleted.',
    pendingEditsMessage:
      'Your latest follows and blocks haven’t reached your account yet. If you sign out now, you’ll lose them and any drafts on this phone.',
    done: 'Signed out',
  },
  member: {
    more: 'More about %{name}',
    notFound: {
      title: 'This member isn’t here',
      message: 'They may have deleted their account.',
    },
    empty: {
      posts: '%{name} hasn’t posted anything.',
      comments: '%{name} hasn’t commented on anything.',
    },
    blocked: {
      title: 'You blocked this member',
      message: 'You don’t see their posts or comments. They haven’t been told.',
    },
  },
  badges: {
    title: 'Badges',
    seeAll: 'See all',
    progress: '%{progress} of %{threshold}',
    earnedLabel: '%{name}, %{description}, earned',
    progressLabel: '%{name}, %{description}, %{progress}',
    summary: '%{earnedCount} of %{totalCount} earned',
    owner: '%{name} · %{reputation} reputation',
    earned: 'Earned',
    inProgress: 'In progress',
    celebration: 'New badge',
    announcement: 'New badge: %{name}',
  },
  points: {
    title: 'How points are earned',
    post: {label: 'Post a story or poll', value: '+5'},
    tag: {label: 'Get a tag accepted', value: '+3'},
    comment: {label: 'Write a comment', value: '+2'},
    upvote: {label: 'Receive an upvote', value: '+1'},
    hidden: {label: 'Have a post or comment hidden', value: '−10'},
    note: 'Deleting a post or comment takes its points back. Reputation never drops below 0, and badges are for keeps.',
  },
};
