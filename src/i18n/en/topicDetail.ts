export const topicDetail = {
  sections: {
    overview: 'Overview',
    news: 'News',
    matches: 'Matches',
    draw: 'Draw',
    videos: 'Videos',
  },
  seeAll: 'See all',
  refresh: 'Refresh',
  readNews: 'Read the news',
  overview: {
    inPlay: 'On court',
    scheduled: 'Next match',
    matches: 'Recent results',
    news: 'Latest news',
    videos: 'Latest video',
    failed: 'We couldn’t load this.',
  },
  matchGroups: {inPlay: 'On court', scheduled: 'Up next', results: 'Results'},
  maskedMatches: {
    message:
      'These matches would give away the latest result. Headlines are not hidden.',
    reveal: 'Reveal latest result',
  },
  draw: {
    roundNames: {QF: 'Quarterfinals', SF: 'Semifinals'},
    previousRound: 'Previous round: %{round}',
    nextRound: 'Next round: %{round}',
    undecided: 'To be decided',
    unlisted: 'No match listed',
    champion: {one: 'Champion', other: 'Champions'},
    provisional: 'Some matches may move as results come in.',
  },
  empty: {
    overview: {
      title: 'Nothing here yet',
      message: 'Matches, stories and videos will show up as they happen.',
    },
    news: {
      title: 'No stories yet',
      message: 'News lands here as soon as it breaks.',
    },
    videos: {
      title: 'No videos yet',
      message: 'Highlights land here as soon as they’re out.',
    },
    matches: {
      title: 'No matches yet',
      message: 'They’ll show up once the order of play is out.',
    },
    draw: {
      title: 'No draw yet',
      message: 'It’ll show up as soon as it’s made.',
    },
  },
  blocked: {
    title: 'You’ve blocked %{name}',
    message: 'Unblock to see the stories again.',
  },
  notFound: {
    title: 'We can’t find that page',
    message: 'The link may be old or mistyped.',
  },
};
