export const moderation = {
  title: 'Moderation',
  entryLabel: 'Moderation queue',
  entryDescription: 'Review what fans have reported',
  partialCount: '%{count}+',
  offlineDetail: 'decisions are paused',
  lists: {queue: 'Reported', hidden: 'Hidden'},
  signedOut: 'Sign in as a moderator to review reports.',
  forbidden: {
    title: 'For moderators only',
    message:
      'If something breaks the rules, report it and they’ll take a look.',
  },
  empty: {
    queue: {
      title: 'All clear',
      message: 'No reports are waiting for review.',
      action: 'See hidden items',
    },
    hidden: {
      title: 'Nothing is hidden',
      message: 'Hidden posts and comments stay here, ready to restore.',
      action: 'See reports',
    },
  },
  item: {
    types: {post: 'Post', comment: 'Comment', profile: 'Profile'},
    reportCount: {one: '1 report', other: '%{count} reports'},
    reasonCount: '× %{count}',
    reportedAt: 'Reported %{time}',
    hiddenAt: 'Hidden %{time}',
    suspended: 'Suspended',
    autoHidden: 'Hidden automatically. Dismiss brings it back.',
    versions: {reported: 'As reported', current: 'Since changed to'},
    showMore: 'Show more',
    showLess: 'Show less',
    openThread: 'Open thread',
  },
  decisions: {
    hide: {label: 'Hide', done: '%{type} hidden', reverse: 'Restore'},
    dismiss: {
      label: 'Dismiss',
      done: 'Reports dismissed',
      reverse: 'Hide instead',
    },
    restore: {label: 'Restore', done: '%{type} restored', reverse: 'Undo'},
  },
  takeAction: 'Take action',
  member: {
    resetName: {
      label: 'Reset name',
      description: 'Replace it with a temporary one',
      title: 'Reset this name?',
      message:
        '%{name} gets a temporary name until they choose another. Reports of this profile are closed.',
      done: 'Name reset to %{name}',
    },
    resetAvatar: {
      label: 'Remove photo',
      description: 'Show their initials instead',
      title: 'Remove this photo?',
      message:
        '%{name}’s photo is deleted for good. Reports of this profile are closed.',
      done: '%{name}’s photo removed',
    },
    suspend: {
      label: 'Suspend',
      description: 'Pause their posting for a while',
      title: 'Suspend this member?',
      message:
        '%{name} won’t be able to post, comment, vote or tag until %{date}.',
      durations: {
        day: '1 day',
        week: '1 week',
        month: '1 month',
        year: '1 year',
      },
      confirm: 'Suspend for %{duration}',
      done: '%{name} suspended',
    },
    liftSuspension: {
      label: 'Lift suspension',
      description: 'Let them post again now',
      done: '%{name} can post again',
    },
  },
};
