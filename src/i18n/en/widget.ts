// The iOS widget has its own copy of these in ios/ChangeoverWidget.
export const widget = {
  topStories: 'Top stories',
  updatedAt: 'as of %{time}',
  empty: {
    title: 'Your tennis, at a glance',
    message: 'Open Changeover to load your scores and headlines.',
  },
};
