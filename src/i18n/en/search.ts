export const search = {
  placeholder: 'Players, stories, videos',
  filters: {
    all: 'All',
    players: 'Players',
    tournaments: 'Tournaments',
    articles: 'Stories',
    videos: 'Videos',
  },
  seeAll: 'See all',
  recent: {
    title: 'Recent',
    clear: 'Clear all',
    cleared: 'Recent searches cleared',
    repeat: 'Search for “%{text}”',
    remove: 'Remove “%{text}”',
  },
  noResults: {
    title: 'No results',
    message: 'Check the spelling, or try fewer words.',
    action: 'Start again',
  },
  emptyFilter: {
    players: 'No players found',
    tournaments: 'No tournaments found',
    articles: 'No stories found',
    videos: 'No videos found',
    message: 'There are other results for this search.',
    action: 'Show all results',
  },
};
