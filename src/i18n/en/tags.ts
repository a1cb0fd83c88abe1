export const tags = {
  title: 'Tag this story',
  explanation:
    'When %{count} fans pick the same topic, it joins the story and each of them earns 3 reputation.',
  searchPlaceholder: 'Search for a topic',
  offlineDetail: 'tagging is paused',
  groups: {
    pending: 'Suggested by fans',
    suggested: 'Topics to try',
  },
  entry: {
    label: 'Add a tag',
    description: 'Help other fans find this story',
    pendingDescription: 'Or confirm what other fans suggested',
  },
  progress: '%{memberCount} of %{requiredMemberCount}',
  actions: {
    apply: 'Tag',
    applyLabel: 'Tag %{name}',
    confirm: 'Confirm',
    confirmLabel: 'Confirm %{name}',
  },
  statuses: {applied: 'Tagged', assigned: 'Added'},
  applied: {
    one: 'Tagged. 1 more fan needs to agree.',
    other: 'Tagged. %{count} more fans need to agree.',
  },
  accepted: 'Tag accepted. %{name} is now on this story.',
  notFound: {
    title: 'This story can’t be tagged',
    message: 'It’s no longer in the news feed.',
  },
};
