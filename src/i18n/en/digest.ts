export const digest = {
  title: 'Catch up in 90 seconds',
  shortTitle: 'Catch up',
  badge: 'In 90 seconds',
  heading: 'Since %{period}',
  periods: {
    thisMorning: 'this morning',
    lastNight: 'last night',
    yesterday: 'yesterday',
    lastWeek: 'last week',
  },
  counts: {
    results: {one: '1 result', other: '%{count} results'},
    articles: {one: '1 story', other: '%{count} stories'},
    videos: {one: '1 video', other: '%{count} videos'},
  },
  summary: {
    single: '%{first} since %{period}',
    pair: '%{first} and %{second} since %{period}',
    empty: 'All quiet since %{period}',
    generic: 'Results, top stories and who’s up next',
  },
  sections: {
    results: 'Results',
    articles: 'Top stories',
    videos: 'Worth a watch',
    upcomingMatches: 'Up next',
  },
  sectionCounts: {
    results: {one: 'Result', other: 'Results'},
    articles: {one: 'Story', other: 'Stories'},
    videos: {one: 'Video', other: 'Videos'},
    upcomingMatches: 'Up next',
  },
  sectionNotes: {
    results: 'Picked for you',
    articles: 'Most covered',
    videos: 'Tap to play',
    upcomingMatches: 'Your local time',
  },
  progress: 'Reading progress',
  empty: {
    title: 'A quiet spell on tour',
    message: 'You haven’t missed any big results or stories.',
    action: 'Find more to follow',
  },
  end: {
    title: 'You’re all caught up',
    message: 'Next time, we’ll pick up from here.',
    action: 'Back to Home',
  },
};
