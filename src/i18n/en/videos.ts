export const videos = {
  play: 'Play “%{title}”',
  playback: {
    failed: 'This video won’t play here',
    offline: 'Videos need a connection',
    openOriginal: 'Open original',
  },
  offlineDetail: 'videos need a connection',
  empty: {
    all: {title: 'No videos yet', action: 'Refresh'},
    topic: {title: 'No %{name} videos yet', action: 'See all videos'},
    message: 'Highlights and interviews land here as soon as they’re out.',
  },
};
